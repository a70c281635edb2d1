"""Creates, migrates and seeds the database: `python -m dev.server.prepare [--reset]`."""

import os
import sys

import psycopg
from flask_migrate import upgrade

from candeia.schemas import Language
from dev.server.app import create_development_app
from dev.server.database import ensure_database
from dev.server.seed.run import seed_database


def prepare_database() -> None:
    try:
        ensure_database(os.environ["DATABASE_URL"], reset="--reset" in sys.argv)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not reachable; start it or set DATABASE_URL ({cause})")
    # The seed calls service functions, whose rate limits need a request.
    with create_development_app().test_request_context():
        upgrade()
        seed_database(Language(os.environ.get("SEED_LOCALE", "en")))


if __name__ == "__main__":
    prepare_database()
