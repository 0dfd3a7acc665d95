"""Authorizes a request and confines its queries to one outlet."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar
from uuid import UUID

from flask import Response, g, make_response, request
from sqlalchemy import Select, Uuid, and_, bindparam, select

from parchi.auth.models import DeviceSession
from parchi.auth.sessions import (
    SECURITY_SCHEME_NAME,
    create_revoked_session_error,
    document_route,
    read_session_id,
)
from parchi.error_codes import ErrorCode
from parchi.errors import ForbiddenError, InvalidInputError, NotFoundError
from parchi.extensions import db
from parchi.models import OutletRecord
from parchi.outlets.models import Member, Outlet
from parchi.outlets.roles import Role
from parchi.outlets.schemas import MemberStatus

OUTLET_ID_HEADER = "X-Outlet-Id"
ROLES_EXTENSION = "x-roles"

ParamsT = ParamSpec("ParamsT")
RecordT = TypeVar("RecordT", bound=OutletRecord)

SESSION_MEMBER_QUERY = (
    select(DeviceSession.device_id, Member)
    .outerjoin(
        Member,
        and_(Member.user_id == DeviceSession.user_id, Member.outlet_id == bindparam("outlet_id")),
    )
    .where(DeviceSession.id == bindparam("session_id"))
)


def require_role(
    *roles: Role,
) -> Callable[[Callable[ParamsT, object]], Callable[ParamsT, Response]]:
    """Admit active members of the X-Outlet-Id outlet who have one of `roles`."""

    def decorate_view(view: Callable[ParamsT, object]) -> Callable[ParamsT, Response]:
        @wraps(view)
        def authorize_request(*args: ParamsT.args, **kwargs: ParamsT.kwargs) -> Response:
            session_id = read_session_id()
            header_value = request.headers.get(OUTLET_ID_HEADER, "")
            outlet_id = parse_outlet_id(header_value, field=OUTLET_ID_HEADER)
            check_role(authenticate_member(session_id, outlet_id), roles)
            return make_response(view(*args, **kwargs))

        extensions = {ROLES_EXTENSION: list(roles)}
        return document_route(security=SECURITY_SCHEME_NAME, extensions=extensions)(
            authorize_request
        )

    return decorate_view


def parse_outlet_id(value: str, *, field: str) -> UUID:
    try:
        return UUID(value)
    except ValueError:
        message = f"{field} must be a UUID"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message, field=field) from None


def authenticate_member(session_id: UUID, outlet_id: UUID) -> Member:
    """Make the session's pending or active membership of the outlet the current member."""
    parameters = {"session_id": session_id, "outlet_id": outlet_id}
    row = db.session.execute(SESSION_MEMBER_QUERY, parameters).one_or_none()
    if row is None:
        raise create_revoked_session_error(session_id)
    device_id, member = row
    if member is None or member.status is MemberStatus.REMOVED:
        message = f"the user is not a member of outlet_id={outlet_id}"
        raise ForbiddenError(ErrorCode.OUTLET_FORBIDDEN, message)
    g.device_id = device_id
    set_current_member(member)
    return get_current_member()


def check_role(member: Member, roles: tuple[Role, ...]) -> None:
    if member.status is not MemberStatus.ACTIVE:
        message = f"member_id={member.id} has status={member.status}"
        raise ForbiddenError(ErrorCode.OUTLET_FORBIDDEN, message)
    if member.role not in roles:
        message = f"role={member.role} is not one of {', '.join(roles)}"
        raise ForbiddenError(ErrorCode.ROLE_FORBIDDEN, message)


def set_current_member(member: Member) -> None:
    g.member = member
    g.log_fields = {"outlet_id": str(member.outlet_id), "member_id": str(member.id)}


def get_current_member() -> Member:
    member: Member = g.member
    return member


def get_current_device_id() -> UUID:
    device_id: UUID = g.device_id
    return device_id


def get_current_outlet() -> Outlet:
    """Return the request's outlet. Inside the write transaction, its row is locked."""
    if "outlet" not in g:
        g.outlet = db.session.get_one(Outlet, get_current_member().outlet_id)
    outlet: Outlet = g.outlet
    return outlet


def select_outlet_records(model: type[RecordT]) -> Select[RecordT]:
    """Select the request outlet's rows.

    The outlet is read at execution, so a frequent query can be built once, as a module constant.
    """
    outlet_id = bindparam(None, type_=Uuid, callable_=lambda: get_current_member().outlet_id)
    return select(model).where(model.outlet_id == outlet_id)


def find_outlet_record(model: type[RecordT], record_id: UUID) -> RecordT | None:
    """Return the request outlet's record with `record_id`, including a tombstone."""
    record = db.session.get(model, record_id)
    if record is None or record.outlet_id != get_current_member().outlet_id:
        return None
    return record


def get_outlet_record(model: type[RecordT], record_id: UUID) -> RecordT:
    """Return the request outlet's record with `record_id`. A tombstone gets 404."""
    record = find_outlet_record(model, record_id)
    if record is None or getattr(record, "deleted", False):
        raise create_not_found_error(model, record_id)
    return record


def create_not_found_error(model: type[object], record_id: UUID) -> NotFoundError:
    message = f"{model.__name__} with id={record_id} does not exist in this outlet"
    return NotFoundError(ErrorCode.NOT_FOUND, message)
