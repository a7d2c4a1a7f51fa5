"""Runs statements in psycopg's pipeline mode, so that Python can work while PostgreSQL does.

SQLAlchemy has no pipeline, so errors are psycopg's own.
"""

from collections.abc import Mapping
from contextlib import AbstractContextManager
from typing import Any, cast

from psycopg import Connection, Cursor, Pipeline
from psycopg.rows import DictRow, dict_row
from sqlalchemy import ClauseElement
from sqlalchemy.orm import Session

from rostrum.core.database import compile_statement

PendingRows = Cursor[DictRow]


def get_driver_connection(session: Session) -> Connection[Any]:
    return cast(Connection[Any], session.connection().connection.driver_connection)


def open_pipeline(session: Session) -> AbstractContextManager[Pipeline]:
    """Inside the block, all statements must use `send_statement`. Its end waits for them."""
    return get_driver_connection(session).pipeline()


def send_statement(
    session: Session, statement: ClauseElement, parameters: Mapping[str, Any]
) -> PendingRows:
    """In a pipeline this returns at once, and reading the result waits for PostgreSQL."""
    cursor = get_driver_connection(session).cursor(row_factory=dict_row)
    return cursor.execute(compile_statement(statement), parameters)
