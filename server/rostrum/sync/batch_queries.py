"""The statements of `RecordBatch`, cached because building one takes longer than running it."""

from functools import cache

from sqlalchemy import Executable, bindparam, false, select, update

from rostrum.core.database import match_any_id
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


@cache
def build_rows_query(table: SyncedTable, column: str) -> Executable:
    return select(table.sql_table).where(match_any_id(table.sql_table.c[column]))


@cache
def build_filter_query(table: SyncedTable, *columns: str) -> Executable:
    return select(table.sql_table).filter_by(**{column: bindparam(column) for column in columns})


@cache
def build_rows_and_tombstones_query(table: SyncedTable) -> Executable:
    """Each result holds either a row of `table` or a tombstone, and NULL for the other."""
    rows = select(table.sql_table).where(match_any_id(table.sql_table.c.id))
    tombstones = select(
        TOMBSTONES.c.scope_id.label("tombstone_scope_id"),
        TOMBSTONES.c.record_id.label("tombstone_record_id"),
    ).where(TOMBSTONES.c.table_name == table.name, match_any_id(TOMBSTONES.c.record_id))
    return select(rows.subquery().join(tombstones.subquery(), false(), full=True))
