from sqlalchemy import Text, cast, exists, func, select

from rostrum.models.base import Model

TERMINATION_TIMEOUT_MS = 5000


def terminate_backend(session, process_id):
    session.execute(select(func.pg_terminate_backend(process_id, TERMINATION_TIMEOUT_MS)))


def find_tables_containing(session, value):
    """Return the names of the tables that hold `value` anywhere in a row."""
    return sorted(
        name
        for name, table in Model.metadata.tables.items()
        if session.scalar(select(exists().where(cast(table.table_valued(), Text).contains(value))))
    )
