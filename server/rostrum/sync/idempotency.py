"""Recognizes a repeated update by its change id."""

from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func, select

from rostrum.core.bulk_writes import insert_rows
from rostrum.core.query_pipeline import SendQuery
from rostrum.models.base import Model
from rostrum.sync.batch import RecordBatch
from rostrum.sync.declarations import Row

KEYS = Model.metadata.tables["idempotency_keys"]
STORED_IDS_QUERY = select(KEYS.c.change_id).where(
    KEYS.c.user_id == bindparam("user_id"),
    KEYS.c.change_id.in_(select(func.unnest(bindparam("change_ids", type_=ARRAY(Text))))),
)


class AppliedUpdates:
    """The change ids of a user's applied updates. `batch` must have locked the user's scope."""

    def __init__(self, batch: RecordBatch, user_id: UUID) -> None:
        self._batch = batch
        self._user_id = user_id
        self._stored_ids: set[str] = set()
        self._new_ids: set[str] = set()

    def load_ids(self, send_query: SendQuery, change_ids: list[str]) -> None:
        def cache_ids(rows: list[Row]) -> None:
            self._stored_ids.update(row["change_id"] for row in rows)

        send_query(
            STORED_IDS_QUERY, {"user_id": self._user_id, "change_ids": change_ids}, cache_ids
        )

    def __contains__(self, change_id: str) -> bool:
        return change_id in self._stored_ids or change_id in self._new_ids

    def add(self, change_id: str) -> None:
        self._new_ids.add(change_id)

    def flush(self) -> None:
        shared_values = {"user_id": self._user_id, "created_at": self._batch.current_time}
        rows = [{**shared_values, "change_id": change_id} for change_id in self._new_ids]
        insert_rows(self._batch.session, KEYS, rows)
