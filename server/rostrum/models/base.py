from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Index, MetaData, Numeric, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TIMESTAMP
from sqlalchemy.orm import DeclarativeBase, Mapped, declared_attr, mapped_column, registry

# Bytewise collation gives every database the same lock order for scopes.
SCOPE_ID_TYPE = Text(collation="C")


class Model(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: TIMESTAMP(timezone=True, precision=3),
            Decimal: Numeric(11, 2),
            list[str]: ARRAY(Text),
            dict[str, Any]: JSONB(none_as_null=True),
        },
    )


class SyncedModel(Model):
    """A table that devices pull. Write it only through `RecordBatch`, which assigns versions."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    scope_id: Mapped[str] = mapped_column(SCOPE_ID_TYPE)
    version: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    # Field name to ISO instant. NULL until the first update: every field is at `updated_at`.
    field_update_times: Mapped[dict[str, Any] | None]

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        return (Index(None, "scope_id", "version"),)
