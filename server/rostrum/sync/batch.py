"""The only write path to synced tables."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import Session

from rostrum.core.bulk_upsert import upsert_rows
from rostrum.core.clock import get_current_time
from rostrum.core.database import match_any_id
from rostrum.live.events import publish_record_changes
from rostrum.models.base import Model
from rostrum.models.sync import Scope, Tombstone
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
        query = select(Scope.id, Scope.version).where(Scope.id.in_(list(scope_ids)))
        locked_scopes = session.execute(query.order_by(Scope.id).with_for_update())
        self._versions: dict[str, int] = {scope.id: scope.version for scope in locked_scopes}
        self.current_time = get_current_time()
        # None marks an id that is known not to exist.
        self._rows: defaultdict[SyncedTable, dict[UUID, Row | None]] = defaultdict(dict)
        self._changed_rows: defaultdict[SyncedTable, dict[UUID, Row | None]] = defaultdict(dict)
        self._tombstone_keys: set[tuple[str, str, UUID]] = set()
        self._new_tombstones: list[Row] = []
        self._changed_scope_ids: set[str] = set()

    def has_scope(self, scope_id: str) -> bool:
        return scope_id in self._versions

    def load_rows(self, table: SyncedTable, record_ids: Iterable[UUID]) -> None:
        """Fetch the rows and tombstones of `record_ids`, so that `get_row` needs no query."""
        missing_ids = set(record_ids).difference(self._rows[table])
        if not missing_ids:
            return
        stored_rows = self._select_rows(table, match_any_id(table.sql_table.c.id, missing_ids))
        self._rows[table].update(dict.fromkeys(missing_ids))
        self._rows[table].update((row["id"], row) for row in stored_rows)
        tombstones = select(Tombstone.scope_id, Tombstone.table_name, Tombstone.record_id).where(
            match_any_id(Tombstone.record_id.expression, missing_ids)
        )
        self._tombstone_keys.update(
            (row.scope_id, row.table_name, row.record_id)
            for row in self.session.execute(tombstones)
        )

    def get_row(self, table: SyncedTable, record_id: UUID) -> Row | None:
        """Return the row with `record_id`, whichever scope it is in."""
        if record_id not in self._rows[table]:
            self.load_rows(table, [record_id])
        return self._rows[table][record_id]

    def has_tombstone(self, table: SyncedTable, scope_id: str, record_id: UUID) -> bool:
        self.get_row(table, record_id)
        return (scope_id, table.name, record_id) in self._tombstone_keys

    def find_rows(self, table: SyncedTable, **column_values: Any) -> list[Row]:
        conditions = [table.sql_table.c[name] == value for name, value in column_values.items()]
        for stored_row in self._select_rows(table, *conditions):
            self._rows[table].setdefault(stored_row["id"], stored_row)
        return [
            row
            for row in self._rows[table].values()
            if row is not None and column_values.items() <= row.items()
        ]

    def write_row(self, table: SyncedTable, row: Row) -> None:
        """Insert or replace `row`, whose `scope_id` must be locked by this batch."""
        versioned_row = {**row, "version": self._increment_version(row["scope_id"])}
        self._rows[table][row["id"]] = self._changed_rows[table][row["id"]] = versioned_row

    def delete_row(self, table: SyncedTable, row: Row) -> None:
        """Delete `row` and its children, and set other references to it to NULL."""
        self._rows[table][row["id"]] = self._changed_rows[table][row["id"]] = None
        self.write_tombstone(table, row)
        for referring_table, reference in INCOMING_REFERENCES[table]:
            for referring_row in self.find_rows(referring_table, **{reference.column: row["id"]}):
                if reference.is_parent:
                    self.delete_row(referring_table, referring_row)
                else:
                    self.write_row(referring_table, {**referring_row, reference.column: None})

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
            rows = [row for row in self._changed_rows[table].values() if row is not None]
            upsert_rows(self.session, table.sql_table, rows)
        for table in reversed(SYNCED_TABLES):
            deleted_ids = [key for key, row in self._changed_rows[table].items() if row is None]
            if deleted_ids:
                is_deleted = match_any_id(table.sql_table.c.id, deleted_ids)
                self.session.execute(delete(table.sql_table).where(is_deleted))
        upsert_rows(self.session, Model.metadata.tables["tombstones"], self._new_tombstones)

        reader_ids: set[UUID] = set()
        for scope_id in self._changed_scope_ids:
            version = self._versions[scope_id]
            self.session.execute(update(Scope).where(Scope.id == scope_id).values(version=version))
            reader_ids.update(get_reader_ids(self.session, scope_id=scope_id))
        publish_record_changes(self.session, user_ids=reader_ids)

        self._changed_rows.clear()
        self._new_tombstones.clear()
        self._changed_scope_ids.clear()

    def _select_rows(self, table: SyncedTable, *conditions: ColumnElement[bool]) -> list[Row]:
        result = self.session.execute(select(table.sql_table).where(*conditions))
        return [dict(row) for row in result.mappings()]

    def _increment_version(self, scope_id: str) -> int:
        self._changed_scope_ids.add(scope_id)
        self._versions[scope_id] += 1
        return self._versions[scope_id]
