"""Gunicorn's settings. The application must not be imported before gevent patches a worker."""

import logging
import os
from typing import Any

import gevent
from pythonjsonlogger.json import JsonFormatter

SHUTDOWN_POLL_SECONDS = 0.25

worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_connections = 4000
# Longer than the idle timeout of clients and of the proxy, so that they close connections first.
keepalive = 6
# Instances on one host would otherwise share the default path.
control_socket_disable = True


def on_starting(_arbiter: Any) -> None:
    for handler in logging.getLogger("gunicorn.error").handlers:
        handler.setFormatter(JsonFormatter(["levelname", "name", "message"], timestamp=True))


def post_worker_init(worker: Any) -> None:
    gevent.spawn(close_sockets_on_shutdown, worker)


def close_sockets_on_shutdown(worker: Any) -> None:
    """A stopping worker waits for its requests to finish, and a socket never does by itself."""
    from parchi.sync.registry import get_registry

    while worker.alive:
        gevent.sleep(SHUTDOWN_POLL_SECONDS)
    with worker.wsgi.app_context():
        get_registry().shut_down()
