from decimal import Decimal

import pytest

from parchi.billing.calculation import TaxSettings, allocate_amount, calculate_bill
from parchi.errors import InvalidInputError
from tests.billing.builders import build_taxable_line


def calculate_json(lines, tax_rate="5.00", discount_amount=None, discount_percent=None, **settings):
    result = calculate_bill(
        lines,
        TaxSettings(tax_rate=Decimal(tax_rate), **settings),
        discount_amount=discount_amount and Decimal(discount_amount),
        discount_percent=discount_percent and Decimal(discount_percent),
    )
    return result.model_dump(mode="json")


def list_taxes(bill):
    return [
        (tax["name"], tax["rate"], tax["taxableAmount"], tax["amount"]) for tax in bill["taxes"]
    ]


def test_tax_is_added_to_subtotal():
    bill = calculate_json([build_taxable_line("240.00")])

    assert (bill["subtotal"], bill["tax"], bill["total"]) == ("240.00", "12.00", "252.00")


def test_tax_rounds_half_up():
    assert calculate_json([build_taxable_line("0.50")])["tax"] == "0.03"


def test_tax_is_rounded_once_for_all_lines():
    lines = [build_taxable_line("0.50"), build_taxable_line("0.50")]

    assert calculate_json(lines)["tax"] == "0.05"


def test_tax_applies_after_discount():
    bill = calculate_json([build_taxable_line("240.00")], discount_amount="40.00")

    assert (bill["tax"], bill["total"]) == ("10.00", "210.00")


def test_percent_discount_is_rounded_before_tax():
    bill = calculate_json([build_taxable_line("100.11")], discount_percent="10.00")

    assert (bill["discount"], bill["tax"], bill["total"]) == ("10.01", "4.51", "94.61")


def test_discount_above_subtotal_is_refused():
    with pytest.raises(
        InvalidInputError, match=r"discount_amount=300\.00 exceeds subtotal=240\.00"
    ):
        calculate_json([build_taxable_line("240.00")], discount_amount="300.00")


def test_zero_rate_has_no_tax_line():
    assert calculate_json([build_taxable_line("240.00")], tax_rate="0.00")["taxes"] == []


def test_gstin_divides_tax_into_cgst_and_sgst():
    bill = calculate_json([build_taxable_line("240.00")], has_gstin=True)

    assert list_taxes(bill) == [
        ("CGST", "2.50", "240.00", "6.00"),
        ("SGST", "2.50", "240.00", "6.00"),
    ]


@pytest.mark.parametrize(("has_gstin", "expected_tax"), [(False, "5.05"), (True, "5.06")])
def test_cgst_and_sgst_are_rounded_separately(has_gstin, expected_tax):
    bill = calculate_json([build_taxable_line("101.00")], has_gstin=has_gstin)

    assert bill["tax"] == expected_tax


def test_inclusive_price_contains_its_gst():
    bill = calculate_json([build_taxable_line("100.00")], has_gstin=True, prices_include_tax=True)

    assert list_taxes(bill) == [
        ("CGST", "2.50", "95.24", "2.38"),
        ("SGST", "2.50", "95.24", "2.38"),
    ]
    assert (bill["taxableAmount"], bill["total"]) == ("95.24", "100.00")


def test_category_tax_replaces_gst():
    bill = calculate_json([build_taxable_line("500.00", "VAT", "35.00")], has_gstin=True)

    assert list_taxes(bill) == [("VAT", "35.00", "500.00", "175.00")]


@pytest.mark.parametrize("tax_name", [None, "GST", "gst"])
def test_category_gst_rate_is_divided(tax_name):
    bill = calculate_json([build_taxable_line("100.00", tax_name, "18.00")], has_gstin=True)

    assert list_taxes(bill) == [
        ("CGST", "9.00", "100.00", "9.00"),
        ("SGST", "9.00", "100.00", "9.00"),
    ]


def test_category_with_zero_rate_is_exempt():
    lines = [build_taxable_line("100.00"), build_taxable_line("20.00", tax_rate="0.00")]

    assert list_taxes(calculate_json(lines)) == [("Tax", "5.00", "100.00", "5.00")]


def test_discount_is_shared_between_taxes_in_proportion():
    lines = [build_taxable_line("100.00"), build_taxable_line("200.00", "VAT", "20.00")]

    bill = calculate_json(lines, discount_amount="100.00")

    assert list_taxes(bill) == [
        ("Tax", "5.00", "66.67", "3.33"),
        ("VAT", "20.00", "133.33", "26.67"),
    ]


def test_allocation_distributes_indivisible_remainder():
    shares = allocate_amount(Decimal("1.00"), [Decimal("10.00")] * 3)

    assert [str(share) for share in shares] == ["0.34", "0.33", "0.33"]


@pytest.mark.parametrize(
    ("amount", "expected_round_off", "expected_total"),
    [("110.00", "0.50", "116.00"), ("109.00", "-0.45", "114.00"), ("100.00", "0.00", "105.00")],
)
def test_total_rounds_half_up_to_whole_unit(amount, expected_round_off, expected_total):
    bill = calculate_json([build_taxable_line(amount)], round_total=True)

    assert (bill["roundOff"], bill["total"]) == (expected_round_off, expected_total)


def test_bill_of_supply_has_no_tax():
    bill = calculate_json([build_taxable_line("240.00")], has_gstin=True, is_bill_of_supply=True)

    assert (bill["taxes"], bill["total"]) == ([], "240.00")
