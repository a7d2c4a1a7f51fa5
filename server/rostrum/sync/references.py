"""Checks the records and files that a pushed row refers to."""

from collections.abc import Iterable, Sequence
from functools import cache
from uuid import UUID

from pydantic import OnErrorOmit, TypeAdapter
from sqlalchemy import func, select

from rostrum.core.database import Query, bind_ids, match_any_id
from rostrum.core.errors import ConflictError, NotFoundError
from rostrum.core.query_pipeline import send_statement
from rostrum.files.service import mark_file_referenced
from rostrum.sync.batch import RecordBatch
from rostrum.sync.changes import Payload
from rostrum.sync.declarations import Reference, Row, SyncedTable

ID_LIST_ADAPTER: TypeAdapter[list[UUID]] = TypeAdapter(list[OnErrorOmit[UUID]])


def collect_ids(payloads: Sequence[Payload], field_name: str) -> list[UUID]:
    """Return the well-formed ids in `field_name`. Validation rejects the others later."""
    values = (payload.get(field_name) for payload in payloads)
    return ID_LIST_ADAPTER.validate_python({value for value in values if isinstance(value, str)})


@cache
def build_child_count_query(table: SyncedTable, reference: Reference) -> Query:
    column = table.sql_table.c[reference.column]
    return (
        select(column.label("id"), func.count().label("child_count"))
        .where(match_any_id(column))
        .group_by(column)
    )


class ReferenceResolver:
    """Holds the child counts of the parents that a push refers to."""

    def __init__(self, batch: RecordBatch) -> None:
        self._batch = batch
        self._pending_counts: dict[Reference, Iterable[Row]] = {}
        # Keyed by the parent's `UUID.int`, like `CachedTable`.
        self._child_counts: dict[Reference, dict[int, int]] = {}

    def prefetch_rows(self, table: SyncedTable, payloads: Sequence[Payload]) -> None:
        """Request the rows that `payloads` change or refer to. This must precede `resolve_row`."""
        self._batch.prefetch_rows(table, collect_ids(payloads, "id"))
        for reference in table.references:
            target_ids = collect_ids(payloads, table.field_names_by_column[reference.column])
            self._batch.prefetch_rows(reference.target, target_ids)
            if target_ids and reference.max_child_count is not None:
                query = build_child_count_query(table, reference)
                counts = send_statement(self._batch.session, query, bind_ids(target_ids))
                self._pending_counts[reference] = counts

    def resolve_row(self, table: SyncedTable, row: Row, previous_row: Row) -> None:
        """Check the references that differ from `previous_row`, which is empty for an insert.

        A reference to a deleted record that is not a parent is set to None in `row`.
        """
        for reference in table.references:
            target_id = row[reference.column]
            is_changed = not previous_row or previous_row[reference.column] != target_id
            if target_id is not None and is_changed:
                self._resolve_reference(reference, row)
        for path in table.get_file_paths(row):
            mark_file_referenced(self._batch.session, path=path, scope_id=row["scope_id"])

    def release_row(self, table: SyncedTable, row: Row) -> None:
        """Remove a deleted row from the child count of its parent."""
        for reference in table.references:
            parent_id, counts = row[reference.column], self._get_child_counts(reference)
            if parent_id and parent_id.int in counts:
                counts[parent_id.int] -= 1

    def _resolve_reference(self, reference: Reference, row: Row) -> None:
        target, target_id = reference.target, row[reference.column]
        target_row = self._batch.get_row(target, target_id)
        if target_row is not None and target_row["scope_id"] == row["scope_id"]:
            self._count_child(reference, target_row["id"])
        elif not self._batch.has_tombstone(target, row["scope_id"], target_id):
            raise NotFoundError("reference_not_found", f"{target.name} {target_id} does not exist")
        elif reference.is_parent:
            raise ConflictError("parent_deleted", f"{target.name} {target_id} is deleted")
        else:
            row[reference.column] = None

    def _count_child(self, reference: Reference, parent_id: UUID) -> None:
        if reference.max_child_count is None:
            return
        counts = self._get_child_counts(reference)
        child_count = counts.get(parent_id.int, 0)
        if child_count >= reference.max_child_count:
            parent = f"{reference.target.name} {parent_id}"
            message = f"{parent} has the maximum of {reference.max_child_count} child records"
            raise ConflictError("child_limit_exceeded", message)
        counts[parent_id.int] = child_count + 1

    def _get_child_counts(self, reference: Reference) -> dict[int, int]:
        if reference not in self._child_counts:
            rows = self._pending_counts.pop(reference, [])
            self._child_counts[reference] = {row["id"].int: row["child_count"] for row in rows}
        return self._child_counts[reference]
