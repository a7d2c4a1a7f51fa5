from sqlalchemy import Text, cast, exists, select

from rostrum.models.base import Model


def find_tables_containing(session, value):
    """Return the names of the tables that hold `value` anywhere in a row."""
    return sorted(
        name
        for name, table in Model.metadata.tables.items()
        if session.scalar(select(exists().where(cast(table.table_valued(), Text).contains(value))))
    )
