from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.models.base import Model, SyncedModel


class User(SyncedModel):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    theme_pref: Mapped[str]
    units: Mapped[str]
    currency: Mapped[str]
    reminder_notifications: Mapped[bool]
    chat_notifications: Mapped[bool]
    deletion_requested_at: Mapped[datetime | None]


class Credential(Model):
    """Separate from `users` so that the sync path never reads a password hash."""

    __tablename__ = "credentials"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    password_hash: Mapped[str]


class AuthSession(Model):
    """One sign-in on one device."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Generation of the newest refresh token that has been used.
    used_generation: Mapped[int] = mapped_column(default=0)
    refreshed_at: Mapped[datetime] = mapped_column(server_default=func.now())


class PasswordResetCode(Model):
    __tablename__ = "password_reset_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_hash: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]
