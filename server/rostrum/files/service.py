"""Stores uploads. A file belongs to one scope and is readable by that scope's readers."""

import os
import shutil
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from rostrum.core.errors import (
    AuthenticationError,
    ConflictError,
    ForbiddenError,
    NotFoundError,
    TooLargeError,
)
from rostrum.core.query_pipeline import send_statement
from rostrum.files.content_types import detect_mime_type
from rostrum.files.schemas import MAX_FILE_BYTES
from rostrum.models.files import StoredFile
from rostrum.models.sync import Scope
from rostrum.sync.scopes import build_scope_id, get_readable_scope_ids

FILE_PATH_PREFIX = "files/"
MAX_ACCOUNT_BYTES = 2 * 1024**3
MARK_REFERENCED_STATEMENT = (
    update(StoredFile)
    .where(StoredFile.id == bindparam("file_id"), StoredFile.scope_id == bindparam("file_scope_id"))
    .values(last_referenced_at=func.now())
    .returning(StoredFile.id)
)


def get_content_path(file_directory: Path, file_id: UUID) -> Path:
    return file_directory / str(file_id)


def check_quota(session: Session, *, user_id: UUID) -> None:
    query = select(func.sum(StoredFile.size_bytes)).where(
        StoredFile.uploader_id == user_id, StoredFile.scope_id.is_not(None)
    )
    if session.execute(query).scalar_one() > MAX_ACCOUNT_BYTES:
        message = f"files of one account must total at most {MAX_ACCOUNT_BYTES} bytes"
        raise TooLargeError("quota_exceeded", message)


def write_content(content: BinaryIO, destination: Path) -> None:
    destination.parent.mkdir(parents=True, exist_ok=True)
    content.seek(0)
    try:
        with destination.open("wb") as output:
            shutil.copyfileobj(content, output)
            output.flush()
            os.fsync(output.fileno())
    except OSError:
        # The row is rolled back, so no job would ever find the partial content.
        destination.unlink(missing_ok=True)
        raise


def store_file(
    session: Session,
    *,
    file_id: UUID,
    content: BinaryIO,
    user_id: UUID,
    club_id: UUID | None,
    file_directory: Path,
) -> str:
    """Store `content` and return its path. Repeating a `file_id` keeps the first content."""
    user_scope_id = build_scope_id("user", user_id)
    scope_id = build_scope_id("club", club_id) if club_id else user_scope_id
    size_bytes = content.seek(0, os.SEEK_END)
    if size_bytes > MAX_FILE_BYTES:
        message = f"file must be at most {MAX_FILE_BYTES} bytes, got {size_bytes}"
        raise TooLargeError("request_too_large", message)
    mime_type = detect_mime_type(content)

    # The lock serializes the quota checks of one account.
    if session.get(Scope, user_scope_id, with_for_update=True) is None:
        raise AuthenticationError("account_deleted", f"user {user_id} is deleted")
    if scope_id not in get_readable_scope_ids(session, user_id=user_id):
        raise ForbiddenError("forbidden", f"user is not a member of club {club_id}")

    statement = insert(StoredFile).values(
        id=file_id,
        scope_id=scope_id,
        uploader_id=user_id,
        mime_type=mime_type,
        size_bytes=size_bytes,
    )
    is_new = session.scalar(statement.on_conflict_do_nothing().returning(StoredFile.id))
    if is_new:
        check_quota(session, user_id=user_id)
        write_content(content, get_content_path(file_directory, file_id))
    elif session.get_one(StoredFile, file_id).scope_id != scope_id:
        raise ConflictError("file_id_taken", f"id {file_id} is in use")
    return f"{FILE_PATH_PREFIX}{file_id}"


def get_readable_file(session: Session, *, file_id: UUID, user_id: UUID) -> StoredFile:
    stored_file = session.get(StoredFile, file_id)
    readable_scope_ids = get_readable_scope_ids(session, user_id=user_id)
    if stored_file is None or stored_file.scope_id not in readable_scope_ids:
        raise NotFoundError("file_not_found", f"file {file_id} does not exist")
    return stored_file


def mark_file_referenced(session: Session, *, path: str, scope_id: str) -> None:
    """Require `path` to exist in `scope_id`, and restart its retention period."""
    file_id = UUID(path.removeprefix(FILE_PATH_PREFIX))
    parameters = {"file_id": file_id, "file_scope_id": scope_id}
    if send_statement(session, MARK_REFERENCED_STATEMENT, parameters).fetchone() is None:
        raise NotFoundError("file_not_found", f"file {file_id} does not exist")
