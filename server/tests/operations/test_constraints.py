"""The database upholds these rules even for a statement that bypasses the services."""

import pytest
from sqlalchemy.exc import IntegrityError

from parchi.kots.models import Kot
from parchi.menu.models import MenuItem
from parchi.orders.models import Order, OrderLine
from parchi.outlets.models import Member
from tests.support.client import build_line


def test_kot_number_is_unique_within_business_date(outlet, waiter, dosa):
    order = waiter.open_order()
    first_kot = waiter.send_kot(order, [build_line(dosa)])
    second_kot = waiter.send_kot(order, [build_line(dosa)])
    duplicate = {"number": first_kot["number"], "business_date": first_kot["businessDate"]}

    with pytest.raises(IntegrityError, match="uq_kots_outlet_id_business_date_number"):
        outlet.update_row(Kot, second_kot["id"], **duplicate)


def test_table_has_one_active_order(outlet, waiter, table, dosa):
    waiter.open_order(table, [build_line(dosa)])
    other_order = waiter.open_order()

    with pytest.raises(IntegrityError, match="uq_orders_active_table"):
        outlet.update_row(Order, other_order["id"], table_id=table.id)


@pytest.mark.parametrize("fields", [{"qty": 0}, {"price_snapshot": -1}])
def test_line_values_stay_in_range(outlet, waiter, dosa, fields):
    [line] = waiter.open_order(lines=[build_line(dosa)])["lines"]

    with pytest.raises(IntegrityError, match="ck_order_lines"):
        outlet.update_row(OrderLine, line["id"], **fields)


def test_item_price_is_not_negative(outlet, dosa):
    with pytest.raises(IntegrityError, match="ck_menu_items_price_not_negative"):
        outlet.update_row(MenuItem, dosa.id, price=-1)


def test_tax_rate_stays_in_range(outlet):
    with pytest.raises(IntegrityError, match="ck_outlets_tax_rate_range"):
        outlet.update_settings(tax_rate=29)


def test_join_code_is_unique(outlet, other_outlet):
    with pytest.raises(IntegrityError, match="uq_outlets_join_code"):
        outlet.update_settings(join_code=other_outlet.record.join_code)


def test_user_has_one_membership_per_outlet(outlet, owner, waiter):
    with pytest.raises(IntegrityError, match="uq_members_outlet_id_user_id"):
        outlet.update_row(Member, waiter.member.id, user_id=owner.member.user_id)
