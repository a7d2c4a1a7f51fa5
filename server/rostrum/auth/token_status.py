"""Checks that a correctly signed token is still valid."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from rostrum.auth.tokens import TokenClaims
from rostrum.core.clock import get_current_time
from rostrum.core.errors import AuthenticationError
from rostrum.models.accounts import AuthSession, User
from rostrum.models.sync import DataEpoch

TOKEN_STATUS_QUERY = select(
    DataEpoch.id,
    exists().where(User.id == bindparam("user_id"), User.deletion_requested_at.is_(None)),
    exists().where(AuthSession.id == bindparam("auth_session_id")),
)


def bind_claims(claims: TokenClaims) -> dict[str, UUID]:
    """Return the parameters of `TOKEN_STATUS_QUERY`."""
    return {"user_id": claims.user_id, "auth_session_id": claims.auth_session_id}


def check_token_status(claims: TokenClaims, status_row: Sequence[Any]) -> None:
    """Raise an AuthenticationError unless the result of `TOKEN_STATUS_QUERY` confirms `claims`.

    `account_deleted` makes a phone erase its data, so the epoch is checked first: a user who is
    missing from a restored database was not deleted.
    """
    epoch, is_user_active, is_session_active = status_row
    if claims.epoch != epoch:
        raise AuthenticationError("invalid_token", "token belongs to another data epoch")
    if not is_user_active:
        raise AuthenticationError("account_deleted", f"user {claims.user_id} is deleted")
    if not is_session_active:
        raise AuthenticationError("session_revoked", "auth session is revoked")
    if claims.expires_at <= get_current_time():
        raise AuthenticationError("token_expired", f"token expired at {claims.expires_at}")
