import gzip
import json
import logging
import sys

import pytest
from flask import Flask, request
from sqlalchemy import text

from candeia.database import commit_transaction, db, run_after_commit
from candeia.logs import RedactingFormatter
from candeia.proxy import init_proxy
from tests.support.entities import create_record

PRIVATE_TEXT = "Bento cried today"


def format_log(message, arguments=(), exc_info=None, **extra):
    record = logging.LogRecord("test", logging.ERROR, "", 0, message, arguments, exc_info)
    record.__dict__.update(extra)
    return RedactingFormatter().format(record)


@pytest.mark.parametrize(
    ("trusted_proxy_count", "expected"), [(0, "127.0.0.1"), (1, "192.0.2.2"), (2, "192.0.2.1")]
)
def test_forwarded_address_is_trusted_only_as_configured(trusted_proxy_count, expected):
    app = Flask(__name__)
    app.get("/")(lambda: request.remote_addr)
    init_proxy(app, trusted_proxy_count)

    response = app.test_client().get("/", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

    assert response.text == expected


def test_log_holds_the_type_of_an_exception_but_not_its_message():
    try:
        raise ValueError(PRIVATE_TEXT)
    except ValueError:
        line = format_log("failed", exc_info=sys.exc_info())

    assert json.loads(line)["exc_info"].endswith("ValueError")
    assert PRIVATE_TEXT not in line


def test_log_holds_no_query_string():
    line = format_log("Error handling request %s", ("/villas?lat=-23.31&lng=-51.16",))

    assert json.loads(line)["message"] == "Error handling request /villas"


def test_log_of_a_failed_task_holds_neither_its_arguments_nor_its_error():
    context = {"exc": PRIVATE_TEXT, "args": PRIVATE_TEXT}

    assert PRIVATE_TEXT not in format_log("Task raised: %(exc)s", (context,), data=context)


def test_failed_callback_does_not_stop_the_next(app):
    calls = []

    with app.app_context():
        run_after_commit(lambda: 1 / 0)
        run_after_commit(lambda: calls.append("second"))
        commit_transaction()

    assert calls == ["second"]


def test_statements_have_a_timeout(app):
    with app.app_context():
        assert db.session.scalar(text("SHOW statement_timeout")) == "20s"


def test_sync_page_is_compressed(member):
    create_record(member, body="Beans. " * 700)

    response = member.get("/sync", headers={"Accept-Encoding": "gzip"})

    assert len(json.loads(gzip.decompress(response.data))["records"]) == 1


@pytest.mark.parametrize(
    ("url", "megabytes", "expected_status"),
    [("/auth/signin", 2, 413), ("/sync", 2, 422), ("/sync", 9, 413)],
)
def test_request_size_is_limited(member, url, megabytes, expected_status):
    response = member.post(url, {"padding": "x" * megabytes * 1024 * 1024})

    assert response.status_code == expected_status
