"""Checks and replaces stored passwords.

bcrypt takes about 250 ms, so it never runs inside a transaction, which holds a pooled connection.
"""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from rostrum.auth.passwords import verify_password
from rostrum.auth.sessions import revoke_auth_sessions
from rostrum.models.accounts import AuthSession, Credential, PasswordResetCode


def verify_credential(session: Session, *, user_id: UUID | None, password: str) -> bool:
    """Return whether `password` is the user's current one. Rolls back the open transaction.

    On success the credential is locked, so that a concurrent password change comes either before
    this check or after the caller's commit. A `user_id` of None fails in the same time.
    """
    query = select(Credential.password_hash).where(Credential.user_id == user_id)
    password_hash = session.scalar(query)
    session.rollback()
    if not verify_password(password, password_hash):
        return False
    return session.scalar(query.with_for_update()) == password_hash


def replace_password(
    session: Session, *, user_id: UUID, password_hash: str, kept_auth_session_id: UUID | None = None
) -> None:
    """Store `password_hash`, and invalidate the reset code and the other auth sessions."""
    statement = update(Credential).where(Credential.user_id == user_id)
    session.execute(statement.values(password_hash=password_hash))
    session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user_id))
    revoke_auth_sessions(
        session, AuthSession.user_id == user_id, AuthSession.id != kept_auth_session_id
    )


def delete_credential(session: Session, *, user_id: UUID) -> None:
    """Remove every way to authenticate as the user."""
    session.execute(delete(Credential).where(Credential.user_id == user_id))
    session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user_id))
    revoke_auth_sessions(session, AuthSession.user_id == user_id)
