from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.models.base import SCOPE_ID_TYPE, Model


class StoredFile(Model):
    """Metadata of an upload. Its content is `FILE_DIRECTORY/<id>`."""

    __tablename__ = "files"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # NULL marks a discarded file: nobody can read it, and the worker deletes it.
    scope_id: Mapped[str | None] = mapped_column(SCOPE_ID_TYPE, index=True)
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    last_referenced_at: Mapped[datetime] = mapped_column(server_default=func.now())
