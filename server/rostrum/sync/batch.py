"""The only write path to synced tables."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Set
from typing import Any
from uuid import UUID

from sqlalchemy import Table
from sqlalchemy.orm import Session

from rostrum.core.bulk_writes import insert_rows
from rostrum.core.clock import get_current_time
from rostrum.core.query_pipeline import send_statement
from rostrum.live.events import publish_record_changes
from rostrum.sync.batch_queries import LOCK_SCOPES_QUERY, SET_VERSION_STATEMENT, TOMBSTONES
from rostrum.sync.cached_table import CachedTables
from rostrum.sync.declarations import Reference, Row, SyncedTable
from rostrum.sync.scopes import get_reader_ids
from rostrum.sync.tables import INCOMING_REFERENCES, SYNCED_TABLES


class RecordBatch:
    """A unit of work over locked scopes.

    The constructor locks the scopes until the transaction ends, so versions become visible in
    order and a pull cursor never skips one. Reads see the batch's own unflushed writes.
    """

    def __init__(self, session: Session, scope_ids: Iterable[str]) -> None:
        self.session = session
        session.flush()
        scopes = send_statement(session, LOCK_SCOPES_QUERY, {"scope_ids": list(scope_ids)})
        self._versions: dict[str, int] = {scope["id"]: scope["version"] for scope in scopes}
        self._stored_versions = self._versions.copy()
        self.current_time = get_current_time()
        self._tables = CachedTables(session)
        self._unsynced_rows: defaultdict[Table, list[Row]] = defaultdict(list)

    def has_scope(self, scope_id: str) -> bool:
        return scope_id in self._versions

    def prefetch_rows(self, table: SyncedTable, record_ids: list[UUID]) -> None:
        """Request the rows and tombstones of `record_ids`, so that `get_row` needs no query."""
        self._tables[table].prefetch_rows(record_ids)

    def load_dependent_rows(self, table: SyncedTable, rows: list[Row]) -> None:
        """Fetch what refers to `rows`, so that `delete_row` needs no query for any of them."""
        for referring_table, reference, referring_rows in self._find_referring_rows(table, rows):
            if reference.is_parent:
                self.load_dependent_rows(referring_table, referring_rows)

    def get_row(self, table: SyncedTable, record_id: UUID) -> Row | None:
        """Return the row with `record_id`, whichever scope it is in."""
        return self._tables[table].get_row(record_id)

    def has_tombstone(self, table: SyncedTable, scope_id: str, record_id: UUID) -> bool:
        """`record_id` must have been passed to `get_row`."""
        return self._tables[table].has_tombstone(scope_id, record_id)

    def find_rows(self, table: SyncedTable, **column_values: Any) -> list[Row]:
        values_by_column = {column: {value} for column, value in column_values.items()}
        return self.find_rows_matching_any(table, values_by_column)

    def find_rows_matching_any(
        self, table: SyncedTable, values_by_column: Mapping[str, Set[Any]]
    ) -> list[Row]:
        """A later search of the same columns for a subset of the values needs no query."""
        return self._tables[table].find_rows(values_by_column)

    def write_row(self, table: SyncedTable, row: Row) -> None:
        """Replace a row that this batch has read, or insert a new one, in a locked scope.

        The batch keeps `row` and sets its version, so pass a new dict.
        """
        row["version"] = self._increment_version(row["scope_id"])
        self._tables[table].write_row(row)

    def delete_row(self, table: SyncedTable, row: Row) -> None:
        """Delete `row` and its children, and set other references to it to NULL."""
        self._delete_rows(table, [row])

    def write_tombstone(self, table: SyncedTable, row: Row) -> None:
        tombstone = {
            "record_id": row["id"],
            "table_name": table.name,
            "scope_id": row["scope_id"],
            "version": self._increment_version(row["scope_id"]),
            "parent_id": table.get_parent_id(row),
        }
        self._tables[table].cache_tombstones([tombstone])
        self.insert_unsynced_row(TOMBSTONES, tombstone)

    def insert_unsynced_row(self, sql_table: Table, row: Row) -> None:
        self._unsynced_rows[sql_table].append(row)

    def flush_rows(self) -> None:
        """Send the writes that are buffered so far. `flush` must follow."""
        cached_tables = [self._tables[table] for table in SYNCED_TABLES if table in self._tables]
        for cached_table in cached_tables:
            cached_table.flush_writes()
        for cached_table in reversed(cached_tables):
            cached_table.flush_deletes()
        for sql_table, rows in self._unsynced_rows.items():
            insert_rows(self.session, sql_table, rows)
        self._unsynced_rows.clear()

    def flush(self) -> None:
        """Write the changes and notify the scopes' readers. The caller commits."""
        self.flush_rows()
        reader_ids: set[UUID] = set()
        for scope_id, version in self._versions.items() - self._stored_versions.items():
            parameters = {"scope_id": scope_id, "new_version": version}
            send_statement(self.session, SET_VERSION_STATEMENT, parameters)
            self._stored_versions[scope_id] = version
            reader_ids.update(get_reader_ids(self.session, scope_id=scope_id))
        publish_record_changes(self.session, user_ids=reader_ids)

    def _delete_rows(self, table: SyncedTable, rows: list[Row]) -> None:
        for row in rows:
            self._tables[table].delete_row(row)
            self.write_tombstone(table, row)
        for referring_table, reference, referring_rows in self._find_referring_rows(table, rows):
            if reference.is_parent:
                self._delete_rows(referring_table, referring_rows)
            else:
                for row in referring_rows:
                    self.write_row(referring_table, {**row, reference.column: None})

    def _find_referring_rows(
        self, table: SyncedTable, rows: list[Row]
    ) -> Iterator[tuple[SyncedTable, Reference, list[Row]]]:
        """Take at most one query per reference, however many `rows` there are."""
        record_ids = {row["id"] for row in rows}
        for referring_table, reference in INCOMING_REFERENCES[table]:
            values_by_column = {reference.column: record_ids}
            if referring_rows := self.find_rows_matching_any(referring_table, values_by_column):
                yield referring_table, reference, referring_rows

    def _increment_version(self, scope_id: str) -> int:
        self._versions[scope_id] += 1
        return self._versions[scope_id]
