"""Runs the API and the Celery worker as in production, with Redis between them."""

import json
import re
from base64 import b64decode

import pytest
from redis import Redis

from parchi.day_close.tasks import send_pending_summary_emails
from parchi.maintenance.tasks import prune_expired_rows
from tests.support.accounts import create_email
from tests.support.network import TIMEOUT_SECONDS
from tests.support.processes import start_worker


@pytest.fixture(scope="module")
def queued_email(api_process):
    email = create_email()
    api_process.request("POST", "/auth/request-code", json={"email": email})
    return email


@pytest.fixture(scope="module")
def queued_message(settings, queued_email):
    """The task as it is stored in Redis, before a worker has started."""
    with Redis.from_url(settings.redis_url) as redis:
        return json.loads(redis.lindex(f"{settings.redis_key_prefix}celery", 0))


@pytest.fixture(scope="module")
def worker(settings, queued_message):
    with start_worker(settings) as worker:
        worker.wait_for_output(f"[{queued_message['headers']['id']}] succeeded")
        yield worker


@pytest.fixture(scope="module")
def code(worker, mailbox, queued_email):
    return mailbox.read_latest_code(queued_email)


@pytest.fixture(scope="module")
def verification(api_process, queued_email, code):
    return api_process.request("POST", "/auth/verify", json={"email": queued_email, "code": code})


def test_code_sent_by_worker_is_accepted(verification):
    assert verification.status_code == 200


def test_task_in_redis_has_only_address(queued_message, queued_email):
    arguments, keyword_arguments, _ = json.loads(b64decode(queued_message["body"]))

    assert (arguments, keyword_arguments) == ([queued_email], {})


def test_logs_contain_no_secret(settings, api_process, worker, code, verification):
    api_process.wait_for_log_record(request_id=verification.headers["X-Request-Id"])

    for secret in (code, verification.json()["token"], settings.jwt_secret_key):
        # A fraction of a second in a timestamp also has six digits.
        pattern = rf"(?<![.\w]){re.escape(secret)}\b"
        assert not re.search(pattern, api_process.output + worker.output)


@pytest.mark.usefixtures("worker")
@pytest.mark.parametrize("task", [prune_expired_rows, send_pending_summary_emails])
def test_periodic_task_is_scheduled(app, task):
    inspector = app.extensions["celery"].control.inspect(timeout=TIMEOUT_SECONDS, limit=1)

    [configuration] = inspector.conf().values()

    assert task.name in [entry["task"] for entry in configuration["beat_schedule"].values()]
