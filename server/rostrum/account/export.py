"""The export archive: `records.json`, and the user's uploads under `files/`.

It holds the personal records, and those records of the user's clubs that refer to the user.
"""

import logging
from collections.abc import Iterator, Mapping, Sequence
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID

from sqlalchemy import false, or_, select
from sqlalchemy.orm import Session

from rostrum.account.user_references import list_user_columns
from rostrum.account.zip_stream import ZipEntry, stream_zip
from rostrum.files.service import FILE_PATH_PREFIX, get_content_path
from rostrum.models.files import StoredFile
from rostrum.sync.declarations import SyncedTable
from rostrum.sync.record_json import build_record_json
from rostrum.sync.scopes import get_readable_scope_ids
from rostrum.sync.tables import SYNCED_TABLES

FILE_EXTENSIONS = {"application/pdf": ".pdf", "image/jpeg": ".jpg", "image/png": ".png"}
ROWS_PER_FETCH = 2000

logger = logging.getLogger(__name__)


def iterate_record_json(
    session: Session, table: SyncedTable, *, user_id: UUID, scope_ids: Sequence[str]
) -> Iterator[str]:
    query = select(build_record_json(table)).where(table.model.scope_id.in_(scope_ids))
    if table.scope_kind != "user":
        conditions = [column == user_id for column in list_user_columns(table.sql_table)]
        query = query.where(or_(false(), *conditions))
    query = query.order_by(table.model.created_at, table.model.version)
    return session.scalars(query.execution_options(yield_per=ROWS_PER_FETCH))


def write_records(
    session: Session, output: IO[bytes], *, user_id: UUID, scope_ids: Sequence[str]
) -> None:
    """Write a JSON object with one array per table and one record per line."""
    output.write(b"{")
    for table_index, table in enumerate(SYNCED_TABLES):
        output.write(b",\n" if table_index else b"\n")
        output.write(f'"{table.name}": ['.encode())
        records = iterate_record_json(session, table, user_id=user_id, scope_ids=scope_ids)
        for record_index, record_json in enumerate(records):
            output.write(b",\n  " if record_index else b"\n  ")
            output.write(record_json.encode())
        output.write(b"\n]")
    output.write(b"\n}\n")


def open_entries(
    records_file: IO[bytes], content_paths_by_name: Mapping[str, Path]
) -> Iterator[ZipEntry]:
    yield ZipEntry("records.json", records_file, is_compressible=True)
    for name, content_path in content_paths_by_name.items():
        try:
            content = content_path.open("rb")
        except FileNotFoundError:
            # The worker can delete a file during the download.
            logger.warning("export omits %s, which does not exist", content_path)
        else:
            yield ZipEntry(name, content, is_compressible=False)


def export_account(session: Session, *, user_id: UUID, file_directory: Path) -> Iterator[bytes]:
    """Return the chunks of the archive. `session` must not have begun a transaction.

    The records go to a temporary file first, so that a slow download holds no connection.
    """
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    scope_ids = get_readable_scope_ids(session, user_id=user_id)
    records_file = TemporaryFile()  # noqa: SIM115 - stream_zip closes it.
    write_records(session, records_file, user_id=user_id, scope_ids=scope_ids)

    uploads = select(StoredFile.id, StoredFile.mime_type).where(
        StoredFile.uploader_id == user_id, StoredFile.scope_id.in_(scope_ids)
    )
    content_paths_by_name = {}
    for file_id, mime_type in session.execute(uploads):
        name = f"{FILE_PATH_PREFIX}{file_id}{FILE_EXTENSIONS[mime_type]}"
        content_paths_by_name[name] = get_content_path(file_directory, file_id)
    return stream_zip(open_entries(records_file, content_paths_by_name))
