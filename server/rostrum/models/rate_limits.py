from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from rostrum.models.base import Model


class RateLimitAttempt(Model):
    """One attempt that counts toward a rate limit until `expires_at`."""

    __tablename__ = "rate_limit_attempts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    action: Mapped[str]
    # Not a foreign key, because an unknown e-mail address is limited like a registered one.
    account_hash: Mapped[str] = mapped_column(index=True)
    client_network: Mapped[str | None] = mapped_column(index=True)
    expires_at: Mapped[datetime]
