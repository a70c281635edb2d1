"""Read by gunicorn when it starts in this directory. WEB_CONCURRENCY sets the process count.

Nothing from `candeia` is imported at the top, and the app is not preloaded, because gevent must
patch the standard library first.
"""

import os
import sys

from pythonjsonlogger.json import JsonFormatter

wsgi_app = "candeia.production:app"
bind = os.environ.get("BIND_ADDRESS", "127.0.0.1:8000")
worker_class = "gevent"
# Each open socket takes one, and HTTP requests wait when none is free.
worker_connections = 5000
# Longer than the proxy's idle timeout, so that the proxy closes first.
keepalive = 75
# Also limits start-up, which the default of 30 seconds can interrupt on a busy machine.
timeout = 120
graceful_timeout = 60
control_socket_disable = True
# TRUSTED_PROXY_COUNT alone decides which forwarded headers count.
forwarded_allow_ips = ""


def on_starting(server):
    for handler in server.log.error_log.handlers:
        handler.setFormatter(JsonFormatter(["levelname", "name", "message"], timestamp=True))


def post_worker_init(worker):
    import gevent

    from candeia.index_refresh import start_index_refresh
    from candeia.realtime.connections import close_all_transports

    def close_sockets_on_shutdown():
        # Repeats, because a phone can reconnect in the second before the listener closes.
        while True:
            gevent.sleep(0.5)
            if not worker.alive:
                close_all_transports()

    gevent.spawn(close_sockets_on_shutdown)
    # While a thread builds the index, each I/O call of a request waits this long for the GIL.
    sys.setswitchinterval(0.0005)
    # Runs before the process accepts connections.
    start_index_refresh(worker.wsgi)
