import socket
from contextlib import closing

import pytest
from sqlalchemy import make_url

from parchi.extensions import db
from tests.support.network import LOOPBACK_HOST, TcpProxy
from tests.support.processes import start_api


def connect_to_postgres(host, port):
    if not host.startswith("/"):
        return socket.create_connection((host, port))
    connection = socket.socket(socket.AF_UNIX)
    connection.connect(f"{host}/.s.PGSQL.{port}")
    return connection


@pytest.fixture(scope="module")
def postgres_proxy(app):
    with app.app_context():
        info = db.session.connection().connection.driver_connection.info
        address = (info.host, info.port)
    with closing(TcpProxy(lambda: connect_to_postgres(*address))) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def redis_proxy(settings):
    url = make_url(settings.redis_url)
    with closing(TcpProxy(lambda: socket.create_connection((url.host, url.port or 6379)))) as proxy:
        yield proxy


def replace_address(url, proxy):
    proxied_url = make_url(url).set(host=LOOPBACK_HOST, port=proxy.port, query={})
    return proxied_url.render_as_string(hide_password=False)


@pytest.fixture(scope="module")
def proxied_api(settings, postgres_proxy, redis_proxy):
    """An API instance that reaches PostgreSQL and Redis through proxies."""
    with start_api(
        settings,
        database_url=replace_address(settings.database_url, postgres_proxy),
        redis_url=replace_address(settings.redis_url, redis_proxy),
    ) as api:
        yield api
