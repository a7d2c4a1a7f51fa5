"""One table's part of a `RecordBatch`."""

from collections.abc import Iterable, Mapping, Set
from itertools import product
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from rostrum.core.bulk_writes import delete_rows, insert_rows, update_rows
from rostrum.core.database import bind_ids
from rostrum.core.query_pipeline import PendingRows, send_statement
from rostrum.sync.batch_queries import TOMBSTONES_QUERY, build_filter_query, build_rows_query
from rostrum.sync.declarations import Row, SyncedTable
from rostrum.sync.row_index import RowIndex


class CachedTable:
    """Reads each row once, and buffers writes. Reads see the buffered writes.

    A key is `UUID.int`, because hashing and comparing a `UUID` calls Python code.
    """

    def __init__(self, session: Session, table: SyncedTable) -> None:
        self._session = session
        self._table = table
        # None marks a record that does not exist.
        self._rows: dict[int, Row | None] = {}
        self._stored_keys: set[int] = set()
        self._written_rows: dict[int, Row] = {}
        self._deleted_ids: list[UUID] = []
        self._tombstones: set[tuple[str, int]] = set()
        self._indexes: dict[tuple[str, ...], RowIndex] = {}
        self._pending_lookups: list[tuple[list[UUID], PendingRows, PendingRows]] = []

    def prefetch_rows(self, record_ids: Iterable[UUID]) -> None:
        missing_ids = [record_id for record_id in record_ids if record_id.int not in self._rows]
        if missing_ids:
            parameters = {**bind_ids(missing_ids), "table_name": self._table.name}
            rows = send_statement(self._session, build_rows_query(self._table), parameters)
            tombstones = send_statement(self._session, TOMBSTONES_QUERY, parameters)
            self._pending_lookups.append((missing_ids, rows, tombstones))

    def get_row(self, record_id: UUID) -> Row | None:
        if self._pending_lookups:
            self._receive_lookups()
        if record_id.int not in self._rows:
            self.prefetch_rows([record_id])
            self._receive_lookups()
        return self._rows[record_id.int]

    def find_rows(self, values_by_column: Mapping[str, Set[Any]]) -> list[Row]:
        """Return the rows that have one of the given values in each given column."""
        columns = tuple(values_by_column)
        if columns not in self._indexes:
            self._indexes[columns] = RowIndex(columns, filter(None, self._rows.values()))
        index = self._indexes[columns]
        index_keys = set(product(*values_by_column.values()))
        if not index_keys <= index.loaded_keys:
            parameters = {column: list(values) for column, values in values_by_column.items()}
            query = build_filter_query(self._table, columns)
            self._cache_stored_rows(send_statement(self._session, query, parameters))
            index.loaded_keys |= index_keys
        return index.get_rows(index_keys)

    def has_tombstone(self, scope_id: str, record_id: UUID) -> bool:
        return (scope_id, record_id.int) in self._tombstones

    def cache_tombstones(self, tombstones: list[Row]) -> None:
        for tombstone in tombstones:
            self._tombstones.add((tombstone["scope_id"], tombstone["record_id"].int))

    def write_row(self, row: Row) -> None:
        key = row["id"].int
        self._replace_row(key, row)
        self._written_rows[key] = row

    def delete_row(self, row: Row) -> None:
        self._replace_row(row["id"].int, None)
        self._deleted_ids.append(row["id"])

    def flush_writes(self) -> None:
        rows, self._written_rows = self._written_rows, {}
        updated_rows = [rows.pop(key) for key in self._stored_keys & rows.keys()]
        insert_rows(self._session, self._table.sql_table, list(rows.values()))
        update_rows(self._session, self._table.sql_table, updated_rows)
        self._stored_keys.update(rows)

    def flush_deletes(self) -> None:
        # An id that was deleted in one scope can have been inserted in another.
        record_ids = [record_id for record_id in self._deleted_ids if not self._rows[record_id.int]]
        delete_rows(self._session, self._table.sql_table, record_ids)
        self._stored_keys.difference_update(record_id.int for record_id in record_ids)
        self._deleted_ids.clear()

    def _receive_lookups(self) -> None:
        for record_ids, rows, tombstones in self._pending_lookups:
            self._cache_stored_rows(rows)
            self.cache_tombstones(tombstones.fetchall())
            for record_id in record_ids:
                self._rows.setdefault(record_id.int, None)
        self._pending_lookups.clear()

    def _cache_stored_rows(self, rows: PendingRows) -> None:
        """A row that is already cached can be newer, and is kept."""
        for row in rows.fetchall():
            key = row["id"].int
            if key not in self._rows:
                self._replace_row(key, row)
                self._stored_keys.add(key)

    def _replace_row(self, key: int, row: Row | None) -> None:
        for index in self._indexes.values():
            index.replace_row(self._rows.get(key), row)
        self._rows[key] = row


class CachedTables(dict[SyncedTable, CachedTable]):
    """Creates each `CachedTable` at its first use."""

    def __init__(self, session: Session) -> None:
        self._session = session

    def __missing__(self, table: SyncedTable) -> CachedTable:
        self[table] = CachedTable(self._session, table)
        return self[table]
