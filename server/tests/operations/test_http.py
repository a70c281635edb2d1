import gzip
import json

import pytest
from flask import Flask, request

from candeia.proxy import init_proxy
from tests.support.entities import create_record


@pytest.mark.parametrize(
    ("trusted_proxy_count", "expected"), [(0, "127.0.0.1"), (1, "192.0.2.2"), (2, "192.0.2.1")]
)
def test_forwarded_address_is_trusted_only_as_configured(trusted_proxy_count, expected):
    app = Flask(__name__)
    app.get("/")(lambda: request.remote_addr)
    init_proxy(app, trusted_proxy_count)

    response = app.test_client().get("/", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

    assert response.text == expected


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
