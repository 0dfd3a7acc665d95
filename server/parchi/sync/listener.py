"""The process's one LISTEN connection, which forwards committed writes to its sockets."""

import logging
import select
import time
from uuid import UUID

from flask import Flask
from sqlalchemy import Connection, text

from parchi.auth.sessions import REVOCATION_CHANNEL
from parchi.extensions import db
from parchi.members.presence import REFRESH_INTERVAL_SECONDS, refresh_presences
from parchi.outlets.transaction import NOTIFICATION_CHANNEL
from parchi.sync.delivery import close_revoked_subscribers, deliver_new_writes
from parchi.sync.registry import get_registry
from parchi.sync.subscriber import CloseCode

RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


def run_listener(app: Flask) -> None:
    """Listen for the life of the process, reconnecting after any failure."""
    with app.app_context():
        while True:
            try:
                with db.engine.connect() as connection:
                    start_listening(connection)
                    while True:
                        forward_notifications(connection, REFRESH_INTERVAL_SECONDS)
                        refresh_subscriber_presences(connection)
            except Exception:
                logger.exception("listener failed")
                # The pooled connections have probably failed too.
                db.engine.dispose()
                time.sleep(RECONNECT_DELAY_SECONDS)


def start_listening(connection: Connection) -> None:
    """Subscribe to both channels, then handle what happened while nothing was listening."""
    connection.execution_options(isolation_level="AUTOCOMMIT")
    connection.detach()
    connection.execute(text(f"LISTEN {NOTIFICATION_CHANNEL}; LISTEN {REVOCATION_CHANNEL}"))
    registry = get_registry()
    close_revoked_subscribers(connection, registry.list_subscribers())
    for outlet_id in {subscriber.outlet_id for subscriber in registry.list_subscribers()}:
        deliver_new_writes(connection, outlet_id, registry.list_outlet_subscribers(outlet_id))
    logger.info("listener connected")


def forward_notifications(connection: Connection, duration_seconds: float) -> None:
    driver_connection = connection.connection
    deadline = time.monotonic() + duration_seconds
    while (remaining_seconds := deadline - time.monotonic()) > 0:
        if not driver_connection.notifies:
            select.select([driver_connection.fileno()], [], [], remaining_seconds)
            driver_connection.poll()
            continue
        notification = driver_connection.notifies.pop(0)
        if notification.channel == REVOCATION_CHANNEL:
            close_session_subscribers(UUID(notification.payload))
        else:
            outlet_id, cursor = notification.payload.split(":")
            forward_write(connection, UUID(outlet_id), int(cursor))


def forward_write(connection: Connection, outlet_id: UUID, cursor: int) -> None:
    subscribers = get_registry().list_outlet_subscribers(outlet_id)
    outdated_subscribers = [subscriber for subscriber in subscribers if subscriber.cursor < cursor]
    deliver_new_writes(connection, outlet_id, outdated_subscribers)


def close_session_subscribers(session_id: UUID) -> None:
    for subscriber in get_registry().list_subscribers():
        if subscriber.session_id == session_id:
            subscriber.close(CloseCode.SESSION_REVOKED)


def refresh_subscriber_presences(connection: Connection) -> None:
    socket_ids = [subscriber.id for subscriber in get_registry().list_subscribers()]
    refresh_presences(connection, socket_ids)
