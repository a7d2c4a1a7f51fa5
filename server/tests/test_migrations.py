from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from rostrum.models.base import Model


def test_migrations_produce_the_schema_of_the_models(session):
    context = MigrationContext.configure(session.connection())

    assert compare_metadata(context, Model.metadata) == []
