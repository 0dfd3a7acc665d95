"""Deletes the rows that are only needed for a limited time."""

import logging
from datetime import datetime, timedelta

from celery import shared_task
from sqlalchemy import delete, select, tuple_

from parchi.auth.models import SignInCode
from parchi.clock import get_current_time
from parchi.extensions import db
from parchi.members.models import DevicePresence
from parchi.outlets.write_log import WriteLogEntry

SYNC_RETENTION = timedelta(days=14)
# Longer than a code's lifetime and a lockout, so pruning shortens neither.
SIGN_IN_CODE_RETENTION = timedelta(days=1)
BATCH_ROW_COUNT = 5000

logger = logging.getLogger(__name__)


@shared_task
def prune_expired_rows() -> None:
    now = get_current_time()
    code_cutoff = now - SIGN_IN_CODE_RETENTION
    sync_cutoff = now - SYNC_RETENTION
    db.session.execute(delete(SignInCode).where(SignInCode.updated_at < code_cutoff))
    db.session.execute(delete(DevicePresence).where(DevicePresence.last_seen_at < sync_cutoff))
    db.session.commit()
    while row_count := delete_write_log_batch(sync_cutoff):
        logger.info("pruned write log", extra={"row_count": row_count})


def delete_write_log_batch(cutoff: datetime) -> int:
    """Delete events and idempotency records in one short transaction; return the row count."""
    primary_key = (WriteLogEntry.outlet_id, WriteLogEntry.cursor)
    batch = select(*primary_key).where(WriteLogEntry.created_at < cutoff).limit(BATCH_ROW_COUNT)
    statement = delete(WriteLogEntry).where(tuple_(*primary_key).in_(batch))
    with db.engine.begin() as connection:
        return connection.execute(statement).rowcount
