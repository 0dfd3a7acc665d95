"""Ordering shortcuts derived from the outlet's latest KOTs."""

from sqlalchemy import func, select

from parchi.extensions import db
from parchi.kots.models import Kot
from parchi.orders.models import OrderLine
from parchi.orders.schemas import OrderSuggestionsResponse
from parchi.outlets.access import get_current_member

SAMPLE_KOT_COUNT = 500
POPULAR_ITEM_COUNT = 15
RECENT_NOTE_COUNT = 8


def get_order_suggestions() -> OrderSuggestionsResponse:
    latest_kots = (
        select(Kot.id)
        .where(Kot.outlet_id == get_current_member().outlet_id)
        .order_by(Kot.business_date.desc(), Kot.number.desc())
        .limit(SAMPLE_KOT_COUNT)
    )
    is_sampled = OrderLine.kot_id.in_(latest_kots) & ~OrderLine.cancelled
    popular_items = (
        select(OrderLine.menu_item_id)
        .where(is_sampled)
        .group_by(OrderLine.menu_item_id)
        .order_by(func.sum(OrderLine.qty).desc(), OrderLine.menu_item_id)
        .limit(POPULAR_ITEM_COUNT)
    )
    recent_notes = (
        select(OrderLine.note)
        .where(is_sampled, OrderLine.note != "")
        .group_by(OrderLine.note)
        .order_by(func.max(OrderLine.version).desc(), OrderLine.note)
        .limit(RECENT_NOTE_COUNT)
    )
    return OrderSuggestionsResponse(
        popular_menu_item_ids=list(db.session.scalars(popular_items)),
        recent_notes=list(db.session.scalars(recent_notes)),
    )
