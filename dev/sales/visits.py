"""Builds the records of a party's visit with the server's own numbering, pricing and ledger."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from random import Random
from uuid import uuid4

from flask import g
from time_machine import Traveller

from parchi.audit.schemas import AuditAction
from parchi.audit.service import record_audit_entry
from parchi.billing.calculation import calculate_bill
from parchi.billing.ledger import create_ledger_entries
from parchi.billing.models import Bill
from parchi.billing.payments import append_payment
from parchi.billing.preview import create_taxable_line, get_tax_settings
from parchi.billing.schemas import BillStatus, GenerateBillRequest, PaymentMode, PaymentRequest
from parchi.billing.service import create_header
from parchi.billing.states import publish_bill
from parchi.billing.voids import mark_bill_void
from parchi.clock import get_current_time
from parchi.extensions import db
from parchi.kots.models import Kot
from parchi.kots.schemas import KotHeader, KotKind, KotStatus
from parchi.kots.service import create_kot_line
from parchi.menu.models import Category, MenuItem
from parchi.orders.models import Order, OrderLine
from parchi.orders.schemas import OrderStatus, OrderType
from parchi.outlets import numbering
from parchi.outlets.models import Member, Outlet
from parchi.tables.models import Table

TAKEAWAY_PROBABILITY = 0.2
DISCOUNT_PROBABILITY = 0.07
CANCELLATION_PROBABILITY = 0.03
WRITE_OFF_PROBABILITY = 0.002
VOID_PROBABILITY = 0.005
PAYMENT_MODE_WEIGHTS = {PaymentMode.UPI: 60, PaymentMode.CASH: 25, PaymentMode.CARD: 15}
DISCOUNT_REASONS = ["Regular guest", "Birthday", "Food was late", "Staff meal"]
CANCELLATION_REASONS = ["Guest changed their mind", "Entered by mistake", "Took too long"]


@dataclass
class VisitFactory:
    """Bypasses the API, which would take minutes for a month of bills."""

    outlet: Outlet
    owner: Member
    cashier: Member
    waiters: Sequence[Member]
    tables: Sequence[Table]
    # In order of decreasing popularity.
    category_by_item: dict[MenuItem, Category]
    random: Random
    clock: Traveller

    def add_visit(self, closed_at: datetime) -> None:
        is_dine_in = bool(self.tables) and self.random.random() >= TAKEAWAY_PROBABILITY
        duration_minutes = self.random.triangular(25, 85, 40) if is_dine_in else 25
        self.clock.move_to(closed_at - timedelta(minutes=duration_minutes))
        items = self.choose_items()
        order = self.create_order(self.random.choice(self.tables) if is_dine_in else None, items)
        kot = self.create_kot(order)
        if len(order.lines) > 1 and self.random.random() < CANCELLATION_PROBABILITY:
            self.cancel_last_line(order, kot)
            items.pop()

        self.clock.move_to(closed_at)
        order.closed_at = closed_at
        bill = self.create_bill(order, items)
        db.session.add_all([order, kot, bill])
        if self.random.random() < WRITE_OFF_PROBABILITY:
            self.write_off_bill(bill, order)
        else:
            self.settle_bill(bill, order)

    def choose_items(self) -> list[MenuItem]:
        items = list(self.category_by_item)
        weights = [1 / (index + 5) for index in range(len(items))]
        choices = self.random.choices(items, weights, k=self.random.randint(1, 6))
        return list(dict.fromkeys(choices))

    def create_order(self, table: Table | None, items: Sequence[MenuItem]) -> Order:
        waiter = g.member = self.random.choice(self.waiters)
        order = Order(
            outlet_id=self.outlet.id,
            type=OrderType.DINE_IN if table else OrderType.TAKEAWAY,
            status=OrderStatus.SETTLED,
            table_id=table.id if table else None,
            token_number=None if table else numbering.allocate_token_number(self.outlet),
            waiter_id=waiter.id,
            waiter_name=waiter.display_name,
        )
        order.table = table
        order.lines = [
            OrderLine(
                order_id=order.id,
                sort_order=index,
                device_id=g.device_id,
                menu_item_id=item.id,
                name_snapshot=item.name,
                price_snapshot=item.price,
                qty=self.random.choice([1, 1, 1, 1, 2, 2, 3]),
            )
            for index, item in enumerate(items)
        ]
        for item in items:
            item.was_ordered = True
        return order

    def create_kot(self, order: Order) -> Kot:
        business_date, number = numbering.allocate_kot_number(self.outlet)
        ready_at = order.opened_at + timedelta(minutes=self.random.triangular(4, 22, 9))
        header = KotHeader(
            table_label=order.table_label,
            token_number=order.token_number,
            customer_name=None,
            waiter_name=order.waiter_name,
            station_name=None,
            original_kot_number=None,
            cancel_reason=None,
        )
        kot = Kot(
            outlet_id=self.outlet.id,
            order_id=order.id,
            number=number,
            business_date=business_date,
            kind=KotKind.NEW,
            status=KotStatus.READY,
            table_label=order.table_label,
            header=header,
            lines=[create_kot_line(line) for line in order.lines],
            created_by=order.waiter_id,
            ready_at=ready_at,
            live_until=ready_at,
        )
        for line in order.lines:
            line.kot_id, line.kot_line_id = kot.id, line.id
        return kot

    def cancel_last_line(self, order: Order, kot: Kot) -> None:
        line = order.lines[-1]
        line.cancelled = True
        line.cancel_reason = self.random.choice(CANCELLATION_REASONS)
        kot.lines[-1].cancelled_qty = line.qty
        record_audit_entry(
            AuditAction.LINE_CANCELLED,
            f"{line.qty} × {line.name_snapshot} on KOT {kot.number}",
            reason=line.cancel_reason,
            amount=line.price_snapshot * line.qty,
        )

    def create_bill(self, order: Order, items: Sequence[MenuItem]) -> Bill:
        g.member = self.cashier
        has_discount = self.random.random() < DISCOUNT_PROBABILITY
        amounts = calculate_bill(
            [
                create_taxable_line([line], self.category_by_item[item])
                for line, item in zip(order.active_lines, items, strict=True)
            ],
            get_tax_settings(self.outlet),
            discount_percent=Decimal(self.random.choice([5, 10, 15])) if has_discount else None,
        )
        request = GenerateBillRequest(id=uuid4())
        bill = Bill(
            id=request.id,
            outlet_id=self.outlet.id,
            order_id=order.id,
            number=numbering.allocate_bill_number(self.outlet),
            business_date=numbering.get_business_date(self.outlet),
            created_by=self.cashier.id,
            header=create_header(self.outlet, order, request),
            **dict(amounts),
        )
        if has_discount:
            reason = bill.discount_reason = self.random.choice(DISCOUNT_REASONS)
            action = AuditAction.DISCOUNT_APPLIED
            record_audit_entry(action, bill.label, reason=reason, amount=bill.discount)
        return bill

    def write_off_bill(self, bill: Bill, order: Order) -> None:
        g.member = self.owner
        order.status = OrderStatus.CANCELLED
        bill.is_written_off = True
        mark_bill_void(bill, "Guests left without paying", AuditAction.BILL_WRITTEN_OFF)

    def settle_bill(self, bill: Bill, order: Order) -> None:
        bill.status = BillStatus.SETTLED
        bill.settled_at = get_current_time()
        publish_bill(bill)
        if bill.total > 0:
            weights = list(PAYMENT_MODE_WEIGHTS.values())
            [mode] = self.random.choices(list(PAYMENT_MODE_WEIGHTS), weights)
            request = PaymentRequest(id=uuid4(), mode=mode, amount=bill.total)
            append_payment(bill, request, bill.business_date)
        if self.random.random() < VOID_PROBABILITY:
            self.void_bill(bill)
        else:
            db.session.add_all(create_ledger_entries(bill, order, self.outlet, bill.settled_at))

    def void_bill(self, bill: Bill) -> None:
        g.member = self.owner
        for payment in bill.payments:
            payment.reversal_business_date = bill.business_date
        mark_bill_void(bill, "Billed twice", AuditAction.BILL_VOIDED)
