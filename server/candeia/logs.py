"""One JSON object a line on stderr, without tokens, coordinates or members' text.

Those travel in query strings, task arguments and exception messages, so none of these is logged.
"""

import logging
import re
import time
import traceback
from typing import Any
from uuid import uuid4

from celery.signals import setup_logging
from flask import Flask, Response, g, has_request_context, request
from pythonjsonlogger.json import JsonFormatter

_QUERY_STRING = re.compile(r"\?\S+")
_request_logger = logging.getLogger("candeia.requests")


class RedactingFormatter(JsonFormatter):
    def __init__(self) -> None:
        super().__init__(["levelname", "name", "message"], timestamp=True)

    def format(self, record: logging.LogRecord) -> str:
        # Celery passes a task's exception as `exc`, and its arguments as `data`.
        if isinstance(record.args, dict) and "exc" in record.args:
            record.args = {**record.args, "exc": "(message omitted)"}
        record.__dict__.pop("data", None)
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        error_type, error, error_traceback = exc_info
        frames = "".join(traceback.format_tb(error_traceback))
        cause = getattr(error, "__cause__", None)
        return f"{frames}{error_type.__name__}" + (f" from {type(cause).__name__}" if cause else "")

    def process_log_record(self, log_data: dict[str, Any]) -> dict[str, Any]:
        log_data["message"] = _QUERY_STRING.sub("", log_data["message"])
        if has_request_context():
            log_data["request_id"] = _get_request_id()
        return log_data


# Celery keeps its own handlers and levels away only when this signal has a receiver.
@setup_logging.connect
def configure_logging(**_: object) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.captureWarnings(True)
    # These have handlers of their own, or add one when they find no level.
    for name in ("gunicorn.error", "socketio.server", "engineio.server"):
        logger = logging.getLogger(name)
        logger.handlers.clear()
        logger.propagate = True
        logger.setLevel(logging.WARNING)


def init_request_logs(app: Flask) -> None:
    # First, because a hook that refuses the request skips the hooks after it.
    app.before_request_funcs.setdefault(None, []).insert(0, _record_start_time)
    app.after_request(_log_request)


def _get_request_id() -> str:
    return str(g.setdefault("request_id", uuid4().hex))


def _record_start_time() -> None:
    g.start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    response.headers["X-Request-Id"] = _get_request_id()
    details = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.start_time) * 1000, 1),
        "user_id": g.get("current_user_id"),
    }
    _request_logger.info("request", extra=details)
    return response
