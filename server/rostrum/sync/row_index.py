"""An in-memory index of rows."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from rostrum.sync.declarations import Row

# One value per column of the index.
IndexKey = tuple[Any, ...]


class RowIndex:
    def __init__(self, columns: tuple[str, ...], rows: Iterable[Row]) -> None:
        self._columns = columns
        self._rows_by_key: defaultdict[IndexKey, dict[UUID, Row]] = defaultdict(dict)
        # The keys whose stored rows are all in the index.
        self.loaded_keys: set[IndexKey] = set()
        for row in rows:
            self.replace_row(None, row)

    def get_rows(self, keys: Iterable[IndexKey]) -> list[Row]:
        return [row for key in keys for row in self._rows_by_key[key].values()]

    def replace_row(self, old_row: Row | None, new_row: Row | None) -> None:
        if old_row:
            del self._get_bucket(old_row)[old_row["id"]]
        if new_row:
            self._get_bucket(new_row)[new_row["id"]] = new_row

    def _get_bucket(self, row: Row) -> dict[UUID, Row]:
        return self._rows_by_key[tuple(map(row.get, self._columns))]
