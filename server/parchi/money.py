from decimal import ROUND_HALF_UP, Decimal

ZERO = Decimal("0.00")
MINOR_UNIT = Decimal("0.01")


def round_money(amount: Decimal) -> Decimal:
    """Round half-up to two decimal places."""
    return amount.quantize(MINOR_UNIT, rounding=ROUND_HALF_UP)
