from alembic import context

from rostrum.core.database import create_database_engine
from rostrum.core.settings import DatabaseSettings
from rostrum.models.base import Model

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    context.run_migrations()
engine.dispose()
