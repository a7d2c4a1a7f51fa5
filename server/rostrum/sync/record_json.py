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
    String,
    Text,
    Uuid,
    cast,
    func,
    literal_column,
)

from rostrum.sync.declarations import SyncedTable

INSTANT_LENGTH = len("2027-05-08 09:30:00.000")


def quote_constant(text: str) -> ColumnElement[str]:
    return literal_column(f"'{text}'", Text)


def format_instant_column(column: Column[Any]) -> ColumnElement[str]:
    """Format with a cast, which takes half the time of `to_char`.

    Columns hold whole milliseconds. The cast omits trailing zeros, so a microsecond is added and
    then truncated.
    """
    utc_time = func.timezone(literal_column("interval '0'"), column)
    text = cast(utc_time + literal_column("interval '1 microsecond'"), String(INSTANT_LENGTH))
    iso_text = func.replace(text, quote_constant(" "), quote_constant("T"), type_=Text)
    return iso_text.concat(quote_constant("Z"))


def format_column(column: Column[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return format_instant_column(column)
    if isinstance(column.type, Numeric):
        return cast(column, Text)
    return column


def format_json_value(column: Column[Any]) -> tuple[ColumnElement[Any], str]:
    """Return the value of `column` as JSON, and the quote that must enclose it, if any."""
    value = format_column(column)
    if not column.nullable and isinstance(column.type, Integer):
        return value, ""
    if not column.nullable and isinstance(column.type, Uuid | DateTime):
        return value, '"'
    return func.coalesce(func.to_json(value), quote_constant("null")), ""


def build_json_object(columns_by_key: Mapping[str, Column[Any]]) -> ColumnElement[str]:
    parts: list[ColumnElement[Any]] = []
    previous_quote = ""
    for key, column in columns_by_key.items():
        value, quote = format_json_value(column)
        separator = "," if parts else "{"
        parts += [quote_constant(f'{previous_quote}{separator}"{key}":{quote}'), value]
        previous_quote = quote
    return func.concat(*parts, quote_constant(previous_quote + "}"))


def build_record_json(table: SyncedTable) -> ColumnElement[str]:
    columns = table.sql_table.c
    return build_json_object(
        {field_name: columns[name] for name, field_name in table.field_names_by_column.items()}
    )
