"""Registration and sign-in."""

from uuid import UUID, uuid4

from psycopg.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.orm import Session

from rostrum.auth.credentials import verify_credential
from rostrum.auth.passwords import hash_password
from rostrum.core.errors import AuthenticationError, ConflictError
from rostrum.models.accounts import Credential, User
from rostrum.models.sync import Scope
from rostrum.sync.batch import RecordBatch
from rostrum.sync.records.accounts import UserRecord
from rostrum.sync.scopes import build_scope_id
from rostrum.sync.tables import USERS


def register_user(
    session: Session, *, email: str, password: str, display_name: str, currency: str
) -> UserRecord:
    password_hash = hash_password(password)
    user_id = uuid4()
    scope_id = build_scope_id("user", user_id)
    session.add(Scope(id=scope_id))
    batch = RecordBatch(session, [scope_id])
    user = UserRecord.model_validate(
        {
            "id": user_id,
            "createdAt": batch.current_time,
            "updatedAt": batch.current_time,
            "email": email,
            "displayName": display_name,
            "currency": currency,
        }
    )
    batch.write_row(USERS, {**vars(user), "scope_id": scope_id})
    try:
        batch.flush()
    except UniqueViolation as error:
        raise ConflictError("email_taken", "email is already registered") from error
    session.add(Credential(user_id=user_id, password_hash=password_hash))
    return user


def authenticate_user(session: Session, *, email: str, password: str) -> UserRecord:
    user_id = session.scalar(select(User.id).where(User.email == email))
    is_verified = verify_credential(session, user_id=user_id, password=password)
    if user_id is None or not is_verified:
        raise AuthenticationError("invalid_credentials", "email or password is incorrect")
    return UserRecord.from_model(session.get_one(User, user_id))


def get_active_user(session: Session, *, user_id: UUID) -> User:
    """Return the user, who may have been deleted since the request's token was verified."""
    query = select(User).where(User.id == user_id, User.deletion_requested_at.is_(None))
    user = session.scalar(query)
    if user is None:
        raise AuthenticationError("account_deleted", f"user {user_id} is deleted")
    return user
