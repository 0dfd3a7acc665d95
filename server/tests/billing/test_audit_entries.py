from parchi.audit.models import AuditEntry
from tests.support.billing import (
    correct_payment,
    generate_bill,
    get_bill_order,
    void_bill,
    write_off_bill,
)
from tests.support.client import build_line


def list_entries(outlet):
    return [
        (entry.action, entry.subject, entry.member_name, entry.reason, str(entry.amount))
        for entry in outlet.list_rows(AuditEntry)
    ]


def test_ordinary_sale_is_not_audited(outlet, settled_bill):
    assert list_entries(outlet) == []


def test_discount_is_audited(outlet, counter, order):
    generate_bill(counter, order, discountPercent="10", discountReason="Regular")

    assert list_entries(outlet) == [("discountApplied", "Bill 1", "Counter", "Regular", "24.00")]


def test_void_is_audited(outlet, owner, bill):
    void_bill(owner, bill, reason="Wrong table")

    assert list_entries(outlet) == [("billVoided", "Bill 1", "Owner", "Wrong table", "252.00")]


def test_write_off_is_audited(outlet, owner, bill):
    write_off_bill(owner, bill, reason="Walkout")

    assert list_entries(outlet) == [("billWrittenOff", "Bill 1", "Owner", "Walkout", "252.00")]


def test_reopened_bill_is_audited(outlet, waiter, bill, dosa):
    waiter.send_kot(get_bill_order(waiter, bill), [build_line(dosa)])

    assert list_entries(outlet) == [
        ("billReopened", "Bill 1", "Waiter", "Order changed after billing", "252.00")
    ]


def test_reprint_is_audited(outlet, counter, bill):
    counter.post(f"/bills/{bill['id']}/reprint")

    assert list_entries(outlet) == [("billReprinted", "Bill 1", "Counter", "", "252.00")]


def test_correction_is_audited_with_both_modes(outlet, owner, settled_bill):
    correct_payment(owner, settled_bill["payments"][0], "card")

    [entry] = outlet.list_rows(AuditEntry)
    assert (entry.action, entry.old_value, entry.new_value) == ("paymentCorrected", "upi", "card")
