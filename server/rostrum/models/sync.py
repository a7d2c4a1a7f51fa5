from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.models.base import SCOPE_ID_TYPE, Model


class DataEpoch(Model):
    """One row, replaced after a restore because a restore rewinds the scope versions."""

    __tablename__ = "data_epoch"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class Scope(Model):
    """A set of records with the same readers. Writers lock this row until they commit."""

    __tablename__ = "scopes"

    id: Mapped[str] = mapped_column(SCOPE_ID_TYPE, primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger, default=0)


class Tombstone(Model):
    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "scope_id", "version"),)

    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    table_name: Mapped[str] = mapped_column(primary_key=True)
    scope_id: Mapped[str] = mapped_column(SCOPE_ID_TYPE, primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    parent_id: Mapped[UUID | None]


class IdempotencyKey(Model):
    """The id of an update that was already applied."""

    __tablename__ = "idempotency_keys"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    change_id: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
