"""The life cycle of auth sessions: start, verification, refresh and revocation."""

from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import ColumnElement, delete
from sqlalchemy.orm import Session

from rostrum.auth.schemas import TokenPair
from rostrum.auth.token_status import TOKEN_STATUS_QUERY, bind_claims, check_token_status
from rostrum.auth.tokens import TOKEN_LIFETIMES, TokenClaims, TokenType, decode_token, encode_token
from rostrum.core.clock import get_current_time
from rostrum.live.events import publish_revocations
from rostrum.models.accounts import AuthSession
from rostrum.sync.scopes import get_data_epoch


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


def rotate_tokens(
    session: Session, *, refresh_token: str, secret_key: SecretStr
) -> TokenPair | None:
    """Return the successor of `refresh_token`, or revoke its auth session and return None.

    A token stays valid until its successor is used, so a client can repeat a refresh whose
    response was lost. Use of an older token indicates theft.
    """
    claims = decode_token(refresh_token, "refresh", secret_key)
    check_token_status(claims, session.execute(TOKEN_STATUS_QUERY, bind_claims(claims)).one())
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
