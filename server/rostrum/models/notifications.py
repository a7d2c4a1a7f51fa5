from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.models.base import Model


class Device(Model):
    """A platform push token. It ends with its auth session."""

    __tablename__ = "devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[str]
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )


class OutboxEntry(Model):
    """A chat message whose push notification is not yet sent."""

    __tablename__ = "outbox_entries"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    # Not a foreign key: the worker drops the entry of a message that was deleted meanwhile.
    message_id: Mapped[UUID]
    # Devices are notified in token order, so a retry resumes after this token.
    last_sent_token: Mapped[str] = mapped_column(default="")
    failure_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
