from datetime import timedelta

import jwt
import pytest
import time_machine

from tests.support.client import read_error


def test_token_stays_valid_between_shifts(signed_in_user):
    with time_machine.travel(timedelta(days=90)):
        assert signed_in_user.get_memberships().status_code == 200


def test_host_with_earlier_clock_accepts_new_token(signed_in_user):
    with time_machine.travel(timedelta(minutes=-5)):
        assert signed_in_user.get_memberships().status_code == 200


@pytest.mark.parametrize("path", ["/memberships", "/sync"])
def test_sign_out_revokes_token(waiter, path):
    assert waiter.post("/auth/sign-out").status_code == 204

    assert read_error(waiter.get(path)) == (401, "invalid_token")


def test_sign_out_leaves_other_device_signed_in(signed_in_user, create_user):
    other_device = create_user(email=signed_in_user.email)
    other_device.sign_in()

    signed_in_user.request("POST", "/auth/sign-out")

    assert other_device.get_memberships().status_code == 200


def test_malformed_token_is_refused(user):
    user.use_token("not-a-token")

    assert read_error(user.get_memberships()) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("x" * 40, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_server_signature_is_refused(user, key, algorithm):
    claims = jwt.decode(user.sign_in()["token"], options={"verify_signature": False})

    user.use_token(jwt.encode(claims, key, algorithm))

    assert read_error(user.get_memberships()) == (401, "invalid_token")
