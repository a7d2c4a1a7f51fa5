"""Checks the records and files that a pushed row refers to."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from functools import cache, partial
from uuid import UUID

from pydantic import OnErrorOmit, TypeAdapter
from sqlalchemy import func, select

from rostrum.core.database import Query, bind_ids, match_any_id
from rostrum.core.errors import ConflictError, NotFoundError
from rostrum.core.query_pipeline import SendQuery
from rostrum.files.service import mark_file_referenced
from rostrum.sync.batch import RecordBatch
from rostrum.sync.changes import Payload
from rostrum.sync.declarations import Reference, Row, SyncedTable

ID_SET_ADAPTER: TypeAdapter[set[UUID]] = TypeAdapter(set[OnErrorOmit[UUID]])


def collect_ids(payloads: Sequence[Payload], field_name: str) -> set[UUID]:
    """Return the well-formed ids in `field_name`. Validation rejects the others later."""
    values = (payload.get(field_name) for payload in payloads)
    return ID_SET_ADAPTER.validate_python({value for value in values if isinstance(value, str)})


@cache
def build_child_count_query(table: SyncedTable, reference: Reference) -> Query:
    column = table.sql_table.c[reference.column]
    return (
        select(column, func.count().label("child_count"))
        .where(match_any_id(column))
        .group_by(column)
    )


class ReferenceResolver:
    """Holds the child counts of the parents that a push refers to."""

    def __init__(self, batch: RecordBatch) -> None:
        self._batch = batch
        self._child_counts: defaultdict[Reference, Counter[UUID]] = defaultdict(Counter)

    def load_rows(
        self, send_query: SendQuery, table: SyncedTable, payloads: Sequence[Payload]
    ) -> None:
        """Load the rows that `payloads` change or refer to. This must precede `resolve_row`."""
        self._batch.load_rows(send_query, table, collect_ids(payloads, "id"))
        for reference in table.references:
            target_ids = collect_ids(payloads, table.field_names_by_column[reference.column])
            self._batch.load_rows(send_query, reference.target, target_ids)
            if reference.max_child_count is not None:
                query = build_child_count_query(table, reference)
                send_query(query, bind_ids(target_ids), partial(self._set_child_counts, reference))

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
            self._child_counts[reference][row[reference.column]] -= 1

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
        counts = self._child_counts[reference]
        child_count = counts.get(parent_id, 0)
        if child_count >= reference.max_child_count:
            parent = f"{reference.target.name} {parent_id}"
            message = f"{parent} has the maximum of {reference.max_child_count} child records"
            raise ConflictError("child_limit_exceeded", message)
        counts[parent_id] = child_count + 1

    def _set_child_counts(self, reference: Reference, rows: list[Row]) -> None:
        for row in rows:
            self._child_counts[reference][row[reference.column]] = row["child_count"]
