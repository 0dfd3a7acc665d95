"""Bills, payments and the sales ledger. The database refuses to delete a bill or a payment."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Identity, Index, Numeric, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from parchi.billing.schemas import BillHeader, BillLine, BillStatus, BillTax, PaymentMode
from parchi.clock import get_current_time
from parchi.models import Base, JsonDocument, create_foreign_key
from parchi.money import ZERO
from parchi.orders.schemas import OrderType
from parchi.printing.models import PrintableRecord


class Payment(Base, kw_only=True):
    """Adds to its mode's total on `business_date`, and subtracts on `reversal_business_date`."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount_positive"),
        Index(None, "outlet_id", "business_date"),
        Index(
            "ix_payments_reversed",
            "outlet_id",
            "reversal_business_date",
            postgresql_where=text("reversal_business_date IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    outlet_id: Mapped[UUID] = mapped_column(create_foreign_key("outlets.id"))
    bill_id: Mapped[UUID] = mapped_column(create_foreign_key("bills.id"), index=True)
    sort_order: Mapped[int]
    mode: Mapped[PaymentMode]
    amount: Mapped[Decimal]
    reference: Mapped[str | None] = mapped_column(default=None)
    business_date: Mapped[date]
    reversal_business_date: Mapped[date | None] = mapped_column(default=None)
    voided: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default_factory=get_current_time)
    created_by: Mapped[UUID] = mapped_column(create_foreign_key("members.id"))


class Bill(PrintableRecord, kw_only=True):
    __tablename__ = "bills"
    __table_args__ = (
        UniqueConstraint("outlet_id", "number"),
        Index("uq_bills_order", "order_id", unique=True, postgresql_where=text("status <> 'void'")),
        CheckConstraint(
            "LEAST(subtotal, discount, taxable_amount, tax, total, change_amount) >= 0",
            name="amounts_not_negative",
        ),
        CheckConstraint("discount <= subtotal", name="discount_within_subtotal"),
        CheckConstraint("total = taxable_amount + tax + round_off", name="total_equals_parts"),
        Index(None, "outlet_id", "business_date", "number"),
        Index(None, "outlet_id", "live_until"),
        Index(
            "ix_bills_void", "outlet_id", "business_date", postgresql_where=text("status = 'void'")
        ),
        Index(
            "ix_bills_refunded",
            "outlet_id",
            "refund_business_date",
            postgresql_where=text("refund_business_date IS NOT NULL"),
        ),
    )

    order_id: Mapped[UUID] = mapped_column(create_foreign_key("orders.id"))
    number: Mapped[int]
    business_date: Mapped[date]
    status: Mapped[BillStatus] = mapped_column(default=BillStatus.UNPAID)
    created_at: Mapped[datetime] = mapped_column(default_factory=get_current_time)
    created_by: Mapped[UUID] = mapped_column(create_foreign_key("members.id"))
    live_until: Mapped[datetime | None] = mapped_column(default=None)

    header: Mapped[BillHeader] = mapped_column(JsonDocument(BillHeader))
    lines: Mapped[list[BillLine]] = mapped_column(JsonDocument(list[BillLine]))
    subtotal: Mapped[Decimal]
    discount: Mapped[Decimal]
    discount_percent: Mapped[Decimal | None]
    discount_reason: Mapped[str] = mapped_column(default="")
    taxable_amount: Mapped[Decimal]
    taxes: Mapped[list[BillTax]] = mapped_column(JsonDocument(list[BillTax]))
    tax: Mapped[Decimal]
    round_off: Mapped[Decimal]
    total: Mapped[Decimal]

    settled_at: Mapped[datetime | None] = mapped_column(default=None)
    change_amount: Mapped[Decimal] = mapped_column(default=ZERO)
    payments: Mapped[list[Payment]] = relationship(
        order_by=Payment.sort_order, lazy="joined", default_factory=list
    )

    voided_at: Mapped[datetime | None] = mapped_column(default=None)
    voided_by: Mapped[UUID | None] = mapped_column(create_foreign_key("members.id"), default=None)
    voided_by_name: Mapped[str | None] = mapped_column(default=None)
    void_reason: Mapped[str] = mapped_column(default="")
    is_written_off: Mapped[bool] = mapped_column(default=False)
    refund_business_date: Mapped[date | None] = mapped_column(default=None)

    @property
    def label(self) -> str:
        return f"Bill {self.number}"


class LedgerEntry(Base, kw_only=True):
    """A narrow row that reports sum without a join. A refund has negative amounts."""

    __abstract__ = True

    id: Mapped[int] = mapped_column(
        BigInteger, Identity(), primary_key=True, init=False, sort_order=-1
    )
    # Copied from the bill, whose own foreign key covers it.
    outlet_id: Mapped[UUID] = mapped_column(sort_order=-1)
    bill_id: Mapped[UUID] = mapped_column(create_foreign_key("bills.id"), sort_order=-1)
    business_date: Mapped[date] = mapped_column(sort_order=-1)
    is_refund: Mapped[bool] = mapped_column(sort_order=-1)


class Sale(LedgerEntry, kw_only=True):
    """The settlement or the refund of one bill."""

    __tablename__ = "sales"
    __table_args__ = (Index(None, "outlet_id", "business_date"),)

    local_hour: Mapped[int]
    waiter_id: Mapped[UUID]
    waiter_name: Mapped[str]
    order_type: Mapped[OrderType]
    # From the order's first line to its settlement. Null for a refund.
    order_duration_seconds: Mapped[int | None]
    subtotal: Mapped[Decimal]
    discount: Mapped[Decimal]
    taxable_amount: Mapped[Decimal]
    tax: Mapped[Decimal]
    round_off: Mapped[Decimal]
    total: Mapped[Decimal]


class SaleLine(LedgerEntry, kw_only=True):
    __tablename__ = "sale_lines"
    __table_args__ = (Index(None, "outlet_id", "business_date"),)

    menu_item_id: Mapped[UUID]
    name: Mapped[str]
    category_name: Mapped[str]
    qty: Mapped[int]
    amount: Mapped[Decimal]


class SaleTax(LedgerEntry, kw_only=True):
    __tablename__ = "sale_taxes"
    __table_args__ = (Index(None, "outlet_id", "business_date"),)

    name: Mapped[str]
    # CGST and SGST are half of a rate with two decimal places.
    rate: Mapped[Decimal] = mapped_column(Numeric(6, 3))
    taxable_amount: Mapped[Decimal]
    amount: Mapped[Decimal]
