"""Staff administration within one outlet."""

from uuid import UUID

from sqlalchemy import bindparam, select

from parchi.audit.schemas import AuditAction
from parchi.audit.service import record_audit_entry
from parchi.error_codes import ErrorCode
from parchi.errors import ConflictError
from parchi.extensions import db
from parchi.outlets.access import check_role, get_current_member, get_outlet_record
from parchi.outlets.events import publish_record
from parchi.outlets.models import Member
from parchi.outlets.roles import ALL_ROLES, Role
from parchi.outlets.schemas import MemberResponse, MemberStatus, UpdateMemberRequest
from parchi.outlets.write_log import EventType

MEMBERS_QUERY = (
    select(Member)
    .where(Member.outlet_id == bindparam("outlet_id"), Member.status != MemberStatus.REMOVED)
    .order_by(Member.display_name)
)


def publish_member(member: Member) -> None:
    publish_record(
        EventType.MEMBER_UPDATED, member, MemberResponse, roles=(Role.OWNER,), member_id=member.id
    )


def list_members(outlet_id: UUID) -> list[Member]:
    """Return the outlet's pending and active members."""
    return list(db.session.scalars(MEMBERS_QUERY, {"outlet_id": outlet_id}))


def list_owners(outlet_id: UUID) -> list[Member]:
    return [member for member in list_members(outlet_id) if describe_access(member) is Role.OWNER]


def update_member(member_id: UUID, request: UpdateMemberRequest) -> Member:
    caller = reload_current_member()
    is_own_name_change = member_id == caller.id and request.model_fields_set == {"display_name"}
    check_role(caller, ALL_ROLES if is_own_name_change else (Role.OWNER,))
    return apply_member_changes(get_outlet_record(Member, member_id), request)


def remove_current_member() -> Member:
    request = UpdateMemberRequest(status=MemberStatus.REMOVED)
    return apply_member_changes(reload_current_member(), request)


def reload_current_member() -> Member:
    """Read the caller again, because it was authorized before the outlet was locked."""
    member = get_current_member()
    db.session.refresh(member)
    return member


def apply_member_changes(member: Member, request: UpdateMemberRequest) -> Member:
    previous_access = describe_access(member)
    request.apply_changes(member)
    access = describe_access(member)
    if access != previous_access:
        check_owner_remains(member)
        record_audit_entry(
            AuditAction.ROLE_CHANGED,
            member.display_name,
            old_value=previous_access,
            new_value=access,
        )
    publish_member(member)
    return member


def describe_access(member: Member) -> Role | MemberStatus:
    """Return an active member's role, or the status of any other member."""
    return member.role if member.status is MemberStatus.ACTIVE else member.status


def check_owner_remains(changed_member: Member) -> None:
    if not list_owners(changed_member.outlet_id):
        message = f"member_id={changed_member.id} is the last owner; add another owner first"
        raise ConflictError(ErrorCode.LAST_OWNER, message)
