from contextlib import ExitStack, closing
from http.client import HTTPConnection

import pytest

from parchi import limits
from tests.support.client import build_line, list_invalid_fields, read_error
from tests.support.network import LOOPBACK_HOST


def test_oversized_body_is_refused(waiter):
    response = waiter.post_order(customerName="x" * limits.MAX_BODY_BYTES)

    assert read_error(response) == (413, "body_too_large")


def test_oversized_chunked_body_is_refused(api_process, waiter):
    chunks = iter([b'{"customerName": "', b"x" * limits.MAX_BODY_BYTES, b'"}'])

    response = api_process.request("POST", "/orders", data=chunks, headers=waiter.headers)

    assert response.status_code == 413


@pytest.mark.parametrize(
    ("path", "content_type"),
    [("/orders", "application/json"), ("/menu-items/import", "multipart/form-data; boundary=part")],
)
def test_stalled_request_bodies_hold_no_database_connections(
    api_process, settings, owner, path, content_type
):
    headers = owner.headers | {"Content-Length": "100", "Content-Type": content_type}

    with ExitStack() as stack:
        for _ in range(2 * settings.database_pool_size):
            connection = HTTPConnection(LOOPBACK_HOST, api_process.port)
            stack.enter_context(closing(connection)).request("POST", path, b"{", headers)

        assert api_process.request("GET", "/health").status_code == 200


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"[" * 50_000 + b"]" * 50_000, id="deep nesting"),
        pytest.param(b'{"baseCursor": NaN}', id="NaN"),
        pytest.param(b'{"baseCursor": ' + b"9" * 10_000 + b"}", id="huge number"),
        pytest.param(rb'{"customerName": "\ud800"}', id="unpaired surrogate"),
        pytest.param(b'{"customerName": "\xff"}', id="invalid UTF-8"),
        pytest.param(b'{"id":', id="truncated"),
    ],
)
def test_unreadable_json_is_refused(waiter, body):
    assert list_invalid_fields(waiter.post("/orders", data=body)) == ["body"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("qty", limits.MAX_QTY + 1),
        ("note", "x" * (limits.MAX_NOTE_LENGTH + 1)),
        ("note", "no\x00onion"),
    ],
    ids=["quantity", "text length", "NUL byte"],
)
def test_line_beyond_limit_is_refused(waiter, dosa, field, value):
    response = waiter.post_order(lines=[build_line(dosa, **{field: value})])

    assert list_invalid_fields(response) == [f"lines.0.{field}"]


def test_too_many_lines_are_refused(waiter, dosa):
    lines = [build_line(dosa) for _ in range(limits.MAX_LINES_PER_ORDER + 1)]

    assert list_invalid_fields(waiter.post_order(lines=lines)) == ["lines"]


def test_oversized_page_is_refused(owner):
    assert list_invalid_fields(owner.get("/bills", limit=limits.MAX_PAGE_SIZE + 1)) == ["limit"]


def test_malformed_outlet_header_is_refused(waiter):
    response = waiter.request("GET", "/sync", headers={"X-Outlet-Id": "1"})

    assert list_invalid_fields(response) == ["X-Outlet-Id"]
