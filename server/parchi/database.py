"""Connection settings that turn an unreachable PostgreSQL server into a prompt error."""

from typing import Any

from psycogreen.gevent import gevent_wait_callback
from psycopg2 import OperationalError
from psycopg2.extensions import connection as DriverConnection  # noqa: N812

POOL_TIMEOUT_SECONDS = 10
RESPONSE_TIMEOUT_SECONDS = 20


def build_engine_options(pool_size: int) -> dict[str, Any]:
    return {
        "pool_size": pool_size,
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        "pool_use_lifo": True,
        # Keeps users' data out of logged exceptions.
        "hide_parameters": True,
        "connect_args": {
            "keepalives_idle": 30,
            "keepalives_interval": 5,
            "tcp_user_timeout": 5_000,
        },
    }


def wait_for_response(connection: DriverConnection) -> None:
    """Run other greenlets until PostgreSQL answers. This is psycopg2's wait callback."""
    try:
        gevent_wait_callback(connection, timeout=RESPONSE_TIMEOUT_SECONDS)
    except TimeoutError:
        message = f"PostgreSQL did not answer within timeout_seconds={RESPONSE_TIMEOUT_SECONDS}"
        raise OperationalError(message) from None
