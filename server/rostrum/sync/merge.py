"""Computes the row that results from an update."""

import reprlib
from datetime import datetime

from rostrum.core.errors import InvalidInputError
from rostrum.core.instants import format_instant
from rostrum.sync.changes import Change, validate_fields
from rostrum.sync.declarations import Row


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
    updated_at = min(change.values["updated_at"] or latest_time, latest_time)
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
    values = validate_fields(table.adapter, merged_fields)
    return {**row, **values, "field_update_times": update_times}
