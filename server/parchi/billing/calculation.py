"""Computes a bill's discount, taxes and total. No function here reads the database."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from parchi.billing.schemas import BillLine, BillPreviewResponse, BillTax
from parchi.error_codes import ErrorCode
from parchi.errors import InvalidInputError
from parchi.money import MINOR_UNIT, ZERO, round_money

DEFAULT_TAX_NAME = "Tax"
GST_NAME = "GST"
GST_COMPONENT_NAMES = ("CGST", "SGST")


@dataclass(frozen=True, kw_only=True)
class TaxSettings:
    tax_rate: Decimal
    has_gstin: bool = False
    prices_include_tax: bool = False
    round_total: bool = False
    is_bill_of_supply: bool = False


@dataclass(frozen=True)
class TaxableLine:
    """A bill line and its category's own tax. Without `tax_rate`, the outlet's tax applies."""

    line: BillLine
    tax_name: str | None = None
    tax_rate: Decimal | None = None


@dataclass(frozen=True, order=True)
class TaxRule:
    """A tax of `rate` percent, charged in equal parts under `component_names`."""

    rate: Decimal
    component_names: tuple[str, ...]


def calculate_bill(
    lines: Sequence[TaxableLine],
    settings: TaxSettings,
    *,
    discount_amount: Decimal | None = None,
    discount_percent: Decimal | None = None,
) -> BillPreviewResponse:
    """Return every amount of a bill. The order of `lines` does not affect them."""
    amount_by_rule = sum_amounts_by_rule(lines, settings)
    subtotal = sum(amount_by_rule.values(), ZERO)
    discount = calculate_discount(subtotal, discount_amount, discount_percent)
    discount_shares = allocate_amount(discount, list(amount_by_rule.values()))

    taxes: list[BillTax] = []
    for (rule, amount), discount_share in zip(amount_by_rule.items(), discount_shares, strict=True):
        taxes += calculate_taxes(amount - discount_share, rule, settings)
    tax = sum((component.amount for component in taxes), ZERO)

    taxable_amount = subtotal - discount - (tax if settings.prices_include_tax else ZERO)
    round_off = calculate_round_off(taxable_amount + tax) if settings.round_total else ZERO
    return BillPreviewResponse(
        lines=[taxable_line.line for taxable_line in lines],
        subtotal=subtotal,
        discount=discount,
        discount_percent=discount_percent,
        taxable_amount=taxable_amount,
        taxes=taxes,
        tax=tax,
        round_off=round_off,
        total=taxable_amount + tax + round_off,
    )


def sum_amounts_by_rule(
    lines: Sequence[TaxableLine], settings: TaxSettings
) -> dict[TaxRule, Decimal]:
    amount_by_rule: dict[TaxRule, Decimal] = defaultdict(Decimal)
    for taxable_line in lines:
        amount_by_rule[get_tax_rule(taxable_line, settings)] += taxable_line.line.amount
    return dict(sorted(amount_by_rule.items()))


def get_tax_rule(line: TaxableLine, settings: TaxSettings) -> TaxRule:
    """With a GSTIN, a tax that has no name or is named "GST" is charged as CGST and SGST."""
    name = None if line.tax_rate is None else line.tax_name
    rate = settings.tax_rate if line.tax_rate is None else line.tax_rate
    if settings.has_gstin and (name is None or name.upper() == GST_NAME):
        return TaxRule(rate, GST_COMPONENT_NAMES)
    return TaxRule(rate, (name or DEFAULT_TAX_NAME,))


def calculate_percentage(amount: Decimal, percent: Decimal) -> Decimal:
    return round_money(amount * percent / 100)


def calculate_discount(
    subtotal: Decimal, discount_amount: Decimal | None, discount_percent: Decimal | None
) -> Decimal:
    if discount_percent is not None:
        return calculate_percentage(subtotal, discount_percent)
    if discount_amount is not None and discount_amount > subtotal:
        raise InvalidInputError(
            ErrorCode.DISCOUNT_EXCEEDS_SUBTOTAL,
            f"discount_amount={discount_amount} exceeds subtotal={subtotal}",
            field="discountAmount",
            details={"subtotal": subtotal},
        )
    return discount_amount or ZERO


def allocate_amount(amount: Decimal, weights: Sequence[Decimal]) -> list[Decimal]:
    """Divide `amount` in proportion to `weights` by the largest remainder method."""
    total_weight = sum(weights, ZERO)
    if total_weight == 0:
        return [ZERO for _ in weights]
    divisions = [divmod(amount / MINOR_UNIT * weight, total_weight) for weight in weights]
    shares = [quotient * MINOR_UNIT for quotient, _ in divisions]
    remainders = [remainder for _, remainder in divisions]

    unallocated_unit_count = int((amount - sum(shares)) / MINOR_UNIT)
    indexes = sorted(range(len(weights)), key=lambda index: remainders[index], reverse=True)
    for index in indexes[:unallocated_unit_count]:
        shares[index] += MINOR_UNIT
    return shares


def calculate_taxes(amount: Decimal, rule: TaxRule, settings: TaxSettings) -> list[BillTax]:
    """Return the components of `rule` on `amount`, which is a sum of prices after discount."""
    if settings.is_bill_of_supply or rule.rate == 0:
        return []
    component_count = len(rule.component_names)
    component_rate = rule.rate / component_count
    if settings.prices_include_tax:
        component_tax = round_money(amount * component_rate / (100 + rule.rate))
        taxable_amount = amount - component_tax * component_count
    else:
        component_tax = calculate_percentage(amount, component_rate)
        taxable_amount = amount
    return [
        BillTax(name=name, rate=component_rate, taxable_amount=taxable_amount, amount=component_tax)
        for name in rule.component_names
    ]


def calculate_round_off(total: Decimal) -> Decimal:
    return total.to_integral_value(ROUND_HALF_UP) - total
