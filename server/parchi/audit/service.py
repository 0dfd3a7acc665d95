from decimal import Decimal

from sqlalchemy import select

from parchi.audit.models import AuditEntry
from parchi.audit.schemas import AuditAction, AuditEntryQuery
from parchi.extensions import db
from parchi.outlets.access import get_current_member, get_current_outlet
from parchi.outlets.numbering import get_business_date
from parchi.pagination import fetch_descending_page
from parchi.schemas import Page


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


def list_audit_entries(filters: AuditEntryQuery) -> Page[AuditEntry]:
    query = select(AuditEntry).where(AuditEntry.outlet_id == get_current_member().outlet_id)
    if filters.action is not None:
        query = query.where(AuditEntry.action == filters.action)
    if filters.member_id is not None:
        query = query.where(AuditEntry.member_id == filters.member_id)
    if filters.start_date is not None:
        query = query.where(AuditEntry.business_date >= filters.start_date)
    if filters.end_date is not None:
        query = query.where(AuditEntry.business_date <= filters.end_date)
    return fetch_descending_page(query, AuditEntry.id, filters)
