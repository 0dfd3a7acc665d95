"""The API's entry point: `gunicorn parchi.wsgi:app`."""

import gevent
from psycopg2.extensions import set_wait_callback

from parchi.app import create_app
from parchi.database import wait_for_response
from parchi.logs import configure_logging
from parchi.sync.listener import run_listener

configure_logging()
# Without a wait callback, each query would block every greenlet of the worker.
set_wait_callback(wait_for_response)

app = create_app()
gevent.spawn(run_listener, app)
