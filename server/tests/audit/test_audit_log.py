import pytest

from tests.support.client import build_line, read_success


@pytest.fixture
def cancel_dosa(waiter, dosa):
    def cancel_line(reason, client=waiter):
        line = build_line(dosa, 2)
        client.cancel_line(client.open_sent_order(None, [line]), line, 2, reason=reason)

    return cancel_line


def list_reasons(client, **query):
    page = read_success(client.get("/audit-entries", **query))
    return [entry["reason"] for entry in page["items"]]


def test_entry_names_member_subject_reason_and_amount(owner, cancel_dosa):
    cancel_dosa("Guest left")

    [entry] = read_success(owner.get("/audit-entries"))["items"]

    expected_fields = {
        "action": "lineCancelled",
        "memberName": "Waiter",
        "subject": "2 × Masala Dosa on KOT 1",
        "reason": "Guest left",
        "amount": "240.00",
    }
    assert entry.items() >= expected_fields.items()


def test_entries_are_listed_newest_first(owner, cancel_dosa):
    cancel_dosa("First")
    cancel_dosa("Second")

    assert list_reasons(owner) == ["Second", "First"]


def test_cursor_continues_after_page_despite_newer_entries(owner, cancel_dosa):
    cancel_dosa("First")
    cancel_dosa("Second")
    cursor = read_success(owner.get("/audit-entries", limit=1))["nextCursor"]
    cancel_dosa("Third")

    assert list_reasons(owner, cursor=cursor) == ["First"]


def test_full_last_page_has_no_cursor(owner, cancel_dosa):
    cancel_dosa("Only")

    assert read_success(owner.get("/audit-entries", limit=1))["nextCursor"] is None


@pytest.mark.parametrize(
    ("action", "expected_reasons"), [("lineCancelled", ["Burnt"]), ("billVoided", [])]
)
def test_action_filter(owner, cancel_dosa, action, expected_reasons):
    cancel_dosa("Burnt")

    assert list_reasons(owner, action=action) == expected_reasons


def test_member_filter(owner, counter, cancel_dosa):
    cancel_dosa("By waiter")
    cancel_dosa("By counter", client=counter)

    assert list_reasons(owner, memberId=counter.member.id) == ["By counter"]


def test_date_filter(owner, cancel_dosa, time_machine):
    for day in (10, 11, 12):
        time_machine.move_to(f"2047-01-{day}T12:00:00+05:30")
        cancel_dosa(f"Day {day}")

    assert list_reasons(owner, startDate="2047-01-11", endDate="2047-01-11") == ["Day 11"]


def test_other_outlet_sees_no_entries(other_outlet, cancel_dosa):
    cancel_dosa("Burnt")

    assert list_reasons(other_outlet.create_client("owner")) == []
