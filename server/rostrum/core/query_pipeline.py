"""Runs queries in psycopg's pipeline mode, so that Python can work while PostgreSQL does."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import cache
from typing import Any, cast

from psycopg import Connection, Cursor
from psycopg.rows import DictRow, dict_row
from sqlalchemy import Dialect
from sqlalchemy.orm import Session

from rostrum.core.database import Query

RowsHandler = Callable[[list[DictRow]], None]
SendQuery = Callable[[Query, dict[str, Any], RowsHandler], None]


@cache
def compile_query(query: Query, dialect: Dialect) -> str:
    return str(query.compile(dialect=dialect))


@contextmanager
def open_pipeline(session: Session) -> Iterator[SendQuery]:
    """Yield a function that sends a query without waiting. Its handler runs when the block ends.

    The block must not use `session`. Errors are psycopg's own, because SQLAlchemy has no pipeline.
    """
    connection = session.connection()
    driver_connection = cast(Connection[Any], connection.connection.driver_connection)
    pending_queries: list[tuple[Cursor[DictRow], RowsHandler]] = []

    def send_query(query: Query, parameters: dict[str, Any], handler: RowsHandler) -> None:
        cursor = driver_connection.cursor(row_factory=dict_row)
        cursor.execute(compile_query(query, connection.dialect), parameters)
        pending_queries.append((cursor, handler))

    with driver_connection.pipeline():
        yield send_query
    for cursor, handle_rows in pending_queries:
        handle_rows(cursor.fetchall())
