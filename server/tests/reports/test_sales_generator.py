"""The generator in dev/sales bypasses the API, so these tests check that its records agree."""

import subprocess
import sys

import pytest

from tests.reports.support import get_report
from tests.support.billing import create_bill
from tests.support.factories import OutletFactory
from tests.support.processes import SERVER_DIRECTORY, build_environment

# Long enough for the generator to copy weeks.
DAY_COUNT = 50
ALL_DATES = {"startDate": "2000-01-01", "limit": 200}


@pytest.fixture(autouse=True)
def freeze_time():
    """Overrides the package's fixture, because the generator's process uses the real clock."""


@pytest.fixture(scope="module")
def outlet(app, settings):
    outlet = OutletFactory(app)
    outlet.create_client("owner")
    outlet.create_item("Filter Coffee")
    outlet.create_table()
    subprocess.run(
        [sys.executable, "-m", "sales", str(outlet.id), f"--days={DAY_COUNT}", "--bills-per-day=4"],
        cwd=SERVER_DIRECTORY,
        env=build_environment(settings) | {"PYTHONPATH": str(SERVER_DIRECTORY.parent / "dev")},
        check=True,
    )
    return outlet


def test_every_past_day_has_sales(owner):
    assert len(get_report(owner, "sales-by-day", **ALL_DATES)["items"]) >= DAY_COUNT - 1


def test_payments_equal_sales(owner):
    net_sales = get_report(owner, "sales-by-day", **ALL_DATES)["totals"]["netSales"]

    assert get_report(owner, "payments", **ALL_DATES)["totals"]["amount"] == net_sales


def test_new_bill_continues_numbering(owner, dosa):
    bill_count = get_report(owner, "sales-by-day", **ALL_DATES)["totals"]["billCount"]
    void_count = len(get_report(owner, "voids", **ALL_DATES)["items"])

    assert create_bill(owner, dosa)["number"] == bill_count + void_count + 1
