from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from rostrum.models.files import StoredFile
from rostrum.models.sync import Scope, Tombstone
from rostrum.sync.tables import SYNCED_TABLES


def delete_scope(session: Session, *, scope_id: str) -> None:
    """Delete a scope with its records, and discard its files.

    No tombstones are needed, because a client drops every scope that a pull no longer lists.
    """
    session.execute(select(Scope.id).where(Scope.id == scope_id).with_for_update())
    session.execute(update(StoredFile).where(StoredFile.scope_id == scope_id).values(scope_id=None))
    for table in reversed(SYNCED_TABLES):
        session.execute(delete(table.sql_table).where(table.sql_table.c.scope_id == scope_id))
    session.execute(delete(Tombstone).where(Tombstone.scope_id == scope_id))
    session.execute(delete(Scope).where(Scope.id == scope_id))
