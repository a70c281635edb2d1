from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from candeia.database import db


def test_migrations_produce_the_schema_that_the_models_declare(app):
    with app.app_context(), db.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), db.metadata)

    assert differences == []
