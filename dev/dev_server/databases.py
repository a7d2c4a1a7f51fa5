"""Creates, migrates and drops the databases used in development and tests."""

import os
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text

from rostrum.core.database import create_database_engine

PROJECT_DIRECTORY = Path(__file__).resolve().parents[2]
DEFAULT_DATABASE_URL = "postgresql:///rostrum_dev"
# Without a superuser, `DROP DATABASE ... WITH (FORCE)` fails while autovacuum is connected.
DISCONNECT_STATEMENT = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = :name AND usename = current_user"
)


def get_database_url(name_suffix: str = "") -> str:
    """Return DATABASE_URL with `name_suffix` appended to its database name."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


def build_alembic_config(database_url: str) -> Config:
    toml_file = PROJECT_DIRECTORY / "server" / "pyproject.toml"
    return Config(toml_file=toml_file, attributes={"database_url": database_url})


def prepare_database(database_url: str, *, reset: bool = False) -> None:
    """Create the database if it is missing, and migrate it. `reset` drops it first."""
    url = make_url(database_url)
    maintenance_url = url.set(database="postgres").render_as_string(hide_password=False)
    engine = create_database_engine(maintenance_url)
    quoted_name = engine.dialect.identifier_preparer.quote(str(url.database))
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        if reset:
            connection.execute(DISCONNECT_STATEMENT, {"name": url.database})
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name}")
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": url.database}):
            options = "ENCODING 'UTF8' TEMPLATE template0"
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name} {options}")
    engine.dispose()
    command.upgrade(build_alembic_config(database_url), "head")
