import math
from dataclasses import replace
from decimal import Decimal
from fractions import Fraction

from hypothesis import given
from hypothesis import strategies as st

from parchi.billing.calculation import TaxSettings, allocate_amount, calculate_bill
from tests.billing.builders import build_taxable_line
from tests.billing.strategies import amounts, seeded

percents = st.decimals(0, 100, places=2)
outlet_rates = st.decimals(0, 28, places=2)
weight_lists = st.lists(amounts, min_size=1, max_size=8).filter(any)
line_lists = st.lists(
    st.builds(build_taxable_line, amounts)
    | st.builds(build_taxable_line, amounts, st.sampled_from([None, "GST", "VAT"]), percents),
    max_size=8,
)


def create_settings_strategy(**fixed_values):
    strategy = st.builds(
        TaxSettings,
        tax_rate=outlet_rates,
        has_gstin=st.booleans(),
        prices_include_tax=st.booleans(),
        round_total=st.booleans(),
        is_bill_of_supply=st.booleans(),
    )
    return strategy.map(lambda tax_settings: replace(tax_settings, **fixed_values))


def create_bill_strategy(**fixed_values):
    tax_settings = create_settings_strategy(**fixed_values)
    return st.builds(calculate_bill, line_lists, tax_settings, discount_percent=percents)


def round_fraction(value):
    """Round half-up to two places with exact rational arithmetic, independently of Decimal."""
    return Fraction(math.floor(value * 100 + Fraction(1, 2)), 100)


@seeded
@given(st.lists(amounts, max_size=8), outlet_rates, percents)
def test_default_outlet_follows_single_tax_formula(line_amounts, tax_rate, discount_percent):
    subtotal = Fraction(sum(line_amounts))
    discount = round_fraction(subtotal * Fraction(discount_percent) / 100)
    tax = round_fraction((subtotal - discount) * Fraction(tax_rate) / 100)

    bill = calculate_bill(
        [build_taxable_line(amount) for amount in line_amounts],
        TaxSettings(tax_rate=tax_rate),
        discount_percent=discount_percent,
    )

    assert (bill.discount, bill.tax, bill.total) == (discount, tax, subtotal - discount + tax)


@seeded
@given(create_bill_strategy(prices_include_tax=False))
def test_printed_rows_sum_to_total(bill):
    line_sum = sum(line.amount for line in bill.lines)
    tax_sum = sum(tax.amount for tax in bill.taxes)

    assert line_sum - bill.discount + tax_sum + bill.round_off == bill.total


@seeded
@given(create_bill_strategy(prices_include_tax=True, round_total=False))
def test_inclusive_tax_does_not_change_amount_due(bill):
    assert bill.total == bill.subtotal - bill.discount


@seeded
@given(create_bill_strategy())
def test_amounts_are_non_negative_with_two_decimals(bill):
    values = [bill.subtotal, bill.discount, bill.taxable_amount, bill.tax, bill.total]
    values += [value for tax in bill.taxes for value in (tax.taxable_amount, tax.amount)]

    assert all(not value.is_signed() and value.as_tuple().exponent == -2 for value in values)


@seeded
@given(create_bill_strategy(has_gstin=True, is_bill_of_supply=False))
def test_cgst_equals_sgst(bill):
    central_taxes = [(tax.rate, tax.amount) for tax in bill.taxes if tax.name == "CGST"]
    state_taxes = [(tax.rate, tax.amount) for tax in bill.taxes if tax.name == "SGST"]

    assert central_taxes == state_taxes


@seeded
@given(create_bill_strategy(is_bill_of_supply=False))
def test_each_tax_is_its_rate_of_its_taxable_amount(bill):
    errors = [abs(tax.amount - tax.taxable_amount * tax.rate / 100) for tax in bill.taxes]

    assert all(error <= Decimal("0.01") for error in errors)


@seeded
@given(create_bill_strategy(round_total=True))
def test_rounded_total_is_nearest_whole_unit(bill):
    assert bill.total % 1 == 0
    assert Decimal("-0.50") < bill.round_off <= Decimal("0.50")


@seeded
@given(line_lists, create_settings_strategy(), percents)
def test_line_order_does_not_affect_taxes(lines, tax_settings, discount_percent):
    forward_bill = calculate_bill(lines, tax_settings, discount_percent=discount_percent)
    reversed_bill = calculate_bill(lines[::-1], tax_settings, discount_percent=discount_percent)

    assert forward_bill.taxes == reversed_bill.taxes


@seeded
@given(line_lists, create_settings_strategy())
def test_full_discount_gives_zero_total(lines, tax_settings):
    assert calculate_bill(lines, tax_settings, discount_percent=Decimal(100)).total == 0


@seeded
@given(amounts, weight_lists)
def test_allocated_shares_sum_exactly(amount, weights):
    assert sum(allocate_amount(amount, weights)) == amount


@seeded
@given(amounts, weight_lists)
def test_allocated_share_is_within_one_minor_unit_of_exact_share(amount, weights):
    shares = allocate_amount(amount, weights)

    for share, weight in zip(shares, weights, strict=True):
        exact_share = Fraction(amount) * Fraction(weight) / Fraction(sum(weights))
        assert abs(Fraction(share) - exact_share) < Fraction(1, 100)
