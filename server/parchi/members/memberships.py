"""How a signed-in user becomes a member: by creating an outlet or by asking to join one."""

from uuid import UUID, uuid4, uuid5

from sqlalchemy import select

from parchi import limits
from parchi.auth.models import User
from parchi.error_codes import ErrorCode
from parchi.errors import InvalidInputError, NotFoundError
from parchi.extensions import db
from parchi.members.service import list_members, publish_member
from parchi.outlets.models import Member, Outlet
from parchi.outlets.roles import Role
from parchi.outlets.schemas import (
    CreateOutletRequest,
    MemberResponse,
    MembershipResponse,
    MemberStatus,
)
from parchi.outlets.service import find_outlet_id, generate_join_code
from parchi.record_rules import check_record_count

MAX_OUTLETS_PER_USER = 250
MAX_MEMBERS_PER_OUTLET = 500


def list_memberships(user_id: UUID) -> list[MembershipResponse]:
    query = (
        select(Member, Outlet.name)
        .join(Outlet)
        .where(Member.user_id == user_id, Member.status != MemberStatus.REMOVED)
        .order_by(Outlet.name)
    )
    return [
        MembershipResponse(**dict(MemberResponse.model_validate(member)), outlet_name=outlet_name)
        for member, outlet_name in db.session.execute(query)
    ]


def get_membership(user_id: UUID, member_id: UUID) -> Member:
    member = db.session.get(Member, member_id)
    if member is None or member.user_id != user_id:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"the user has no membership with id={member_id}")
    return member


def create_outlet(user: User, request: CreateOutletRequest, idempotency_key: str | None) -> Outlet:
    """Insert an outlet owned by `user`, or return the one that `idempotency_key` created."""
    # There is no outlet row to lock yet, so the user's row serializes concurrent retries.
    db.session.refresh(user, with_for_update={"key_share": True})
    outlet_id = uuid4() if idempotency_key is None else uuid5(user.id, idempotency_key)
    if outlet := db.session.get(Outlet, outlet_id):
        return outlet

    check_outlet_limit(user, field="name")
    settings = request.model_dump(exclude={"display_name"}, by_alias=False)
    outlet = Outlet(id=outlet_id, join_code=generate_join_code(), **settings)
    db.session.add(outlet)
    owner = add_pending_member(outlet_id, user, request.display_name)
    owner.role, owner.status = Role.OWNER, MemberStatus.ACTIVE
    return outlet


def resolve_join_code(join_code: str) -> UUID:
    outlet_id = find_outlet_id(join_code)
    if outlet_id is None:
        message = f"no outlet has join_code={join_code}"
        raise InvalidInputError(ErrorCode.INVALID_JOIN_CODE, message, field="code")
    return outlet_id


def join_outlet(outlet_id: UUID, user: User, display_name: str | None) -> Member:
    """Ask for the owner's approval. A pending or active membership is returned unchanged."""
    query = select(Member).where(Member.outlet_id == outlet_id, Member.user_id == user.id)
    member = db.session.scalar(query)
    if member is not None and member.status is not MemberStatus.REMOVED:
        return member

    check_outlet_limit(user, field="code")
    check_record_count(len(list_members(outlet_id)) + 1, MAX_MEMBERS_PER_OUTLET, field="code")
    if member is None:
        member = add_pending_member(outlet_id, user, display_name)
    else:
        member.role, member.status = Role.WAITER, MemberStatus.PENDING
        member.display_name = display_name or member.display_name
    publish_member(member)
    return member


def add_pending_member(outlet_id: UUID, user: User, display_name: str | None) -> Member:
    member = Member(
        outlet_id=outlet_id,
        user_id=user.id,
        email=user.email,
        display_name=display_name or user.email.partition("@")[0][: limits.MAX_LABEL_LENGTH],
        role=Role.WAITER,
        status=MemberStatus.PENDING,
    )
    db.session.add(member)
    return member


def check_outlet_limit(user: User, *, field: str) -> None:
    check_record_count(len(list_memberships(user.id)) + 1, MAX_OUTLETS_PER_USER, field=field)
