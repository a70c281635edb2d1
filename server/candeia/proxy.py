"""TLS ends at a reverse proxy."""

from flask import Flask, Response
from werkzeug.middleware.proxy_fix import ProxyFix

HSTS_MAX_AGE_SECONDS = 365 * 24 * 60 * 60


def init_proxy(app: Flask, trusted_proxy_count: int) -> None:
    """Trust the last `trusted_proxy_count` values of X-Forwarded-For and X-Forwarded-Proto."""
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=trusted_proxy_count, x_proto=trusted_proxy_count
    )
    app.after_request(_add_security_headers)


def _add_security_headers(response: Response) -> Response:
    response.headers["Strict-Transport-Security"] = f"max-age={HSTS_MAX_AGE_SECONDS}"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
