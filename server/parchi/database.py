"""PostgreSQL connection settings. Their timeouts turn an unreachable server into an error."""

from contextlib import suppress
from typing import Any
from uuid import UUID

from flask import Flask
from psycogreen.gevent import gevent_wait_callback
from psycopg2 import OperationalError
from psycopg2.extensions import connection as DriverConnection  # noqa: N812
from psycopg2.extensions import new_type, register_type
from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import event
from sqlalchemy.exc import DBAPIError

from parchi.extensions import db

POOL_TIMEOUT_SECONDS = 10
RESPONSE_TIMEOUT_SECONDS = 20
UUID_TYPE_OID = 2950


def build_engine_options(pool_size: int) -> dict[str, Any]:
    return {
        "pool_size": pool_size,
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        "pool_use_lifo": True,
        # Without it, updating many rows takes one round trip for each.
        "executemany_mode": "values_plus_batch",
        # These are faster than the json module, and also write Pydantic models.
        "json_serializer": lambda value: to_json(value).decode(),
        "json_deserializer": from_json,
        # Keeps users' data out of logged exceptions.
        "hide_parameters": True,
        "connect_args": {
            "keepalives_idle": 30,
            "keepalives_interval": 5,
            "tcp_user_timeout": 5_000,
        },
    }


def init_database(app: Flask) -> None:
    db.init_app(app)
    # Teardown functions run in reverse order, so this one precedes Flask-SQLAlchemy's.
    app.teardown_appcontext(close_session)
    with app.app_context():
        event.listen(db.engine, "connect", register_uuid_parser)


def register_uuid_parser(connection: DriverConnection, _pool_entry: object) -> None:
    """Parse UUID columns with Pydantic, which is faster than the uuid module."""
    parse_uuid = TypeAdapter[UUID | None](UUID | None).validator.validate_python
    register_type(new_type((UUID_TYPE_OID,), "UUID", lambda text, _: parse_uuid(text)), connection)


def begin_consistent_read() -> None:
    """Start a transaction whose queries all see one moment. Call it before the first query."""
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def close_session(_error: BaseException | None) -> None:
    """End the request's transaction. A lost connection must not turn its response into a 500."""
    with suppress(DBAPIError):
        db.session.close()


def wait_for_response(connection: DriverConnection) -> None:
    """Run other greenlets until PostgreSQL answers. This is psycopg2's wait callback."""
    try:
        gevent_wait_callback(connection, timeout=RESPONSE_TIMEOUT_SECONDS)
    except TimeoutError:
        message = f"PostgreSQL did not answer within timeout_seconds={RESPONSE_TIMEOUT_SECONDS}"
        raise OperationalError(message) from None
