from collections.abc import Mapping
from dataclasses import dataclass
from typing import Protocol

from flask import current_app
from flask_mail import Message

REDIS_TIMEOUTS = {"socket_connect_timeout": 1, "socket_timeout": 2}
"""In seconds. A request continues without Redis, so it must not wait long for it."""


class Mailer(Protocol):
    def send(self, message: Message) -> None: ...


@dataclass(frozen=True)
class Services:
    """The external systems that an entry point passes to `create_app`."""

    mailer: Mailer
    celery_config: Mapping[str, object]
    rate_limit_storage_url: str
    socket_message_queue_url: str | None


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
