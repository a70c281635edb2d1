from datetime import timedelta
from pathlib import Path

from flask import request
from flask_compress import Compress
from flask_jwt_extended import JWTManager
from flask_mail import Mail
from flask_migrate import Migrate
from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI
from sqlalchemy import make_url

from candeia.blueprints import register_blueprints
from candeia.caching import forbid_caching
from candeia.config import Settings
from candeia.database import db
from candeia.errors import (
    ErrorResponse,
    build_error_response,
    convert_validation_error,
    register_error_handlers,
)
from candeia.jobs import create_celery
from candeia.library.index_cache import IndexCache
from candeia.rate_limits import limiter
from candeia.realtime.connections import init_sockets
from candeia.routing import ApiRequest
from candeia.services import REDIS_TIMEOUTS, Services

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
# The sync and media blueprints set limits of their own.
MAX_REQUEST_BYTES = 1024 * 1024
DATABASE_WAIT_SECONDS = 10


def create_api() -> OpenAPI:
    """Build the routes alone, which is all that the OpenAPI document needs."""
    app = OpenAPI(
        "candeia",
        info=Info(title="Candeia API", version="1.0.0"),
        security_schemes={"bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
        validation_error_model=ErrorResponse,
        validation_error_callback=lambda error: build_error_response(
            convert_validation_error(error)
        ),
        doc_ui=False,
    )
    app.request_class = ApiRequest
    # An empty path parameter answers 404, not a redirect to another route.
    app.url_map.merge_slashes = False
    register_blueprints(app)
    return app


def _build_engine_options(settings: Settings) -> dict[str, object]:
    statement_timeout = f"{settings.database_statement_timeout_seconds}s"
    return {
        "pool_size": settings.database_pool_size,
        "max_overflow": settings.database_pool_size,
        "pool_timeout": DATABASE_WAIT_SECONDS,
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": DATABASE_WAIT_SECONDS,
            "options": f"-c timezone=UTC -c statement_timeout={statement_timeout}",
        },
    }


def create_app(settings: Settings, services: Services) -> OpenAPI:
    app = create_api()
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        SQLALCHEMY_DATABASE_URI=make_url(settings.database_url).set(
            drivername="postgresql+psycopg"
        ),
        SQLALCHEMY_ENGINE_OPTIONS=_build_engine_options(settings),
        COMPRESS_ALGORITHM="gzip",
        COMPRESS_LEVEL=3,
        COMPRESS_MIMETYPES=["application/json"],
        # Above the size of a token pair, whose compressed length could reveal its content.
        COMPRESS_MIN_SIZE=4096,
        JWT_ACCESS_TOKEN_EXPIRES=timedelta(minutes=15),
        JWT_REFRESH_TOKEN_EXPIRES=timedelta(days=180),
        RATELIMIT_STORAGE_URI=services.rate_limit_storage_url,
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUTS,
        # A socket event has no endpoint, and Flask-Limiter exempts a request without one.
        RATELIMIT_REQUEST_IDENTIFIER=lambda: request.endpoint or "socket",
    )
    app.extensions["settings"] = settings
    app.extensions["services"] = services
    app.extensions["index_cache"] = IndexCache()
    app.extensions["celery"] = create_celery(app, services.celery_config)
    db.init_app(app)
    limiter.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Compress(app)
    JWTManager(app)
    Mail(app)
    register_error_handlers(app)
    app.after_request(forbid_caching)
    init_sockets(app, services.socket_message_queue_url)
    return app
