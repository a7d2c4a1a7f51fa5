"""Writes many rows with one statement. A column that a row lacks is treated as None.

Each column's values are one parameter, which PostgreSQL parses faster than an object per row.
"""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    Column,
    ColumnElement,
    Delete,
    Insert,
    Table,
    Text,
    Update,
    bindparam,
    cast,
    delete,
    func,
    insert,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Session

from rostrum.core.database import Query, bind_ids, format_array_literal, match_any_id
from rostrum.core.query_pipeline import send_statement

Rows = Sequence[Mapping[str, Any]]


def requires_json_encoding(column: Column[Any]) -> bool:
    """Text is sent as a JSON array, because an array literal has other escapes."""
    return isinstance(column.type, Text | JSONB | ARRAY)


@cache
def list_written_columns(table: Table) -> list[Column[Any]]:
    return [column for column in table.columns if column is not table.autoincrement_column]


def bind_columns(table: Table, rows: Rows) -> dict[str, str]:
    parameters = {}
    for column in list_written_columns(table):
        # `column.name` is a subclass of str, which is a slower dict key.
        name = str(column.name)
        values = [row.get(name) for row in rows]
        if requires_json_encoding(column):
            parameters[f"{name}_values"] = to_json(values).decode()
        else:
            parameters[f"{name}_values"] = format_array_literal(values)
    return parameters


def expand_parameter(column: Column[Any]) -> ColumnElement[Any]:
    parameter = bindparam(f"{column.name}_values", type_=Text)
    if requires_json_encoding(column):
        return func.json_array_elements_text(cast(parameter, JSON))
    return func.unnest(cast(parameter, ARRAY(column.type)))


def convert_element(element: ColumnElement[Any], column: Column[Any]) -> ColumnElement[Any]:
    """Parse the JSON text of a list or a map. A NULL list becomes an empty array."""
    if isinstance(column.type, ARRAY):
        items = select(func.json_array_elements_text(cast(element, JSON))).correlate_except(None)
        return func.array(items.scalar_subquery())
    return cast(element, JSONB) if isinstance(column.type, JSONB) else element


def build_source_query(table: Table) -> Query:
    """Return a query that yields the rows passed to `bind_columns`."""
    columns = list_written_columns(table)
    arrays = (expand_parameter(column).label(column.name) for column in columns)
    elements = select(*arrays).subquery().c
    return select(
        *(convert_element(elements[column.name], column).label(column.name) for column in columns)
    )


@cache
def build_insert_statement(table: Table) -> Insert:
    return insert(table).from_select(list_written_columns(table), build_source_query(table))


@cache
def build_update_statement(table: Table) -> Update:
    source = build_source_query(table).subquery()
    values = {name: column for name, column in source.c.items() if name != "id"}
    return update(table).where(table.c.id == source.c.id).values(values)


@cache
def build_delete_statement(table: Table) -> Delete:
    return delete(table).where(match_any_id(table.c.id))


def insert_rows(session: Session, table: Table, rows: Rows) -> None:
    if rows:
        send_statement(session, build_insert_statement(table), bind_columns(table, rows))


def update_rows(session: Session, table: Table, rows: Rows) -> None:
    if rows:
        send_statement(session, build_update_statement(table), bind_columns(table, rows))


def delete_rows(session: Session, table: Table, ids: Sequence[UUID]) -> None:
    if ids:
        send_statement(session, build_delete_statement(table), bind_ids(ids))
