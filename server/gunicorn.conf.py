"""Gunicorn's settings. The application must not be imported before gevent patches a worker."""

import os
from typing import Any

import gevent
from gunicorn.glogging import Logger
from pythonjsonlogger.json import JsonFormatter

SHUTDOWN_POLL_SECONDS = 0.25


class JsonLogger(Logger):  # type: ignore[misc]
    def setup(self, cfg: Any) -> None:
        super().setup(cfg)
        for handler in self.error_log.handlers:
            handler.setFormatter(JsonFormatter(["levelname", "name", "message"], timestamp=True))


logger_class = JsonLogger
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_connections = 4000
# Longer than the idle timeout of clients and of the proxy, so that they close connections first.
keepalive = 6
# Instances on one host would otherwise share the default path.
control_socket_disable = True


def post_worker_init(worker: Any) -> None:
    gevent.spawn(close_sockets_on_shutdown, worker)


def close_sockets_on_shutdown(worker: Any) -> None:
    """A stopping worker waits for its requests to finish, and a socket never does by itself."""
    from parchi.sync.registry import get_registry

    while worker.alive:
        gevent.sleep(SHUTDOWN_POLL_SECONDS)
    with worker.wsgi.app_context():
        get_registry().shut_down()
