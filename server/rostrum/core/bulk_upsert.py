from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import JSON, Table, Text, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session


@cache
def build_upsert_statement(table: Table) -> Insert:
    source = (
        func.json_to_recordset(cast(bindparam("rows_json", type_=Text), JSON))
        .table_valued(*(column(item.name, item.type) for item in table.columns))
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(table.columns.keys(), select(source))
    # A concurrent insert of the same id into another scope must not be overwritten.
    same_scope = table.c.scope_id == statement.excluded.scope_id if "scope_id" in table.c else None
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={item.name: statement.excluded[item.name] for item in table.c if not item.primary_key},
        where=same_scope,
    )


def upsert_rows(session: Session, table: Table, rows: Sequence[Mapping[str, Any]]) -> None:
    """Write `rows` with one statement and one JSON parameter; a missing key becomes NULL."""
    if rows:
        session.execute(build_upsert_statement(table), {"rows_json": to_json(rows).decode()})
