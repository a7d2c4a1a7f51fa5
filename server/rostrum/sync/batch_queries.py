"""The statements of `RecordBatch`, cached because building one takes longer than running it."""

from functools import cache

from sqlalchemy import ARRAY, any_, bindparam, select, update

from rostrum.core.database import Query, match_any_id
from rostrum.models.base import Model
from rostrum.models.sync import Scope
from rostrum.sync.declarations import SyncedTable
from rostrum.sync.scopes import SCOPE_VERSIONS_QUERY

SCOPES = Model.metadata.tables["scopes"]
TOMBSTONES = Model.metadata.tables["tombstones"]

LOCK_SCOPES_QUERY = SCOPE_VERSIONS_QUERY.order_by(Scope.id).with_for_update()
SET_VERSION_STATEMENT = (
    update(SCOPES)
    .where(SCOPES.c.id == bindparam("scope_id"))
    .values(version=bindparam("new_version"))
)
TOMBSTONES_QUERY = select(TOMBSTONES.c.record_id, TOMBSTONES.c.scope_id).where(
    match_any_id(TOMBSTONES.c.record_id), TOMBSTONES.c.table_name == bindparam("table_name")
)


@cache
def build_rows_query(table: SyncedTable) -> Query:
    return select(table.sql_table).where(match_any_id(table.sql_table.c.id))


@cache
def build_filter_query(table: SyncedTable, column_names: tuple[str, ...]) -> Query:
    """Each column has a parameter of its name, which takes a list of values.

    `IS TRUE` disables the indexes of all columns but the first, because PostgreSQL can choose a
    less selective one while a table has no statistics.
    """
    columns = (table.sql_table.c[name] for name in column_names)
    index_condition, *other_conditions = (
        column == any_(bindparam(column.name, type_=ARRAY(column.type))) for column in columns
    )
    filters = (condition.is_(True) for condition in other_conditions)
    return select(table.sql_table).where(index_condition, *filters)
