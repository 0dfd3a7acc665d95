from collections import Counter
from datetime import timedelta

import time_machine

from tests.support.accounts import create_wrong_code
from tests.support.client import read_error
from tests.support.concurrency import run_concurrently


def fail_verification(user, attempt_count):
    """Request a code, enter a wrong one `attempt_count` times, and return the correct one."""
    code = user.receive_code()
    for _ in range(attempt_count):
        assert user.verify_code(create_wrong_code(code)).status_code == 401
    return code


def test_four_failures_do_not_lock_address(user):
    code = fail_verification(user, 4)

    assert user.verify_code(code).status_code == 200


def test_five_failures_lock_out_correct_code(user):
    code = fail_verification(user, 5)

    assert read_error(user.verify_code(code)) == (429, "email_locked")


def test_new_code_does_not_reset_failure_count(user):
    fail_verification(user, 3)
    code = fail_verification(user, 2)

    assert read_error(user.verify_code(code)) == (429, "email_locked")


def test_sign_in_resets_failure_count(user):
    fail_verification(user, 4)
    user.sign_in()
    code = fail_verification(user, 4)

    assert user.verify_code(code).status_code == 200


def test_lockout_reports_remaining_time(user):
    with time_machine.travel(timedelta(), tick=False) as clock:
        code = fail_verification(user, 5)
        clock.shift(timedelta(minutes=14))

        response = user.verify_code(code)

    assert response.headers["Retry-After"] == "60"


def test_lockout_ends_after_fifteen_minutes(user):
    fail_verification(user, 5)

    with time_machine.travel(timedelta(minutes=15)):
        response = user.verify_code(user.receive_code())

    assert response.status_code == 200


def test_concurrent_attempts_across_processes_check_five_codes(user, api_process):
    wrong_code = create_wrong_code(user.receive_code())
    body = {"email": user.email, "code": wrong_code}
    attempts = [
        lambda: user.verify_code(wrong_code),
        lambda: api_process.request("POST", "/auth/verify", json=body),
    ]

    responses = run_concurrently(attempts * 15)

    assert Counter(response.status_code for response in responses) == {401: 5, 429: 25}
