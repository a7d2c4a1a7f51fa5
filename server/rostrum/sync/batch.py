"""The only write path to synced tables."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from rostrum.core.bulk_writes import insert_rows, update_rows
from rostrum.core.clock import get_current_time
from rostrum.core.database import Query, bind_ids, match_any_id
from rostrum.core.query_pipeline import SendQuery, open_pipeline
from rostrum.live.events import publish_record_changes
from rostrum.sync.batch_queries import (
    LOCK_SCOPES_QUERY,
    SET_VERSION_STATEMENT,
    TOMBSTONES,
    TOMBSTONES_QUERY,
    build_filter_query,
    build_rows_query,
)
from rostrum.sync.declarations import Row, SyncedTable
from rostrum.sync.scopes import get_reader_ids
from rostrum.sync.tables import INCOMING_REFERENCES, SYNCED_TABLES


class RecordBatch:
    """A unit of work over locked scopes.

    The constructor locks the scopes until the transaction ends, so versions become visible in
    order and a pull cursor never skips one. Reads see the batch's own unflushed writes.
    """

    def __init__(self, session: Session, scope_ids: Iterable[str]) -> None:
        self.session = session
        locked_scopes = session.execute(LOCK_SCOPES_QUERY, {"scope_ids": list(scope_ids)})
        self._versions: dict[str, int] = {scope.id: scope.version for scope in locked_scopes}
        self.current_time = get_current_time()
        # None marks an id that is known not to exist.
        self._rows: defaultdict[SyncedTable, dict[UUID, Row | None]] = defaultdict(dict)
        self._stored_ids: defaultdict[SyncedTable, set[UUID]] = defaultdict(set)
        self._written_rows: defaultdict[SyncedTable, dict[UUID, Row]] = defaultdict(dict)
        self._deleted_ids: defaultdict[SyncedTable, set[UUID]] = defaultdict(set)
        self._tombstone_keys: set[tuple[str, str, UUID]] = set()
        self._new_tombstones: list[Row] = []
        self._changed_scope_ids: set[str] = set()

    def has_scope(self, scope_id: str) -> bool:
        return scope_id in self._versions

    def load_rows(self, send_query: SendQuery, table: SyncedTable, record_ids: set[UUID]) -> None:
        """Fetch the rows and tombstones of `record_ids`, so that `get_row` needs no query."""
        missing_ids = record_ids.difference(self._rows[table])
        if not missing_ids:
            return

        def cache_rows(rows: list[Row]) -> None:
            self._cache_rows(table, rows)
            self._rows[table].update(dict.fromkeys(missing_ids - self._stored_ids[table]))

        parameters = bind_ids(missing_ids)
        send_query(build_rows_query(table, "id"), parameters, cache_rows)
        send_query(TOMBSTONES_QUERY, parameters, self._cache_tombstones)

    def get_row(self, table: SyncedTable, record_id: UUID) -> Row | None:
        """Return the row with `record_id`, whichever scope it is in."""
        try:
            return self._rows[table][record_id]
        except KeyError:
            with open_pipeline(self.session) as send_query:
                self.load_rows(send_query, table, {record_id})
            return self._rows[table][record_id]

    def has_tombstone(self, table: SyncedTable, scope_id: str, record_id: UUID) -> bool:
        """`record_id` must have been passed to `get_row` or `load_rows`."""
        return (scope_id, table.name, record_id) in self._tombstone_keys

    def find_rows(self, table: SyncedTable, **column_values: Any) -> list[Row]:
        self._load_query_rows(table, build_filter_query(table, *column_values), column_values)
        return [
            row
            for row in self._rows[table].values()
            if row is not None and column_values.items() <= row.items()
        ]

    def write_row(self, table: SyncedTable, row: Row) -> None:
        """Replace a row that this batch has read, or insert a new one, in a locked scope.

        The batch keeps `row` and sets its version, so pass a new dict.
        """
        row["version"] = self._increment_version(row["scope_id"])
        self._rows[table][row["id"]] = self._written_rows[table][row["id"]] = row

    def delete_row(self, table: SyncedTable, row: Row) -> None:
        """Delete `row` and its children, and set other references to it to NULL."""
        self._delete_rows(table, [row])

    def write_tombstone(self, table: SyncedTable, row: Row) -> None:
        self._tombstone_keys.add((row["scope_id"], table.name, row["id"]))
        self._new_tombstones.append(
            {
                "record_id": row["id"],
                "table_name": table.name,
                "scope_id": row["scope_id"],
                "version": self._increment_version(row["scope_id"]),
                "parent_id": table.get_parent_id(row),
            }
        )

    def flush(self) -> None:
        """Write the changes and notify the scopes' readers. The caller commits."""
        for table in SYNCED_TABLES:
            if rows_by_id := self._written_rows.pop(table, None):
                self._store_rows(table, rows_by_id)
        for table in reversed(SYNCED_TABLES):
            if deleted_ids := self._deleted_ids.pop(table, None):
                statement = delete(table.sql_table).where(match_any_id(table.sql_table.c.id))
                self.session.execute(statement, bind_ids(deleted_ids))
        insert_rows(self.session, TOMBSTONES, self._new_tombstones)

        reader_ids: set[UUID] = set()
        for scope_id in self._changed_scope_ids:
            parameters = {"scope_id": scope_id, "new_version": self._versions[scope_id]}
            self.session.execute(SET_VERSION_STATEMENT, parameters)
            reader_ids.update(get_reader_ids(self.session, scope_id=scope_id))
        publish_record_changes(self.session, user_ids=reader_ids)

        self._new_tombstones.clear()
        self._changed_scope_ids.clear()

    def _store_rows(self, table: SyncedTable, rows_by_id: dict[UUID, Row]) -> None:
        stored_ids = self._stored_ids[table]
        updated_rows = [rows_by_id.pop(record_id) for record_id in rows_by_id.keys() & stored_ids]
        insert_rows(self.session, table.sql_table, list(rows_by_id.values()))
        update_rows(self.session, table.sql_table, updated_rows)
        stored_ids.update(rows_by_id)

    def _delete_rows(self, table: SyncedTable, rows: list[Row]) -> None:
        """Cascade with one query per reference, however many `rows` there are."""
        if not rows:
            return
        record_ids = {row["id"] for row in rows}
        self._deleted_ids[table].update(record_ids)
        for row in rows:
            self._rows[table][row["id"]] = None
            self.write_tombstone(table, row)
        for referring_table, reference in INCOMING_REFERENCES[table]:
            referring_rows = self._find_referring_rows(
                referring_table, reference.column, record_ids
            )
            if reference.is_parent:
                self._delete_rows(referring_table, referring_rows)
            else:
                for row in referring_rows:
                    self.write_row(referring_table, {**row, reference.column: None})

    def _find_referring_rows(
        self, table: SyncedTable, column: str, target_ids: set[UUID]
    ) -> list[Row]:
        self._load_query_rows(table, build_rows_query(table, column), bind_ids(target_ids))
        return [row for row in self._rows[table].values() if row and row[column] in target_ids]

    def _load_query_rows(
        self, table: SyncedTable, query: Query, parameters: dict[str, Any]
    ) -> None:
        self._cache_rows(table, map(dict, self.session.execute(query, parameters).mappings()))

    def _cache_rows(self, table: SyncedTable, rows: Iterable[Row]) -> None:
        """Keep the stored `rows`, except those that this batch has changed or deleted."""
        for row in rows:
            self._rows[table].setdefault(row["id"], row)
            self._stored_ids[table].add(row["id"])

    def _cache_tombstones(self, rows: list[Row]) -> None:
        self._tombstone_keys.update(
            (row["scope_id"], row["table_name"], row["record_id"]) for row in rows
        )

    def _increment_version(self, scope_id: str) -> int:
        self._changed_scope_ids.add(scope_id)
        self._versions[scope_id] += 1
        return self._versions[scope_id]
