"""Builds a web process's library index and subject classifier outside any request."""

import gevent
from flask import Flask

from candeia.assistant.classifier import load_classifier
from candeia.library.index_cache import get_index_cache

REFRESH_INTERVAL_SECONDS = 5


def start_index_refresh(app: Flask) -> None:
    """Return once the first index is built. Requests use each index until the next is ready."""

    def repeat_refresh() -> None:
        while True:
            gevent.sleep(REFRESH_INTERVAL_SECONDS)
            refresh_index(app)

    refresh_index(app)
    gevent.spawn(repeat_refresh)


def refresh_index(app: Flask) -> None:
    """A failure is logged, not raised: the process must start while the database is down."""
    with app.app_context():
        cache = get_index_cache()
        cache.is_refreshed_in_background = True
        try:
            cache.refresh_index(prepare_index=load_classifier)
        except Exception:
            app.logger.exception("library index refresh failed")
