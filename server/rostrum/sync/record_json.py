"""SQL expressions that let PostgreSQL serialize records in the API's format.

`row_to_json` is slower, because it inspects and escapes every value of every row.
"""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import (
    Column,
    ColumnElement,
    DateTime,
    Integer,
    Numeric,
    Text,
    Uuid,
    cast,
    func,
    literal_column,
)

from rostrum.sync.declarations import SyncedTable


def quote_constant(text: str) -> ColumnElement[str]:
    return literal_column(f"'{text}'", Text)


QUOTE = quote_constant('"')
UTC_ZONE = quote_constant("UTC")
INSTANT_FORMAT = quote_constant('YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')


def format_column(column: Column[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone(UTC_ZONE, column), INSTANT_FORMAT)
    if isinstance(column.type, Numeric):
        return cast(column, Text)
    return column


def list_value_parts(column: Column[Any]) -> list[ColumnElement[Any]]:
    """Return the expressions whose concatenation is the JSON value of `column`."""
    value = format_column(column)
    if not column.nullable and isinstance(column.type, Integer):
        return [value]
    if not column.nullable and isinstance(column.type, Uuid | DateTime):
        return [QUOTE, value, QUOTE]
    return [func.coalesce(func.to_json(value), quote_constant("null"))]


def build_json_object(columns_by_key: Mapping[str, Column[Any]]) -> ColumnElement[str]:
    parts: list[ColumnElement[Any]] = []
    for key, column in columns_by_key.items():
        separator = "," if parts else "{"
        parts += [quote_constant(f'{separator}"{key}":'), *list_value_parts(column)]
    return func.concat(*parts, quote_constant("}"))


def build_record_json(table: SyncedTable) -> ColumnElement[str]:
    columns = table.sql_table.c
    return build_json_object(
        {field_name: columns[name] for name, field_name in table.field_names_by_column.items()}
    )
