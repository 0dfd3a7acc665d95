"""PostgreSQL connection settings. Their timeouts turn an unreachable server into an error."""

from typing import Any

from psycogreen.gevent import gevent_wait_callback
from psycopg2 import OperationalError
from psycopg2.extensions import connection as DriverConnection  # noqa: N812

from parchi.extensions import db

POOL_TIMEOUT_SECONDS = 10
RESPONSE_TIMEOUT_SECONDS = 20


def build_engine_options(pool_size: int) -> dict[str, Any]:
    return {
        "pool_size": pool_size,
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        "pool_use_lifo": True,
        # Without it, updating many rows takes one round trip for each.
        "executemany_mode": "values_plus_batch",
        # Keeps users' data out of logged exceptions.
        "hide_parameters": True,
        "connect_args": {
            "keepalives_idle": 30,
            "keepalives_interval": 5,
            "tcp_user_timeout": 5_000,
        },
    }


def begin_consistent_read() -> None:
    """Start a transaction whose queries all see one moment. Call it before the first query."""
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def wait_for_response(connection: DriverConnection) -> None:
    """Run other greenlets until PostgreSQL answers. This is psycopg2's wait callback."""
    try:
        gevent_wait_callback(connection, timeout=RESPONSE_TIMEOUT_SECONDS)
    except TimeoutError:
        message = f"PostgreSQL did not answer within timeout_seconds={RESPONSE_TIMEOUT_SECONDS}"
        raise OperationalError(message) from None
