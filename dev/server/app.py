"""The development entry point: eager tasks, in-memory rate limits and printed mail."""

import os
from pathlib import Path

from flask import Flask
from flask_cors import CORS
from pydantic import SecretStr

from candeia.app import create_app
from candeia.config import Settings
from candeia.services import Services
from dev.server.mailer import RecordingMailer


def build_development_settings(
    database_url: str, media_directory: Path, public_url: str
) -> Settings:
    return Settings(
        database_url=database_url,
        media_directory=media_directory,
        public_url=public_url,
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        mail_sender="Candeia <no-reply@example.com>",
        support_email="support@example.com",
        terms_url="https://example.com/terms",
        privacy_url="https://example.com/privacy",
        auth_address_rate_limit="10000/minute",
    )


def build_development_services() -> Services:
    return Services(
        mailer=RecordingMailer(),
        celery_config={"task_always_eager": True, "task_eager_propagates": True},
        rate_limit_storage_url="memory://",
        socket_message_queue_url=None,
    )


def create_development_app() -> Flask:
    settings = build_development_settings(
        os.environ["DATABASE_URL"], Path(os.environ["MEDIA_DIRECTORY"]), os.environ["PUBLIC_URL"]
    )
    app = create_app(settings, build_development_services())
    # The browser preview is served from another port.
    CORS(app, max_age=3600)
    return app
