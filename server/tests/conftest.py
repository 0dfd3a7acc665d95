"""The suite shares one migrated database. Each test works in an outlet of its own."""

from contextlib import ExitStack, closing
from functools import partial

import flask_migrate
import pytest

from parchi import create_app
from parchi.config import Settings
from parchi.extensions import db
from tests.support.accounts import UserClient
from tests.support.billing import create_bill
from tests.support.client import build_line
from tests.support.database import REDIS_URL, create_redis_key_prefix, create_temporary_database
from tests.support.factories import OutletFactory
from tests.support.mail import start_smtp_server
from tests.support.processes import start_api


@pytest.fixture(scope="session")
def mailbox():
    with start_smtp_server() as mailbox:
        yield mailbox


@pytest.fixture(scope="session")
def settings(mailbox):
    with create_temporary_database() as database_url, create_redis_key_prefix() as key_prefix:
        yield Settings(
            database_url=database_url,
            redis_url=REDIS_URL,
            redis_key_prefix=key_prefix,
            jwt_secret_key="test-secret-with-at-least-32-characters",
            mail_server="127.0.0.1",
            mail_port=mailbox.port,
            mail_use_tls=False,
            mail_default_sender="parchi@example.com",
        )


@pytest.fixture(scope="session")
def app(settings):
    app = create_app(settings)
    # Tasks run inside the request. Tests of the real worker start their own processes.
    app.extensions["celery"].conf.task_always_eager = True
    with app.app_context():
        flask_migrate.upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture(scope="session")
def api_process(app, settings):
    """A second API instance on the same database, under gunicorn."""
    with start_api(settings, trusted_proxy_count=1) as api_process:
        yield api_process


@pytest.fixture
def open_socket(api_process):
    with ExitStack() as stack:
        yield lambda client, **options: stack.enter_context(
            closing(api_process.open_socket(client, **options))
        )


@pytest.fixture
def create_user(app, mailbox):
    return partial(UserClient, app, mailbox)


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture
def signed_in_user(user):
    user.sign_in()
    return user


@pytest.fixture
def outlet(app):
    return OutletFactory(app)


@pytest.fixture
def other_outlet(app):
    return OutletFactory(app, name="Other Outlet")


@pytest.fixture
def owner(outlet):
    return outlet.create_client("owner")


@pytest.fixture
def waiter(outlet):
    return outlet.create_client("waiter")


@pytest.fixture
def second_waiter(outlet):
    return outlet.create_client("waiter", display_name="Second Waiter")


@pytest.fixture
def kitchen(outlet):
    return outlet.create_client("kitchen")


@pytest.fixture
def counter(outlet):
    return outlet.create_client("counter")


@pytest.fixture
def table(outlet):
    return outlet.create_table("T1")


@pytest.fixture
def second_table(outlet):
    return outlet.create_table("T2")


@pytest.fixture
def bar(outlet):
    return outlet.create_station("Bar")


@pytest.fixture
def dosa(outlet):
    return outlet.create_item("Masala Dosa", "120.00")


@pytest.fixture
def send_kot(waiter, table, dosa):
    order = waiter.open_order(table)
    return lambda **fields: waiter.send_kot(order, [build_line(dosa)], **fields)


@pytest.fixture
def bill(waiter, table, dosa):
    """An unpaid bill of 252.00."""
    return create_bill(waiter, dosa, table=table)
