import pytest

from tests.support.accounts import create_ip_address
from tests.support.client import read_error


@pytest.fixture
def low_ip_limit(app, monkeypatch):
    monkeypatch.setitem(app.config, "SIGN_IN_LIMIT_PER_IP", 2)


def test_eleventh_code_request_for_address_is_refused(user, create_user):
    for _ in range(10):
        create_user(email=user.email.upper()).receive_code()

    assert read_error(user.request_code()) == (429, "rate_limited")


@pytest.mark.usefixtures("low_ip_limit")
def test_code_requests_are_limited_per_ip_address(create_user):
    ip_address = create_ip_address()

    responses = [create_user(ip_address=ip_address).request_code() for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


@pytest.mark.usefixtures("low_ip_limit")
def test_rate_limit_reports_retry_delay(user):
    responses = [user.request_code() for _ in range(3)]

    assert int(responses[-1].headers["Retry-After"]) > 0


@pytest.mark.usefixtures("low_ip_limit")
def test_forwarded_address_is_ignored_without_trusted_proxy(user):
    user.receive_code()
    user.receive_code()

    user.headers["X-Forwarded-For"] = create_ip_address()

    assert read_error(user.request_code()) == (429, "rate_limited")


def test_thirty_staff_behind_one_ip_address_can_sign_in_and_join(create_user, outlet):
    ip_address = create_ip_address()
    staff = [create_user(ip_address=ip_address) for _ in range(30)]

    for user in staff:
        user.sign_in()

    assert {user.post_join(outlet.record.join_code).status_code for user in staff} == {200}


def test_eleventh_join_attempt_is_refused(signed_in_user, outlet):
    for _ in range(10):
        signed_in_user.post_join("000000")

    assert read_error(signed_in_user.post_join(outlet.record.join_code)) == (429, "rate_limited")
