"""The entry point of background jobs: `celery -A parchi.worker worker`, and `... beat`."""

from datetime import timedelta

from celery import Celery, signals
from celery.schedules import crontab

from parchi.app import create_server
from parchi.day_close.tasks import send_pending_summary_emails
from parchi.logs import configure_logging
from parchi.maintenance.tasks import prune_expired_rows

app: Celery = create_server().extensions["celery"]
app.conf.beat_schedule = {
    "prune-expired-rows": {"task": prune_expired_rows.name, "schedule": crontab(minute=0)},
    "send-pending-summary-emails": {
        "task": send_pending_summary_emails.name,
        "schedule": timedelta(minutes=5),
    },
}


@signals.setup_logging.connect
def configure_worker_logging(**_arguments: object) -> None:
    configure_logging()
