from decimal import Decimal

from parchi.audit.schemas import AuditAction
from parchi.audit.service import record_audit_entry


def audit_price_change(subject: str, old_price: Decimal, new_price: Decimal) -> None:
    if new_price != old_price:
        record_audit_entry(
            AuditAction.PRICE_CHANGED, subject, old_value=str(old_price), new_value=str(new_price)
        )
