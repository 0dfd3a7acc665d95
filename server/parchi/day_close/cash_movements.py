from parchi.day_close.models import CashMovement
from parchi.day_close.periods import check_date_open
from parchi.day_close.schemas import CreateCashMovementRequest
from parchi.extensions import db
from parchi.outlets.access import get_current_member, get_current_outlet
from parchi.outlets.numbering import get_business_date


def create_cash_movement(request: CreateCashMovementRequest) -> CashMovement:
    outlet = get_current_outlet()
    member = get_current_member()
    current_date = get_business_date(outlet)
    business_date = request.business_date or current_date
    check_date_open(outlet, business_date, latest_date=current_date)
    movement = CashMovement(
        id=request.id,
        outlet_id=outlet.id,
        business_date=business_date,
        direction=request.direction,
        amount=request.amount,
        reason=request.reason,
        member_id=member.id,
        member_name=member.display_name,
    )
    db.session.add(movement)
    return movement
