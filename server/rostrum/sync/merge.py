"""Computes the row that results from an insert or an update."""

import reprlib
from datetime import datetime
from uuid import UUID

from rostrum.core.errors import InvalidInputError
from rostrum.core.schemas import format_instant
from rostrum.sync.changes import Change, validate_fields
from rostrum.sync.declarations import Row


def build_inserted_row(change: Change, *, scope_id: str, user_id: UUID, now: datetime) -> Row:
    table = change.table
    updated_at = min(change.updated_at or now, now)
    fields = {
        "createdAt": updated_at,
        **change.payload,
        "id": change.record_id,
        "updatedAt": updated_at,
    }
    if table.author_column:
        fields[table.field_names_by_column[table.author_column]] = user_id
    if table.arrival_time_column:
        fields[table.field_names_by_column[table.arrival_time_column]] = now
    row = vars(validate_fields(table.adapter, fields))
    row["scope_id"] = scope_id
    return row


def build_updated_row(change: Change, row: Row, *, now: datetime) -> Row | None:
    """Merge the fields of `change` that are not older than those of `row`.

    Returns None when every field is superseded. The change's time is capped so that a device
    with a fast clock cannot block later edits. A tie goes to the later arrival.
    """
    table = change.table
    field_names = change.get_updated_field_names()
    if fixed_names := field_names - table.updatable_columns_by_field_name.keys():
        message = f"fields {reprlib.repr(sorted(fixed_names))} of {table.name} are not writable"
        raise InvalidInputError("field_not_writable", message)

    latest_time = max(now, row["updated_at"])
    updated_at = min(change.updated_at or latest_time, latest_time)
    update_times = {
        **dict.fromkeys(
            table.updatable_columns_by_field_name.values(), format_instant(row["updated_at"])
        ),
        **(row.get("field_update_times") or {}),
    }
    winning_columns = {
        field_name: column
        for field_name, column in table.updatable_columns_by_field_name.items()
        if field_name in field_names and datetime.fromisoformat(update_times[column]) <= updated_at
    }
    if not winning_columns:
        return None

    merged_fields = {
        **{field_name: row[column] for column, field_name in table.field_names_by_column.items()},
        **{field_name: change.payload[field_name] for field_name in winning_columns},
        "updatedAt": max(updated_at, row["updated_at"]),
    }
    update_times.update(dict.fromkeys(winning_columns.values(), format_instant(updated_at)))
    record = validate_fields(table.adapter, merged_fields)
    return {**row, **vars(record), "field_update_times": update_times}
