from alembic import context

from candeia.database import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        # Building an index can take longer than the timeout that requests have.
        context.execute("SET LOCAL statement_timeout = 0")
        context.run_migrations()
