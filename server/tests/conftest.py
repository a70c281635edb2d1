import os
from contextlib import contextmanager

import pytest
from flask_migrate import upgrade
from hypothesis import HealthCheck, settings
from sqlalchemy import event, make_url

from candeia.accounts.models import Role
from candeia.app import create_app
from candeia.database import db
from candeia.rate_limits import limiter
from dev.server.app import build_development_services, build_development_settings
from dev.server.database import ensure_database
from tests.support.clients import ApiClient, create_member

# Tables whose rows come from a migration.
REFERENCE_TABLES = {"groups", "sync_epoch"}

settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    max_examples=40,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def app(tmp_path_factory):
    base_url = make_url(os.environ.get("DATABASE_URL", "postgresql:///candeia_dev"))
    test_url = base_url.set(database=f"{base_url.database}_pytest")
    database_url = test_url.render_as_string(hide_password=False)
    ensure_database(database_url, reset=True)
    app = create_app(
        build_development_settings(
            database_url, tmp_path_factory.mktemp("media"), "http://localhost"
        ),
        build_development_services(),
    )
    with app.app_context():
        upgrade()
    return app


@pytest.fixture(autouse=True)
def reset_state(app, tmp_path):
    app.extensions["settings"].media_directory = tmp_path / "media"
    app.extensions["services"].mailer.messages.clear()
    with app.app_context():
        limiter.reset()
        for table in reversed(db.metadata.sorted_tables):
            if table.name not in REFERENCE_TABLES:
                db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
def member(app):
    return create_member(app)


@pytest.fixture
def other_member(app):
    return create_member(app, display_name="Marina Costa")


@pytest.fixture
def staff(app):
    return create_member(app, role=Role.STAFF, plan_status="none", display_name="Rita Almeida")


@pytest.fixture
def sent_mail(app):
    return app.extensions["services"].mailer.messages


@pytest.fixture
def media_directory(app, reset_state):
    return app.extensions["settings"].media_directory


@pytest.fixture
def record_queries(app):
    """A context manager that yields the list of SQL statements run inside it."""

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        with app.app_context():
            engine = db.engine
        event.listen(engine, "before_cursor_execute", append_statement)
        yield statements
        event.remove(engine, "before_cursor_execute", append_statement)

    return record
