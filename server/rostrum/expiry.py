"""Deletes rows that have no further effect."""

from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from rostrum.auth.tokens import TOKEN_LIFETIMES
from rostrum.core.clock import get_current_time
from rostrum.models.accounts import AuthSession, PasswordResetCode
from rostrum.models.rate_limits import RateLimitAttempt
from rostrum.models.sync import IdempotencyKey

# An update that is repeated even later is merged by its timestamp, like any other.
IDEMPOTENCY_KEY_LIFETIME = timedelta(days=90)


def delete_expired_rows(session: Session) -> None:
    now = get_current_time()
    for statement in (
        delete(RateLimitAttempt).where(RateLimitAttempt.expires_at < now),
        delete(PasswordResetCode).where(PasswordResetCode.expires_at < now),
        delete(AuthSession).where(AuthSession.refreshed_at < now - TOKEN_LIFETIMES["refresh"]),
        delete(IdempotencyKey).where(IdempotencyKey.created_at < now - IDEMPOTENCY_KEY_LIFETIME),
    ):
        session.execute(statement)
        session.commit()
