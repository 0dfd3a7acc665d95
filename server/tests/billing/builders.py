from decimal import Decimal
from uuid import uuid4

from parchi.billing.calculation import TaxableLine
from parchi.billing.schemas import BillLine, PaymentRequest


def build_taxable_line(amount, tax_name=None, tax_rate=None):
    line = BillLine(
        menu_item_id=uuid4(),
        category_name="Mains",
        name="Thali",
        option_names=[],
        qty=1,
        unit_price=amount,
        amount=amount,
    )
    return TaxableLine(line, tax_name, None if tax_rate is None else Decimal(tax_rate))


def build_payment_request(mode, amount):
    return PaymentRequest(id=uuid4(), mode=mode, amount=amount)
