import logging
from typing import Any

from celery import Celery, Task
from celery.exceptions import OperationalError as BrokerError
from flask import Flask

from parchi.config import Settings

# A request that needs Redis must fail quickly while it is unreachable.
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 0.8, "socket_timeout": 0.8}

logger = logging.getLogger(__name__)


def init_task_queue(app: Flask, settings: Settings) -> None:
    """Create the Celery app that runs each `shared_task` in an application context of `app`."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery("parchi", task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "max_retries": 0,
            **REDIS_TIMEOUT_OPTIONS,
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
    )
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue_if_available(task: "Task[[], None]") -> None:
    """Start a scheduled task early. If Redis is down, the task runs at its next scheduled time."""
    try:
        task.delay()
    except BrokerError as error:
        logger.warning("task was not enqueued", extra={"task": task.name, "cause": str(error)})
