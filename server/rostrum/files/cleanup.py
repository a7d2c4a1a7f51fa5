"""Deletes files in two steps, so that an interruption never leaves a readable file without content.

A file is first discarded, by setting its scope to NULL. Its content and row are deleted later.
"""

from datetime import timedelta
from pathlib import Path

from sqlalchemy import ARRAY, ColumnElement, delete, exists, func, select, union_all, update
from sqlalchemy.orm import Session

from rostrum.core.clock import get_current_time
from rostrum.files.service import FILE_PATH_PREFIX, get_content_path
from rostrum.models.files import StoredFile
from rostrum.sync.tables import SYNCED_TABLES

RETENTION_PERIOD = timedelta(days=30)
# The precision of `last_referenced_at`, which limits how often a referenced row is rewritten.
REFRESH_INTERVAL = timedelta(hours=12)
FILES_PER_TRANSACTION = 100
CONTENT_NAME_PATTERN = "????????-????-????-????-????????????"


def build_reference_condition() -> ColumnElement[bool]:
    """Return a condition on `files` that holds when any record refers to the file."""
    columns = [table.sql_table.c[table.file_column] for table in SYNCED_TABLES if table.file_column]
    paths = [func.unnest(item) if isinstance(item.type, ARRAY) else item for item in columns]
    references = union_all(*(select(path.label("path")) for path in paths)).subquery()
    return exists().where(references.c.path == func.concat(FILE_PATH_PREFIX, StoredFile.id))


def discard_unreferenced_files(session: Session) -> None:
    now = get_current_time()
    is_referenced = build_reference_condition()
    unlocked_ids = select(StoredFile.id).with_for_update(of=StoredFile, skip_locked=True)
    stale_time = now - REFRESH_INTERVAL

    stale_ids = unlocked_ids.where(is_referenced, StoredFile.last_referenced_at < stale_time)
    session.execute(
        update(StoredFile).where(StoredFile.id.in_(stale_ids)).values(last_referenced_at=now)
    )
    expired_ids = unlocked_ids.where(
        ~is_referenced, StoredFile.last_referenced_at < stale_time - RETENTION_PERIOD
    )
    session.execute(update(StoredFile).where(StoredFile.id.in_(expired_ids)).values(scope_id=None))
    session.commit()


def delete_discarded_files(session: Session, *, file_directory: Path) -> None:
    claim = (
        select(StoredFile.id)
        .where(StoredFile.scope_id.is_(None))
        .limit(FILES_PER_TRANSACTION)
        .with_for_update(skip_locked=True)
    )
    while file_ids := session.scalars(claim).all():
        for file_id in file_ids:
            get_content_path(file_directory, file_id).unlink(missing_ok=True)
        session.execute(delete(StoredFile).where(StoredFile.id.in_(file_ids)))
        session.commit()


def delete_orphaned_content(session: Session, *, file_directory: Path) -> int:
    """Delete the content that has no row, and return its count. No upload may be in progress."""
    known_paths = {
        get_content_path(file_directory, file_id)
        for file_id in session.scalars(select(StoredFile.id))
    }
    orphaned_paths = set(file_directory.glob(CONTENT_NAME_PATTERN)) - known_paths
    for path in orphaned_paths:
        path.unlink()
    return len(orphaned_paths)
