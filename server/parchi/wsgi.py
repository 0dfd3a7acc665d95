"""The API's entry point: `gunicorn parchi.wsgi:app`."""

from psycogreen.gevent import patch_psycopg

from parchi.app import create_app

# Without a wait callback, each query would block every greenlet of the worker.
patch_psycopg()

app = create_app()
