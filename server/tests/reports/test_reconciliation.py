"""Each expected value is computed from the bills and day totals that Bills history shows."""

from collections import defaultdict
from decimal import Decimal

import pytest

from tests.reports.support import BOTH_DAYS, get_report, get_summary
from tests.support.billing import get_amount_by_mode, get_day_totals
from tests.support.client import read_success
from tests.support.dates import FRIDAY, THURSDAY


@pytest.fixture(params=[THURSDAY, FRIDAY])
def date(request, mixed_sales):
    return request.param


@pytest.fixture
def bills(owner, mixed_sales):
    pages = [read_success(owner.get("/bills", date=date)) for date in (THURSDAY, FRIDAY)]
    return [bill for page in pages for bill in page["items"]]


@pytest.fixture
def signed_bills(bills, date):
    """The date's sales with sign 1, and its refunds with sign -1."""
    paid_bills = [
        bill for bill in bills if bill["status"] == "settled" or bill["refundBusinessDate"]
    ]
    sales = [(1, bill) for bill in paid_bills if bill["businessDate"] == date]
    return sales + [(-1, bill) for bill in bills if bill["refundBusinessDate"] == date]


def sum_field(signed_bills, field):
    return str(sum(sign * Decimal(bill[field]) for sign, bill in signed_bills))


def sum_parts(signed_bills, part_name, key):
    amounts = defaultdict(Decimal)
    for sign, bill in signed_bills:
        for part in bill[part_name]:
            amounts[part[key]] += sign * Decimal(part["amount"])
    return amounts


def get_amounts(report, key, amount_key):
    return {row[key]: Decimal(row[amount_key]) for row in report["items"]}


def test_summary_equals_day_totals(owner, date):
    assert get_summary(owner, businessDate=date).items() >= get_day_totals(owner, date=date).items()


def test_hourly_sales_sum_to_net_sales(owner, date):
    hours = get_summary(owner, businessDate=date)["hourlySales"]

    hourly_sum = sum(Decimal(hour["netSales"]) for hour in hours)
    assert str(hourly_sum) == get_day_totals(owner, date=date)["netSales"]


def test_sales_by_day_equals_bills(owner, date, signed_bills):
    day_totals = get_day_totals(owner, date=date)
    bill_fields = ("subtotal", "discount", "taxableAmount", "tax", "roundOff")

    [row] = get_report(owner, "sales-by-day", endDate=date)["items"]

    assert row == {
        "date": date,
        **{field: sum_field(signed_bills, field) for field in bill_fields},
        **{field: day_totals[field] for field in ("billCount", "refunds", "netSales")},
    }


def test_range_total_equals_bills_that_remain_settled(owner, bills):
    settled_bills = [(1, bill) for bill in bills if bill["status"] == "settled"]

    totals = get_report(owner, "sales-by-day", **BOTH_DAYS)["totals"]

    assert totals["netSales"] == sum_field(settled_bills, "total")


def test_sales_by_item_equals_bill_lines(owner, date, signed_bills):
    report = get_report(owner, "sales-by-item", endDate=date)

    assert get_amounts(report, "item", "subtotal") == sum_parts(signed_bills, "lines", "name")


def test_sales_by_category_equals_bill_lines(owner, date, signed_bills):
    report = get_report(owner, "sales-by-category", endDate=date)

    expected_amounts = sum_parts(signed_bills, "lines", "categoryName")
    assert get_amounts(report, "category", "subtotal") == expected_amounts


def test_sales_by_waiter_equals_bill_totals(owner, date, signed_bills):
    expected_amounts = defaultdict(Decimal)
    for sign, bill in signed_bills:
        expected_amounts[bill["header"]["waiterName"]] += sign * Decimal(bill["total"])

    report = get_report(owner, "sales-by-waiter", endDate=date)

    assert get_amounts(report, "waiter", "netSales") == expected_amounts


def test_taxes_equal_bill_taxes(owner, date, signed_bills):
    report = get_report(owner, "taxes", endDate=date)

    assert get_amounts(report, "name", "tax") == sum_parts(signed_bills, "taxes", "name")


def test_payments_equal_day_totals(owner, date):
    day_totals = get_day_totals(owner, date=date)

    [row] = get_report(owner, "payments", endDate=date)["items"]

    amount_by_mode = get_amount_by_mode(day_totals["payments"])
    assert row == {"date": date, "amount": day_totals["netSales"], **amount_by_mode}


def test_discounts_equal_bill_discounts(owner, date, signed_bills):
    report = get_report(owner, "discounts", endDate=date)

    assert get_amounts(report, "bill", "discount") == {
        f"Bill {bill['number']}": sign * Decimal(bill["discount"])
        for sign, bill in signed_bills
        if bill["discount"] != "0.00"
    }


def test_voids_equal_void_bills(owner, bills):
    report = get_report(owner, "voids", **BOTH_DAYS)

    assert get_amounts(report, "bill", "amount") == {
        f"Bill {bill['number']}": Decimal(bill["total"])
        for bill in bills
        if bill["status"] == "void"
    }


def test_refunded_voids_equal_day_refunds(owner, date):
    totals = get_report(owner, "voids", endDate=date)["totals"]

    assert totals["refunded"] == get_day_totals(owner, date=date)["refunds"]
