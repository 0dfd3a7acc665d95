"""An outlet's settings and its join code."""

import secrets
from uuid import UUID

from sqlalchemy import select

from parchi.extensions import db
from parchi.outlets.access import create_not_found_error, get_current_member, get_current_outlet
from parchi.outlets.events import publish_record
from parchi.outlets.models import Outlet
from parchi.outlets.roles import Role
from parchi.outlets.schemas import OutletResponse, StaffOutletResponse, UpdateOutletRequest
from parchi.outlets.write_log import EventType

# Omits 0, 1, I and O, which are easily misread.
JOIN_CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
JOIN_CODE_LENGTH = 6
STAFF_ROLES = tuple(role for role in Role if role is not Role.OWNER)


def publish_outlet(outlet: Outlet) -> None:
    publish_record(EventType.OUTLET_UPDATED, outlet, OutletResponse, roles=(Role.OWNER,))
    publish_record(EventType.OUTLET_UPDATED, outlet, StaffOutletResponse, roles=STAFF_ROLES)


def build_outlet_response(outlet: Outlet) -> OutletResponse:
    """Return the outlet as the current member may see it."""
    is_owner = get_current_member().role is Role.OWNER
    return (OutletResponse if is_owner else StaffOutletResponse).model_validate(outlet)


def get_outlet(outlet_id: UUID) -> Outlet:
    outlet = get_current_outlet()
    if outlet.id != outlet_id:
        raise create_not_found_error(Outlet, outlet_id)
    return outlet


def update_outlet(outlet_id: UUID, request: UpdateOutletRequest) -> Outlet:
    outlet = get_outlet(outlet_id)
    request.apply_changes(outlet)
    publish_outlet(outlet)
    return outlet


def replace_join_code(outlet_id: UUID) -> Outlet:
    outlet = get_outlet(outlet_id)
    outlet.join_code = generate_join_code()
    publish_outlet(outlet)
    return outlet


def find_outlet_id(join_code: str) -> UUID | None:
    return db.session.scalar(select(Outlet.id).where(Outlet.join_code == join_code))


def generate_join_code() -> str:
    while True:
        join_code = "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))
        if find_outlet_id(join_code) is None:
            return join_code
