"""Writes many rows with one statement. A column that a row lacks becomes NULL."""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any

from psycopg.sql import SQL, Identifier
from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    BigInteger,
    Boolean,
    Date,
    Integer,
    Numeric,
    Table,
    Text,
    Update,
    Uuid,
    bindparam,
    cast,
    column,
    func,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TIMESTAMP
from sqlalchemy.orm import Session

POSTGRESQL_TYPE_NAMES = {
    ARRAY: "text[]",
    BigInteger: "bigint",
    Boolean: "boolean",
    Date: "date",
    Integer: "integer",
    JSONB: "jsonb",
    Numeric: "numeric",
    Text: "text",
    TIMESTAMP: "timestamptz",
    Uuid: "uuid",
}


@cache
def build_copy_statement(table: Table) -> str:
    column_names = SQL(", ").join(map(Identifier, table.columns.keys()))
    statement = SQL("COPY {} ({}) FROM STDIN (FORMAT BINARY)")
    return statement.format(Identifier(table.name), column_names).as_string()


def insert_rows(session: Session, table: Table, rows: Sequence[Mapping[str, Any]]) -> None:
    """Insert with a binary COPY, which takes two thirds of the time of an INSERT.

    SQLAlchemy has no COPY, so errors are psycopg's own.
    """
    if not rows:
        return
    column_names = table.columns.keys()
    with session.connection().connection.cursor().copy(build_copy_statement(table)) as copy:
        copy.set_types([POSTGRESQL_TYPE_NAMES[type(item.type)] for item in table.columns])
        for row in rows:
            copy.write_row(tuple(map(row.get, column_names)))


@cache
def build_update_statement(table: Table) -> Update:
    source = (
        func.json_to_recordset(cast(bindparam("rows_json", type_=Text), JSON))
        .table_valued(*(column(item.name, item.type) for item in table.columns))
        .render_derived(with_types=True)
    )
    values = {item.name: source.c[item.name] for item in table.columns if not item.primary_key}
    return update(table).where(table.c.id == source.c.id).values(values)


def update_rows(session: Session, table: Table, rows: Sequence[Mapping[str, Any]]) -> None:
    if rows:
        session.execute(build_update_statement(table), {"rows_json": to_json(rows).decode()})
