"""Recognizes a repeated update by its change id."""

from collections.abc import Iterable
from functools import cached_property
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func, select

from rostrum.core.query_pipeline import send_statement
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

    def __init__(self, batch: RecordBatch, user_id: UUID, change_ids: list[str]) -> None:
        """Only `change_ids` are looked up."""
        self._batch = batch
        self._user_id = user_id
        self._stored_rows: Iterable[Row] = []
        if change_ids:
            parameters = {"user_id": user_id, "change_ids": change_ids}
            self._stored_rows = send_statement(batch.session, STORED_IDS_QUERY, parameters)

    @cached_property
    def _change_ids(self) -> set[str]:
        return {row["change_id"] for row in self._stored_rows}

    def __contains__(self, change_id: str) -> bool:
        return change_id in self._change_ids

    def add(self, change_id: str) -> None:
        self._change_ids.add(change_id)
        created_at = self._batch.current_time
        row = {"user_id": self._user_id, "change_id": change_id, "created_at": created_at}
        self._batch.insert_unsynced_row(KEYS, row)
