from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select
from werkzeug.security import check_password_hash

from parchi.auth.models import SignInCode
from parchi.extensions import db
from tests.support.accounts import create_wrong_code
from tests.support.client import create_id, list_invalid_fields, read_error, read_success
from tests.support.concurrency import run_concurrently


def test_emailed_code_gives_working_token(user):
    user.sign_in()

    assert user.get_memberships().status_code == 200


def test_code_request_does_not_reveal_known_address(signed_in_user, create_user):
    known_response = signed_in_user.request_code()
    unknown_response = create_user().request_code()

    assert read_success(known_response) == read_success(unknown_response)


def test_address_is_case_insensitive(user, create_user):
    first_session = user.sign_in()

    second_session = create_user(email=user.email.upper()).sign_in()

    assert second_session["user"] == first_session["user"]


def test_address_on_private_domain_can_sign_in(create_user):
    email = f"{create_id()}@restaurant.local"

    assert create_user(email=email).sign_in()["user"]["email"] == email


@pytest.mark.parametrize(
    "email", ["waiter", "a@example.com\r\nBcc: b@example.com", "a\x00@example.com", "a" * 300]
)
def test_invalid_address_is_named_in_error(create_user, email):
    response = create_user(email=email).request_code()

    assert list_invalid_fields(response) == ["email"]


def test_session_keeps_given_device_id(user):
    device_id = create_id()

    session = read_success(user.verify_code(user.receive_code(), deviceId=device_id))

    assert session["deviceId"] == device_id


def test_codes_differ_between_requests(user):
    assert len({user.receive_code() for _ in range(5)}) > 1


def test_stored_hash_cannot_be_checked_without_server_secret(app, user):
    code = user.receive_code()

    with app.app_context():
        code_hash = db.session.scalar(select(SignInCode.code_hash).filter_by(email=user.email))

    assert code_hash.startswith("pbkdf2:")
    assert not check_password_hash(code_hash, code)


def test_code_of_another_address_is_refused(user, create_user):
    response = create_user().verify_code(user.receive_code())

    assert read_error(response) == (401, "invalid_code")


def test_new_code_replaces_previous_code(user):
    previous_code = user.receive_code()
    user.receive_code()

    assert read_error(user.verify_code(previous_code)) == (401, "invalid_code")


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 401)])
def test_code_expires_after_ten_minutes(user, elapsed_minutes, expected_status):
    code = user.receive_code()

    with time_machine.travel(timedelta(minutes=elapsed_minutes)):
        response = user.verify_code(code)

    assert response.status_code == expected_status


def test_concurrent_verifications_use_code_once(user):
    code = user.receive_code()

    responses = run_concurrently([lambda: user.verify_code(code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_retry_with_same_key_returns_same_session(user):
    code = user.receive_code()
    first_session = read_success(user.verify_code(code, "key-1"))

    retried_session = read_success(user.verify_code(code, "key-1"))

    assert retried_session["deviceId"] == first_session["deviceId"]


def test_used_code_is_refused_with_another_key(user):
    code = user.receive_code()
    read_success(user.verify_code(code, "key-1"))

    assert read_error(user.verify_code(code, "key-2")) == (401, "invalid_code")


def test_retry_needs_correct_code(user):
    code = user.receive_code()
    read_success(user.verify_code(code, "key-1"))

    response = user.verify_code(create_wrong_code(code), "key-1")

    assert read_error(response) == (401, "invalid_code")


def test_retry_does_not_restore_revoked_session(user):
    code = user.receive_code()
    user.use_token(read_success(user.verify_code(code, "key-1"))["token"])
    user.request("POST", "/auth/sign-out")

    assert read_error(user.verify_code(code, "key-1")) == (401, "invalid_code")
