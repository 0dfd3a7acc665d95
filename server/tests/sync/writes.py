from uuid import uuid4

from sqlalchemy import func, select

from parchi.clock import get_current_time
from parchi.extensions import db
from parchi.outlets.models import Outlet
from parchi.outlets.transaction import NOTIFICATION_CHANNEL
from parchi.outlets.write_log import WriteLogEntry


def store_writes(outlet, write_count, byte_count=1):
    """Commit `write_count` writes, each with one event of about `byte_count` bytes for waiters."""
    record = {"label": "x" * byte_count}
    event = {"type": "table.updated", "record": record, "roles": ["waiter"], "member_id": None}
    with outlet.app.app_context():
        outlet_row = db.session.get_one(Outlet, outlet.id)
        for _ in range(write_count):
            outlet_row.cursor += 1
            entry = WriteLogEntry(
                outlet_id=outlet.id,
                cursor=outlet_row.cursor,
                created_at=get_current_time(),
                events=[event],
                user_id=uuid4(),
                idempotency_key=None,
                request_hash="",
                response_status=200,
                response_body="{}",
            )
            db.session.add(entry)
        payload = f"{outlet.id}:{outlet_row.cursor}"
        db.session.execute(select(func.pg_notify(NOTIFICATION_CHANNEL, payload)))
        db.session.commit()
