"""Engine construction and query helpers."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Engine, Uuid, any_, create_engine, literal, make_url
from sqlalchemy.dialects.postgresql import ARRAY


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=10,
        max_overflow=0,
        pool_pre_ping=True,
        # Statement parameters hold user data and must stay out of error logs.
        hide_parameters=True,
    )


def match_any_id(column: ColumnElement[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, with one array parameter instead of one parameter per id."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))
