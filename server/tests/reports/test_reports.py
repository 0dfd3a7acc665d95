import pytest

from parchi.reports.schemas import ReportName
from tests.reports.support import BOTH_DAYS, export_report, get_report, list_cells
from tests.support.billing import create_bill, settle_bill
from tests.support.client import read_error
from tests.support.dates import FRIDAY, THURSDAY


def test_items_are_ordered_by_sales(owner, mixed_sales):
    report = get_report(owner, "sales-by-item", **BOTH_DAYS)

    assert list_cells(report, "item", "qty", "subtotal") == [
        ("Masala Dosa", 4, "480.00"),
        ("Beer", 2, "466.66"),
    ]


def test_discount_names_member_and_reason(owner, waiter, dosa):
    settle_bill(owner, create_bill(waiter, dosa, discountAmount="40", discountReason="Birthday"))

    report = get_report(owner, "discounts")

    assert list_cells(report, "member", "reason", "discount") == [("Waiter", "Birthday", "40.00")]


def test_cancellation_names_member_reason_and_value(owner, mixed_sales):
    report = get_report(owner, "cancellations", **BOTH_DAYS)

    assert list_cells(report, "item", "member", "reason", "amount") == [
        ("1 × Masala Dosa on KOT 1", "Waiter", "Too slow", "120.00")
    ]


def test_voids_are_totalled_by_kind(owner, mixed_sales):
    assert get_report(owner, "voids", **BOTH_DAYS)["totals"] == {
        "beforePayment": "126.00",
        "afterPayment": "227.00",
        "refunded": "479.00",
        "writtenOff": "567.00",
        "amount": "1399.00",
    }


def test_pages_cover_every_row_once(owner, mixed_sales):
    first_page = get_report(owner, "voids", limit=2, **BOTH_DAYS)
    last_page = get_report(owner, "voids", limit=2, cursor=first_page["nextCursor"], **BOTH_DAYS)

    all_rows = get_report(owner, "voids", **BOTH_DAYS)["items"]
    assert first_page["items"] + last_page["items"] == all_rows
    assert last_page["nextCursor"] is None


def test_totals_cover_every_page(owner, mixed_sales):
    first_page = get_report(owner, "voids", limit=1, **BOTH_DAYS)

    assert first_page["totals"] == get_report(owner, "voids", **BOTH_DAYS)["totals"]


@pytest.mark.parametrize("name", ReportName)
def test_export_has_same_rows_as_report(owner, mixed_sales, name):
    report = get_report(owner, name, **BOTH_DAYS)

    rows = list_cells(report, *(column["key"] for column in report["columns"]))
    expected_rows = [["" if cell is None else str(cell) for cell in row] for row in rows]
    assert export_report(owner, name, **BOTH_DAYS)[1:] == expected_rows != []


def test_export_titles_name_unit_of_durations(owner):
    assert export_report(owner, "kitchen-time") == [
        ["Date", "KOTs", "Longest (seconds)", "Average (seconds)"]
    ]


def test_export_keeps_user_text_from_becoming_formula(outlet, owner):
    settle_bill(owner, create_bill(owner, outlet.create_item("=1+1")))

    [_titles, row] = export_report(owner, "sales-by-item")

    assert row[0] == "'=1+1"


def test_reports_omit_other_outlets(other_outlet, mixed_sales):
    other_owner = other_outlet.create_client("owner")

    names_with_rows = [
        name for name in ReportName if get_report(other_owner, name, **BOTH_DAYS)["items"]
    ]

    assert names_with_rows == []


@pytest.mark.parametrize("path", ["/reports/taxes", "/reports/taxes/export"])
def test_start_date_after_end_date_is_refused(owner, path):
    response = owner.get(path, startDate=FRIDAY, endDate=THURSDAY)

    assert read_error(response) == (422, "validation_failed")


def test_unknown_report_name_is_refused(owner):
    assert read_error(owner.get("/reports/profit")) == (422, "validation_failed")
