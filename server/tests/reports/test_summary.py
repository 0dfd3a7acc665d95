from tests.reports.support import BOTH_DAYS, get_report, get_summary, list_cells
from tests.support.billing import create_bill, settle_bill
from tests.support.dates import FRIDAY, THURSDAY, format_ist_time
from tests.support.day_close import close_day


def test_outlet_without_sales_has_empty_summary(owner):
    expected_fields = {
        "netSales": "0.00",
        "averageBill": "0.00",
        "hourlySales": [],
        "tableTurnoverSeconds": None,
        "kitchenTimeSeconds": None,
    }

    assert get_summary(owner).items() >= expected_fields.items()


def test_average_bill_is_sales_per_bill(owner, dosa):
    settle_bill(owner, create_bill(owner, dosa, qty=1))
    settle_bill(owner, create_bill(owner, dosa, qty=2))

    assert get_summary(owner)["averageBill"] == "189.00"


def test_business_date_changes_at_day_start_hour(owner, dosa, time_machine):
    for time in ("00:45", "04:00"):
        time_machine.move_to(format_ist_time(FRIDAY, time))
        settle_bill(owner, create_bill(owner, dosa))

    report = get_report(owner, "sales-by-day", **BOTH_DAYS)

    assert list_cells(report, "date", "billCount") == [(FRIDAY, 1), (THURSDAY, 1)]


def test_hours_continue_past_midnight_without_gaps(owner, dosa, time_machine):
    for date, time in ((THURSDAY, "23:10"), (FRIDAY, "01:10")):
        time_machine.move_to(format_ist_time(date, time))
        settle_bill(owner, create_bill(owner, dosa))

    assert get_summary(owner)["hourlySales"] == [
        {"hour": 23, "netSales": "252.00"},
        {"hour": 0, "netSales": "0.00"},
        {"hour": 1, "netSales": "252.00"},
    ]


def test_default_date_stays_today_after_close(owner):
    close_day(owner)

    assert get_summary(owner)["businessDate"] == THURSDAY
