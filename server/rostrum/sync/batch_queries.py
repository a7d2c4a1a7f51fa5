"""The statements of `RecordBatch`, cached because building one takes longer than running it."""

from functools import cache

from sqlalchemy import bindparam, select, update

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
TOMBSTONES_QUERY = select(TOMBSTONES).where(match_any_id(TOMBSTONES.c.record_id))


@cache
def build_rows_query(table: SyncedTable, column: str) -> Query:
    return select(table.sql_table).where(match_any_id(table.sql_table.c[column]))


@cache
def build_filter_query(table: SyncedTable, *columns: str) -> Query:
    return select(table.sql_table).filter_by(**{column: bindparam(column) for column in columns})
