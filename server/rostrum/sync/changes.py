"""Parses and validates the parts of a pushed change."""

import reprlib
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import ConfigDict, TypeAdapter, ValidationError

from rostrum.core.errors import InvalidInputError
from rostrum.core.instants import Instant
from rostrum.core.schemas import ApiSchema
from rostrum.sync.declarations import Row, SyncedTable
from rostrum.sync.schemas import PendingChange
from rostrum.sync.tables import CLUBS, TABLES_BY_NAME

OPERATIONS = ("insert", "update", "delete")
HEADER_FIELD_NAMES = frozenset({"id", "createdAt", "updatedAt", "clubId"})

# The unvalidated fields of a change, keyed by their camelCase names.
Payload = dict[str, Any]


class PayloadHeader(ApiSchema):
    model_config = ConfigDict(validate_by_name=False)

    id: UUID
    updated_at: Instant | None = None
    club_id: UUID | None = None


HEADER_ADAPTER = TypeAdapter(PayloadHeader)


@dataclass(slots=True)
class Change:
    id: str
    table: SyncedTable
    operation: str
    record_id: UUID
    club_id: UUID | None
    payload: Payload
    # The validated part of `payload`: the whole record of an insert, otherwise the header.
    values: Row

    def get_updated_field_names(self) -> set[str]:
        return self.payload.keys() - HEADER_FIELD_NAMES if self.operation == "update" else set()


def group_payloads(pending_changes: Sequence[PendingChange]) -> dict[SyncedTable, list[Payload]]:
    """Skip the changes that lack a synced table or a payload, which `parse_change` rejects."""
    payloads_by_table = defaultdict(list)
    for pending_change in pending_changes:
        table = TABLES_BY_NAME.get(pending_change["table"])
        if table and isinstance(pending_change["payload"], dict):
            payloads_by_table[table].append(pending_change["payload"])
    return payloads_by_table


def filter_changes(changes: Iterable[Change], table: SyncedTable, operation: str) -> list[Change]:
    return [change for change in changes if change.table is table and change.operation == operation]


def validate_fields(adapter: TypeAdapter[Any], fields: object) -> Row:
    try:
        # `adapter.validate_python` forwards nine options, which adds a fifth to the time.
        values: Row = vars(adapter.validator.validate_python(fields))
    except ValidationError as error:
        detail = error.errors()[0]
        if not detail["loc"]:
            raise InvalidInputError("invalid_value", detail["msg"]) from error
        field_path = reprlib.repr(".".join(str(part) for part in detail["loc"]))
        message = f"{field_path}: {detail['msg']}, got {reprlib.repr(detail['input'])}"
        raise InvalidInputError("invalid_value", message) from error
    return values


def validate_new_record(
    table: SyncedTable, payload: Payload, *, user_id: UUID, now: datetime
) -> Row:
    """Validate `payload` with the fields that the server sets, and cap its time at `now`."""
    fields = payload.copy()
    fields.setdefault("createdAt", now)
    if fields.get("updatedAt") is None:
        fields["updatedAt"] = now
    if table.author_column:
        fields[table.field_names_by_column[table.author_column]] = user_id
    if table.arrival_time_column:
        fields[table.field_names_by_column[table.arrival_time_column]] = now
    row = validate_fields(table.adapter, fields)
    if row["updated_at"] > now:
        row["updated_at"] = now
    if "createdAt" not in payload:
        row["created_at"] = row["updated_at"]
    return row


def parse_change(pending_change: PendingChange, *, user_id: UUID, now: datetime) -> Change:
    table_name, operation = pending_change["table"], pending_change["op"]
    if table_name not in TABLES_BY_NAME:
        raise InvalidInputError("unknown_table", f"table {reprlib.repr(table_name)} is not synced")
    if operation not in OPERATIONS:
        message = f"op must be one of {OPERATIONS}, got {reprlib.repr(operation)}"
        raise InvalidInputError("invalid_value", message)

    table, payload = TABLES_BY_NAME[table_name], pending_change["payload"]
    if not isinstance(payload, dict):
        message = f"payload must be an object, got {reprlib.repr(payload)}"
        raise InvalidInputError("invalid_value", message)
    if operation == "insert":
        values = validate_new_record(table, payload, user_id=user_id, now=now)
    else:
        values = validate_fields(HEADER_ADAPTER, payload)
    club_id = values["id"] if table is CLUBS else values.get("club_id")
    if (table.scope_kind == "user") != (club_id is None):
        requirement = "is required" if club_id is None else "is not allowed"
        raise InvalidInputError("invalid_value", f"clubId {requirement} for table {table.name}")

    return Change(pending_change["id"], table, operation, values["id"], club_id, payload, values)
