"""The /ws route: authentication before the upgrade, then sending and the heartbeat."""

import socket
from contextlib import suppress

import gevent
from flask import Blueprint, Response, g, request
from flask_sock import Sock
from simple_websocket import ConnectionClosed, Server
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError
from wsproto.utilities import ProtocolError

from parchi.auth.sessions import read_session_id
from parchi.error_codes import ErrorCode
from parchi.error_handlers import handle_api_error
from parchi.errors import InvalidInputError
from parchi.extensions import db
from parchi.members.presence import record_connection, record_disconnection
from parchi.outlets.access import authenticate_member, parse_outlet_id
from parchi.outlets.models import Outlet
from parchi.sync.delivery import close_revoked_subscribers, deliver_new_writes
from parchi.sync.registry import get_registry
from parchi.sync.subscriber import CloseCode, Subscriber

PING_INTERVAL_SECONDS = 10
HEARTBEAT_TIMEOUT_SECONDS = 25
CLOSE_TIMEOUT_SECONDS = 2
SOCKET_OPTIONS = {
    "max_message_size": 1024,
    # A web page cannot send the bearer header, so the Origin check protects nothing here. It would
    # refuse phones, which derive Origin from the URL, behind any proxy that rewrites Host.
    "cors_allowed_origins": "*",
}

blueprint = Blueprint("websocket", __name__)
sock = Sock()


@blueprint.before_request
def subscribe_to_outlet() -> None:
    """Subscribe before the upgrade, so an open socket receives every later write."""
    session_id = read_session_id()
    outlet_id = parse_outlet_id(request.args.get("outlet", ""), field="outlet")
    # The cursor is read first, so that any later change to the member arrives as an event.
    cursor = db.session.scalar(select(Outlet.cursor).where(Outlet.id == outlet_id)) or 0
    member = authenticate_member(session_id, outlet_id)
    subscriber = Subscriber(member, session_id, cursor)
    get_registry().add_subscriber(subscriber)
    g.subscriber = subscriber

    # Catch up on notifications that arrived between those reads and the subscription.
    connection = db.session.connection()
    close_revoked_subscribers(connection, [subscriber])
    deliver_new_writes(connection, outlet_id, [subscriber])
    record_connection(
        connection, member_id=member.id, session_id=session_id, socket_id=subscriber.id
    )
    db.session.commit()
    # Decline compression, which keeps a zlib context in memory for each socket.
    request.environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)


@blueprint.teardown_request
def unsubscribe_from_outlet(_error: BaseException | None) -> None:
    if subscriber := g.pop("subscriber", None):
        get_registry().remove_subscriber(subscriber)
        # While PostgreSQL is down, the presence is left to expire.
        with suppress(SQLAlchemyError), db.engine.begin() as connection:
            record_disconnection(connection, subscriber.id)


@blueprint.errorhandler(ProtocolError)
def handle_invalid_handshake(error: ProtocolError) -> Response:
    message = f"invalid WebSocket handshake: {error}"
    return handle_api_error(InvalidInputError(ErrorCode.BAD_REQUEST, message, field="headers"))


@sock.route("/ws", bp=blueprint)  # type: ignore[untyped-decorator]
def serve_socket(websocket: Server) -> None:
    subscriber: Subscriber = g.subscriber
    sender = gevent.spawn(send_messages, websocket, subscriber)
    receiver = gevent.spawn(receive_pongs, websocket, subscriber)
    while not subscriber.closed.wait(PING_INTERVAL_SECONDS):
        subscriber.queue_ping()

    sender.join(CLOSE_TIMEOUT_SECONDS)
    gevent.killall([sender, receiver])
    with suppress(OSError):
        websocket.sock.shutdown(socket.SHUT_RDWR)
    g.log_fields["close_reason"] = subscriber.close_code.name.lower()


def send_messages(websocket: Server, subscriber: Subscriber) -> None:
    with suppress(ConnectionClosed, OSError, ProtocolError):
        for message in subscriber.iterate_messages():
            websocket.send(message)
        websocket.close(subscriber.close_code, subscriber.close_code.name.lower())
    subscriber.close(CloseCode.NORMAL)


def receive_pongs(websocket: Server, subscriber: Subscriber) -> None:
    """Close the subscriber when its device disconnects or stops answering."""
    try:
        while websocket.receive(timeout=HEARTBEAT_TIMEOUT_SECONDS) is not None:
            pass
    except ConnectionClosed:
        subscriber.close(CloseCode.NORMAL)
    else:
        subscriber.close(CloseCode.HEARTBEAT_TIMEOUT)
