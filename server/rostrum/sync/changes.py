"""Parses and validates the parts of a pushed change."""

import reprlib
from dataclasses import dataclass
from datetime import datetime
from typing import Any, NotRequired, TypeVar
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from typing_extensions import TypedDict

from rostrum.core.errors import InvalidInputError
from rostrum.core.schemas import Instant
from rostrum.sync.declarations import SyncedTable
from rostrum.sync.schemas import PendingChange
from rostrum.sync.tables import CLUBS, TABLES_BY_NAME

OPERATIONS = ("insert", "update", "delete")
HEADER_FIELD_NAMES = frozenset({"id", "createdAt", "updatedAt", "clubId"})

SchemaT = TypeVar("SchemaT")


class PayloadHeader(TypedDict):
    id: UUID
    updatedAt: NotRequired[Instant | None]
    clubId: NotRequired[UUID | None]


HEADER_ADAPTER = TypeAdapter(PayloadHeader)


@dataclass(slots=True)
class Change:
    id: str
    table: SyncedTable
    operation: str
    record_id: UUID
    club_id: UUID | None
    updated_at: datetime | None
    payload: dict[str, Any]

    def get_updated_field_names(self) -> set[str]:
        return self.payload.keys() - HEADER_FIELD_NAMES if self.operation == "update" else set()


def validate_fields(adapter: TypeAdapter[SchemaT], fields: object) -> SchemaT:
    try:
        # `adapter.validate_python` forwards nine options, which adds a fifth to the time.
        validated: SchemaT = adapter.validator.validate_python(fields)
    except ValidationError as error:
        detail = error.errors()[0]
        if not detail["loc"]:
            raise InvalidInputError("invalid_value", detail["msg"]) from error
        field_path = reprlib.repr(".".join(str(part) for part in detail["loc"]))
        message = f"{field_path}: {detail['msg']}, got {reprlib.repr(detail['input'])}"
        raise InvalidInputError("invalid_value", message) from error
    return validated


def parse_change(pending_change: PendingChange) -> Change:
    table_name, operation = pending_change["table"], pending_change["op"]
    if table_name not in TABLES_BY_NAME:
        raise InvalidInputError("unknown_table", f"table {reprlib.repr(table_name)} is not synced")
    if operation not in OPERATIONS:
        message = f"op must be one of {OPERATIONS}, got {reprlib.repr(operation)}"
        raise InvalidInputError("invalid_value", message)

    table, payload = TABLES_BY_NAME[table_name], pending_change["payload"]
    header = validate_fields(HEADER_ADAPTER, payload)
    club_id = header["id"] if table is CLUBS else header.get("clubId")
    if (table.scope_kind == "user") != (club_id is None):
        requirement = "is required" if club_id is None else "is not allowed"
        raise InvalidInputError("invalid_value", f"clubId {requirement} for table {table.name}")

    change_id, record_id, updated_at = pending_change["id"], header["id"], header.get("updatedAt")
    return Change(change_id, table, operation, record_id, club_id, updated_at, payload)
