from typing import Any

from sqlalchemy import Column, Table

from rostrum.sync.tables import USERS


def list_user_columns(table: Table) -> list[Column[Any]]:
    """Return the foreign keys to `users`, through which the export and the purge find rows."""
    return [column for column in table.columns if column.references(USERS.sql_table.c.id)]
