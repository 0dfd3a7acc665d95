"""The write transaction. Every change to an outlet's data passes through this module.

The outlet row is locked first, so writes to one outlet run one at a time: numbers are gapless,
events are stored in commit order, and services need no further locks.

Changes are flushed once, at commit, which shortens the time under the lock. A service that queries
rows it has just added or changed must call `db.session.flush()` first.
"""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec
from uuid import UUID

from flask import Response, g, make_response, request
from sqlalchemy import bindparam, func, insert, select

from parchi.clock import get_current_time
from parchi.extensions import db
from parchi.outlets.access import get_current_member
from parchi.outlets.events import finish_event_collection, get_write_cursor, start_event_collection
from parchi.outlets.idempotency import find_stored_response, hash_request
from parchi.outlets.models import Outlet
from parchi.outlets.write_log import WriteLogEntry
from parchi.request import read_idempotency_key

# The payload of a notification is "<outlet id>:<cursor>".
NOTIFICATION_CHANNEL = "outlet_writes"

ParamsT = ParamSpec("ParamsT")

LOCK_OUTLET_QUERY = (
    select(Outlet)
    .where(Outlet.id == bindparam("outlet_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
STORE_AND_NOTIFY_STATEMENT = insert(WriteLogEntry).returning(
    func.pg_notify(
        NOTIFICATION_CHANNEL, func.concat(WriteLogEntry.outlet_id, ":", WriteLogEntry.cursor)
    )
)


def write_transaction(view: Callable[ParamsT, object]) -> Callable[ParamsT, Response]:
    """Run a route as one write. Place it below `blueprint.input` and above `blueprint.output`."""

    @wraps(view)
    def run_view(*args: ParamsT.args, **kwargs: ParamsT.kwargs) -> Response:
        member = get_current_member()
        return run_write(
            lambda: view(*args, **kwargs),
            outlet_id=member.outlet_id,
            user_id=member.user_id,
            body=request.get_data(),
        )

    return run_view


def run_write(
    apply_change: Callable[[], object], *, outlet_id: UUID, user_id: UUID, body: bytes
) -> Response:
    """Call `apply_change`, which returns a Flask response value, and commit it with its events.

    A repeated Idempotency-Key returns the first response. If `apply_change` raises, the request's
    teardown rolls the transaction back, so only successes are stored.
    """
    idempotency_key = read_idempotency_key()
    request_hash = hash_request(body)
    outlet = g.outlet = db.session.scalars(LOCK_OUTLET_QUERY, {"outlet_id": outlet_id}).one()

    if idempotency_key is not None:
        stored_response = find_stored_response(outlet_id, user_id, idempotency_key, request_hash)
        if stored_response is not None:
            return stored_response

    start_event_collection()
    with db.session.no_autoflush:
        response = make_response(apply_change())
    outlet.cursor = get_write_cursor()
    entry = {
        "outlet_id": outlet_id,
        "cursor": outlet.cursor,
        "created_at": get_current_time(),
        "events": finish_event_collection(),
        "user_id": user_id,
        "idempotency_key": idempotency_key,
        "request_hash": request_hash,
        "response_status": response.status_code,
        "response_body": response.get_data(as_text=True),
    }
    db.session.connection().execute(STORE_AND_NOTIFY_STATEMENT, entry)
    db.session.commit()
    return response
