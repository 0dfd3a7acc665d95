from decimal import Decimal

from parchi.audit.models import AuditEntry
from parchi.audit.schemas import AuditAction
from parchi.extensions import db
from parchi.outlets.access import get_current_member, get_current_outlet
from parchi.outlets.numbering import get_business_date


def record_audit_entry(
    action: AuditAction,
    subject: str,
    *,
    reason: str = "",
    amount: Decimal | None = None,
    old_value: str | None = None,
    new_value: str | None = None,
) -> None:
    """Record the current member's action. The owner reads `subject`, such as "Bill 12"."""
    member = get_current_member()
    entry = AuditEntry(
        outlet_id=member.outlet_id,
        business_date=get_business_date(get_current_outlet()),
        member_id=member.id,
        member_name=member.display_name,
        action=action,
        subject=subject,
        reason=reason,
        amount=amount,
        old_value=old_value,
        new_value=new_value,
    )
    db.session.add(entry)
