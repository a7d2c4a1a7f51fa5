"""SQL expressions that let PostgreSQL serialize records in the API's format."""

from typing import Any

from sqlalchemy import ColumnElement, DateTime, Numeric, Text, cast, func, literal_column

from rostrum.sync.declarations import SyncedTable

UTC_ZONE = literal_column("'UTC'", Text)
INSTANT_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""", Text)


def format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone(UTC_ZONE, column), INSTANT_FORMAT)
    if isinstance(column.type, Numeric):
        return cast(column, Text)
    return column


def build_record_columns(table: SyncedTable) -> list[ColumnElement[Any]]:
    """Return the columns of `table.schema`, formatted and labeled with their API names."""
    return [
        format_column(table.sql_table.c[column]).label(field_name)
        for column, field_name in table.field_names_by_column.items()
    ]
