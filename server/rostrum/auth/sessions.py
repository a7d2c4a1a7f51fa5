"""The life cycle of auth sessions: start, verification, refresh and revocation."""

from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam, delete, exists, select
from sqlalchemy.orm import Session

from rostrum.auth.schemas import TokenPair
from rostrum.auth.tokens import TOKEN_LIFETIMES, TokenClaims, TokenType, decode_token, encode_token
from rostrum.core.clock import get_current_time
from rostrum.core.errors import AuthenticationError
from rostrum.live.events import publish_revocations
from rostrum.models.accounts import AuthSession, User
from rostrum.models.sync import DataEpoch
from rostrum.sync.scopes import get_data_epoch

TOKEN_STATUS_QUERY = select(
    DataEpoch.id,
    exists().where(User.id == bindparam("user_id"), User.deletion_requested_at.is_(None)),
    exists().where(AuthSession.id == bindparam("auth_session_id")),
)


def issue_tokens(
    session: Session, *, auth_session: AuthSession, generation: int, secret_key: SecretStr
) -> TokenPair:
    epoch = get_data_epoch(session)

    def issue_token(token_type: TokenType) -> str:
        claims = TokenClaims(
            token_type=token_type,
            user_id=auth_session.user_id,
            auth_session_id=auth_session.id,
            epoch=epoch,
            generation=generation,
            expires_at=get_current_time() + TOKEN_LIFETIMES[token_type],
        )
        return encode_token(claims, secret_key)

    return TokenPair(access_token=issue_token("access"), refresh_token=issue_token("refresh"))


def start_auth_session(session: Session, *, user_id: UUID, secret_key: SecretStr) -> TokenPair:
    auth_session = AuthSession(user_id=user_id)
    session.add(auth_session)
    session.flush()
    return issue_tokens(session, auth_session=auth_session, generation=0, secret_key=secret_key)


def verify_token(
    session: Session, *, token: str, token_type: TokenType, secret_key: SecretStr
) -> TokenClaims:
    """Return the claims of a valid token.

    `account_deleted` makes a phone erase its data, so the epoch is checked first: a user who is
    missing from a restored database was not deleted.
    """
    claims = decode_token(token, token_type, secret_key)
    parameters = {"user_id": claims.user_id, "auth_session_id": claims.auth_session_id}
    epoch, is_user_active, is_session_active = session.execute(TOKEN_STATUS_QUERY, parameters).one()
    if claims.epoch != epoch:
        raise AuthenticationError("invalid_token", "token belongs to another data epoch")
    if not is_user_active:
        raise AuthenticationError("account_deleted", f"user {claims.user_id} is deleted")
    if not is_session_active:
        raise AuthenticationError("session_revoked", "auth session is revoked")
    if claims.expires_at <= get_current_time():
        raise AuthenticationError("token_expired", f"token expired at {claims.expires_at}")
    return claims


def rotate_tokens(
    session: Session, *, refresh_token: str, secret_key: SecretStr
) -> TokenPair | None:
    """Return the successor of `refresh_token`, or revoke its auth session and return None.

    A token stays valid until its successor is used, so a client can repeat a refresh whose
    response was lost. Use of an older token indicates theft.
    """
    claims = verify_token(session, token=refresh_token, token_type="refresh", secret_key=secret_key)
    auth_session = session.get(AuthSession, claims.auth_session_id, with_for_update=True)
    if auth_session is None or claims.generation < auth_session.used_generation:
        revoke_auth_sessions(session, AuthSession.id == claims.auth_session_id)
        return None
    auth_session.used_generation = claims.generation
    auth_session.refreshed_at = get_current_time()
    return issue_tokens(
        session, auth_session=auth_session, generation=claims.generation + 1, secret_key=secret_key
    )


def revoke_auth_sessions(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching auth sessions and close their sockets."""
    revoked_ids = session.scalars(delete(AuthSession).where(*conditions).returning(AuthSession.id))
    publish_revocations(session, auth_session_ids=revoked_ids.all())


def end_auth_session(session: Session, *, refresh_token: str, secret_key: SecretStr) -> None:
    claims = decode_token(refresh_token, "refresh", secret_key)
    revoke_auth_sessions(session, AuthSession.id == claims.auth_session_id)
