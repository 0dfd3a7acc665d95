from decimal import Decimal

import pytest

from parchi.billing.models import Sale, SaleLine, SaleTax
from tests.support.billing import (
    correct_payment,
    create_bill,
    get_amount_by_mode,
    get_day_totals,
    settle_bill,
    void_bill,
    write_off_bill,
)
from tests.support.dates import FRIDAY, THURSDAY, format_ist_time

NO_PAYMENTS = {"upi": "0.00", "card": "0.00", "cash": "0.00"}


def get_mode_totals(client, business_date):
    return get_amount_by_mode(get_day_totals(client, date=business_date)["payments"])


def test_mode_totals_exclude_change(counter, settled_bill):
    assert get_mode_totals(counter, THURSDAY) == NO_PAYMENTS | {"upi": "200.00", "cash": "52.00"}


def test_sales_count_only_settled_bills(counter, dosa, settled_bill):
    create_bill(counter, dosa)

    totals = get_day_totals(counter)

    assert (totals["billCount"], totals["sales"]) == (1, "252.00")


def test_other_outlet_sales_are_excluded(other_outlet, settled_bill):
    assert get_mode_totals(other_outlet.create_client("owner"), THURSDAY) == NO_PAYMENTS


def test_bill_counts_on_its_date_of_settlement(time_machine, counter, bill):
    time_machine.move_to(format_ist_time(FRIDAY))

    settle_bill(counter, bill)

    sales = [get_day_totals(counter, date=date)["sales"] for date in (THURSDAY, FRIDAY)]
    assert sales == ["0.00", "252.00"]


def test_sale_records_local_hour_and_order_duration(time_machine, outlet, counter, bill):
    time_machine.move_to(format_ist_time(THURSDAY, "14:30"))

    settle_bill(counter, bill)

    [sale] = outlet.list_rows(Sale)
    assert (sale.local_hour, sale.order_duration_seconds) == (14, 90 * 60)


class TestOpenDay:
    def test_void_bill_is_excluded(self, owner, bill):
        empty_totals = get_day_totals(owner)
        settle_bill(owner, bill)

        void_bill(owner, bill)

        assert get_day_totals(owner) == empty_totals

    def test_void_removes_only_its_own_ledger_entries(self, outlet, owner, dosa, settled_bill):
        other_bill = settle_bill(owner, create_bill(owner, dosa))

        void_bill(owner, settled_bill)

        entries = [row for model in (Sale, SaleLine, SaleTax) for row in outlet.list_rows(model)]
        assert [str(entry.bill_id) for entry in entries] == [other_bill["id"]] * 3

    def test_later_void_changes_the_original_date(self, time_machine, owner, settled_bill):
        time_machine.move_to(format_ist_time(FRIDAY))

        void_bill(owner, settled_bill)

        assert get_mode_totals(owner, THURSDAY) == NO_PAYMENTS
        assert get_mode_totals(owner, FRIDAY) == NO_PAYMENTS

    def test_correction_moves_amount_between_modes(self, owner, settled_bill):
        correct_payment(owner, settled_bill["payments"][0], "cash")

        assert get_mode_totals(owner, THURSDAY) == NO_PAYMENTS | {"cash": "252.00"}


class TestClosedDay:
    @pytest.fixture
    def closed_totals(self, outlet, owner, settled_bill):
        outlet.update_settings(last_closed_business_date=THURSDAY)
        return get_day_totals(owner, date=THURSDAY)

    def test_void_leaves_totals_unchanged(self, owner, settled_bill, closed_totals):
        void_bill(owner, settled_bill)

        assert get_day_totals(owner, date=THURSDAY) == closed_totals

    def test_void_is_a_refund_on_the_current_date(self, owner, settled_bill, closed_totals):
        void_bill(owner, settled_bill)

        assert get_day_totals(owner, date=FRIDAY) == {
            "billCount": 0,
            "sales": "0.00",
            "refundCount": 1,
            "refunds": "252.00",
            "netSales": "-252.00",
            "payments": [
                {"mode": "upi", "amount": "-200.00"},
                {"mode": "card", "amount": "0.00"},
                {"mode": "cash", "amount": "-52.00"},
            ],
        }

    @pytest.mark.parametrize(("model", "amount"), [(SaleLine, "240.00"), (SaleTax, "12.00")])
    def test_refund_negates_entries(self, outlet, owner, bill, closed_totals, model, amount):
        void_bill(owner, bill)

        amount_by_date = {str(row.business_date): row.amount for row in outlet.list_rows(model)}
        assert amount_by_date == {THURSDAY: Decimal(amount), FRIDAY: -Decimal(amount)}

    def test_correction_leaves_totals_unchanged(self, owner, settled_bill, closed_totals):
        correct_payment(owner, settled_bill["payments"][0], "card")

        assert get_day_totals(owner, date=THURSDAY) == closed_totals

    def test_correction_counts_on_the_current_date(self, owner, settled_bill, closed_totals):
        correct_payment(owner, settled_bill["payments"][0], "card")

        expected_totals = {"upi": "-200.00", "card": "200.00", "cash": "0.00"}
        assert get_mode_totals(owner, FRIDAY) == expected_totals

    def test_refund_reverses_a_corrected_payment_once(self, owner, settled_bill, closed_totals):
        correct_payment(owner, settled_bill["payments"][0], "card")

        void_bill(owner, settled_bill)

        expected_totals = {"upi": "-200.00", "card": "0.00", "cash": "-52.00"}
        assert get_mode_totals(owner, FRIDAY) == expected_totals

    @pytest.mark.parametrize("resolve_bill", [settle_bill, void_bill, write_off_bill])
    def test_unpaid_bill_moves_to_the_current_date(self, outlet, owner, bill, resolve_bill):
        outlet.update_settings(last_closed_business_date=THURSDAY)

        assert resolve_bill(owner, bill)["businessDate"] == str(FRIDAY)
