from unittest.mock import Mock

import pytest

from parchi import health
from tests.support.client import read_error


def get_log_record(api, response):
    return api.wait_for_log_record(request_id=response.headers["X-Request-Id"])


def test_request_is_logged_under_id_in_response(api_process, waiter):
    response = api_process.request("GET", "/sync?since=0", headers=waiter.headers)

    record = get_log_record(api_process, response)

    assert (record["method"], record["path"], record["status"]) == ("GET", "/sync", 200)
    assert record["member_id"] == str(waiter.member.id)


def test_bearer_token_is_not_logged(api_process, waiter):
    get_log_record(api_process, api_process.request("GET", "/sync", headers=waiter.headers))

    assert waiter.token not in api_process.output


@pytest.mark.parametrize(("request_id", "is_adopted"), [("0a1b2c3d", True), ('"}{ 0a1b', False)])
def test_only_well_formed_request_id_is_adopted(waiter, request_id, is_adopted):
    response = waiter.request("GET", "/health", headers={"X-Request-Id": request_id})

    assert (response.headers["X-Request-Id"] == request_id) is is_adopted


def test_client_address_comes_from_trusted_proxy_only(api_process):
    headers = {"X-Forwarded-For": "2001:db8::bad, 2001:db8::1"}

    record = get_log_record(api_process, api_process.request("GET", "/health", headers=headers))

    assert record["client_ip"] == "2001:db8::1"


@pytest.fixture
def failing_health_check(monkeypatch):
    monkeypatch.setattr(health, "select", Mock(side_effect=RuntimeError("internal detail")))


def test_unexpected_error_is_logged(waiter, failing_health_check, caplog):
    waiter.get("/health")

    assert "internal detail" in caplog.text


def test_unexpected_error_is_not_disclosed(waiter, failing_health_check):
    response = waiter.get("/health")

    assert read_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text
