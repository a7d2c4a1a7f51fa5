"""Authorizes a parsed change and applies it to a `RecordBatch`."""

from collections.abc import Collection, Sequence
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Session

from rostrum.core.errors import ForbiddenError, NotFoundError
from rostrum.sync.batch import RecordBatch
from rostrum.sync.changes import Change, filter_changes, group_payloads
from rostrum.sync.declarations import Row
from rostrum.sync.idempotency import AppliedUpdates
from rostrum.sync.merge import build_updated_row
from rostrum.sync.references import ReferenceResolver
from rostrum.sync.schemas import PendingChange
from rostrum.sync.scopes import (
    build_scope_id,
    get_readable_scope_ids,
    get_roles_by_club_id,
    list_scope_ids,
)
from rostrum.sync.table_writers import UNIQUE_COLUMNS, find_duplicates, write_pushed_row
from rostrum.sync.tables import INCOMING_REFERENCES, USERS
from rostrum.sync.write_rules import WriteRequest

Status = Literal["applied", "superseded"]


class ChangeProcessor:
    """Holds the locks, roles and rows of one push."""

    def __init__(
        self, session: Session, user_id: UUID, pending_changes: Sequence[PendingChange]
    ) -> None:
        self._payloads_by_table = group_payloads(pending_changes)
        self._user_id = user_id
        self._user_scope_id = build_scope_id("user", user_id)
        # A change to `users` can rename the user's memberships.
        if any(table.scope_kind != "user" or table is USERS for table in self._payloads_by_table):
            self.batch = RecordBatch(session, get_readable_scope_ids(session, user_id=user_id))
            # Read under the lock, so that a concurrent role change is ordered before or after.
            self._roles_by_club_id = get_roles_by_club_id(session, user_id=user_id)
        else:
            self.batch = RecordBatch(session, [self._user_scope_id])
            self._roles_by_club_id = {}
        readable_scope_ids = list_scope_ids(user_id, self._roles_by_club_id)
        self._writable_scope_ids = set(filter(self.batch.has_scope, readable_scope_ids))
        self._references = ReferenceResolver(self.batch)

        for table, payloads in self._payloads_by_table.items():
            self._references.prefetch_rows(table, payloads)
        update_ids = [change["id"] for change in pending_changes if change["op"] == "update"]
        self._applied_updates = AppliedUpdates(self.batch, user_id, update_ids)

    def load_related_rows(self, changes: Collection[Change]) -> None:
        """Load in bulk what a cascade or a uniqueness check would query per change."""
        for table in self._payloads_by_table:
            if INCOMING_REFERENCES[table]:
                deleted_rows = self._list_writable_rows(filter_changes(changes, table, "delete"))
                self.batch.load_dependent_rows(table, deleted_rows)
            if table in UNIQUE_COLUMNS:
                new_rows = [insert.values for insert in filter_changes(changes, table, "insert")]
                updated_rows = self._list_writable_rows(filter_changes(changes, table, "update"))
                # The batch caches the result.
                find_duplicates(self.batch, table, new_rows + updated_rows)

    def apply_change(self, change: Change) -> Status:
        """Apply `change` to the batch, or raise a RostrumError and leave the batch unchanged."""
        scope_id = self._get_scope_id(change)
        row = self.batch.get_row(change.table, change.record_id) or {}
        if self.batch.has_tombstone(change.table, scope_id, change.record_id):
            return "applied" if change.operation == "delete" else "superseded"
        if change.operation == "update" and change.id in self._applied_updates:
            return "applied"

        if not self._is_authorized(change, scope_id, row):
            message = f"user may not {change.operation} {change.table.name} {change.record_id}"
            raise ForbiddenError("forbidden", message)
        if change.operation == "insert":
            return self._apply_insert(change, scope_id, row)
        if change.operation == "update":
            return self._apply_update(change, row)
        return self._apply_delete(change, scope_id, row)

    def _apply_insert(self, change: Change, scope_id: str, row: Row) -> Status:
        if not row:
            new_row = change.values
            new_row["scope_id"] = scope_id
            self._references.resolve_row(change.table, new_row, row)
            write_pushed_row(self.batch, change.table, new_row)
        return "applied"

    def _apply_update(self, change: Change, row: Row) -> Status:
        if not row:
            message = f"{change.table.name} {change.record_id} does not exist"
            raise NotFoundError("record_not_found", message)
        new_row = build_updated_row(change, row, now=self.batch.current_time)
        if new_row is None:
            return "superseded"
        self._references.resolve_row(change.table, new_row, row)
        write_pushed_row(self.batch, change.table, new_row)
        self._applied_updates.add(change.id)
        return "applied"

    def _apply_delete(self, change: Change, scope_id: str, row: Row) -> Status:
        if row:
            self._references.release_row(change.table, row)
            self.batch.delete_row(change.table, row)
        else:
            # The tombstone supersedes an insert of this record that is still in transit.
            self.batch.write_tombstone(change.table, {"id": change.record_id, "scope_id": scope_id})
        return "applied"

    def _list_writable_rows(self, changes: list[Change]) -> list[Row]:
        rows = (self.batch.get_row(change.table, change.record_id) for change in changes)
        return [row for row in rows if row and row["scope_id"] in self._writable_scope_ids]

    def _get_scope_id(self, change: Change) -> str:
        scope_id = self._user_scope_id
        if change.club_id:
            scope_id = build_scope_id(change.table.scope_kind, change.club_id)
        if scope_id not in self._writable_scope_ids:
            raise ForbiddenError("forbidden", f"user has no access to scope {scope_id}")
        return scope_id

    def _is_authorized(self, change: Change, scope_id: str, row: Row) -> bool:
        if row and row["scope_id"] != scope_id:
            return False
        if change.table.write_rule is None:
            return True
        request = WriteRequest(
            operation=change.operation,
            user_id=self._user_id,
            role=self._roles_by_club_id[change.club_id] if change.club_id else None,
            row=row,
            field_names=change.get_updated_field_names(),
            payload=change.payload,
        )
        return change.table.write_rule(request)
