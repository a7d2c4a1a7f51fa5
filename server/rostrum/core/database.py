"""Engine construction and query helpers."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    Engine,
    Uuid,
    any_,
    cast,
    create_engine,
    func,
    literal,
    make_url,
    select,
)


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
    """Like `column.in_(ids)`, with one JSON parameter: the driver is slow to encode a list."""
    ids_json = cast(literal(to_json(list(ids)).decode()), JSON)
    id_values = select(cast(func.json_array_elements_text(ids_json), Uuid))
    return column == any_(func.array(id_values.scalar_subquery()))
