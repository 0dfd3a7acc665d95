"""The API's entry point: `gunicorn parchi.wsgi:app`."""

import gc

import gevent
from gunicorn.errors import AppImportError
from psycopg2.extensions import set_wait_callback

from parchi.app import create_server
from parchi.database import wait_for_response
from parchi.logs import configure_logging
from parchi.sync.listener import run_listener

configure_logging()
# Without a wait callback, each query would block every greenlet of the worker.
set_wait_callback(wait_for_response)

try:
    app = create_server()
except SystemExit as error:
    # Gunicorn restarts a worker that merely exits, but stops after this error.
    raise AppImportError(str(error)) from None

gevent.spawn(run_listener, app)
# Start-up objects live as long as the process. Skipping them shortens each collection pause.
gc.freeze()
