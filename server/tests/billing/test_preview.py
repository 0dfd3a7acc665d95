from decimal import Decimal

import pytest

from parchi.menu.models import MenuItem
from tests.support.client import build_line, list_invalid_fields, read_error, read_success


def request_preview(client, order, **query):
    return client.get(f"/orders/{order['id']}/bill-preview", **query)


def get_preview(client, order, **query):
    return read_success(request_preview(client, order, **query))


def list_lines(preview):
    return [(line["qty"], line["optionNames"], line["amount"]) for line in preview["lines"]]


def test_preview_has_subtotal_tax_and_total(waiter, order):
    preview = get_preview(waiter, order)

    assert (preview["subtotal"], preview["tax"], preview["total"]) == ("240.00", "12.00", "252.00")


def test_preview_includes_unsent_lines(waiter, table, dosa):
    order = waiter.open_order(table, [build_line(dosa), build_line(dosa, held=True)])

    assert get_preview(waiter, order)["subtotal"] == "240.00"


def test_cancelled_quantity_is_excluded_from_subtotal(outlet, waiter, table):
    line = build_line(outlet.create_item("Biryani", "200.00"), 3)
    order = waiter.open_sent_order(table, [line])

    waiter.cancel_line(order, line, 2)

    assert get_preview(waiter, order)["subtotal"] == "200.00"


def test_price_change_does_not_affect_existing_lines(outlet, waiter, order, dosa):
    outlet.update_row(MenuItem, dosa.id, price=Decimal("150.00"))
    waiter.send_kot(order, [build_line(dosa)])

    assert list_lines(get_preview(waiter, order)) == [(2, [], "240.00"), (1, [], "150.00")]


def test_same_dish_from_two_kots_is_one_line(waiter, order, dosa):
    waiter.send_kot(order, [build_line(dosa, note="No onion")])

    assert list_lines(get_preview(waiter, order)) == [(3, [], "360.00")]


def test_different_options_are_separate_lines(outlet, waiter, table):
    group = outlet.create_option_group("Extra", {"Cheese": "30.00", "Ghee": "30.00"})
    item = outlet.create_item(option_group_ids=[group.id])
    lines = [build_line(item, optionIds=[str(option.id)]) for option in group.options]

    preview = get_preview(waiter, waiter.open_order(table, lines))

    assert list_lines(preview) == [(1, ["Cheese"], "150.00"), (1, ["Ghee"], "150.00")]


def test_category_tax_applies_to_its_items(outlet, waiter, order):
    liquor = outlet.create_category("Liquor", tax_name="VAT", tax_rate=Decimal("20.00"))
    waiter.send_kot(order, [build_line(outlet.create_item("Beer", "300", category_id=liquor.id))])

    taxes = get_preview(waiter, order)["taxes"]

    assert [(tax["name"], tax["amount"]) for tax in taxes] == [("Tax", "12.00"), ("VAT", "60.00")]


@pytest.mark.parametrize(
    ("setting", "expected_total"),
    [("prices_include_tax", "216.00"), ("round_total", "227.00"), ("is_bill_of_supply", "216.00")],
)
def test_outlet_setting_applies(outlet, waiter, order, setting, expected_total):
    outlet.update_settings(**{setting: True})

    assert get_preview(waiter, order, discountPercent="10")["total"] == expected_total


def test_repeated_discount_does_not_compound(waiter, order):
    previews = [get_preview(waiter, order, discountPercent="10") for _ in range(3)]

    assert {(preview["tax"], preview["total"]) for preview in previews} == {("10.80", "226.80")}


def test_discount_above_subtotal_reports_subtotal(waiter, order):
    response = request_preview(waiter, order, discountAmount="240.01")

    assert read_error(response) == (422, "discount_exceeds_subtotal")
    assert response.json["details"]["subtotal"] == "240.00"


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ({"discountAmount": "-1"}, "discountAmount"),
        ({"discountAmount": "1.005"}, "discountAmount"),
        ({"discountPercent": "100.01"}, "discountPercent"),
        ({"discountPercent": "NaN"}, "discountPercent"),
        ({"discountAmount": "10", "discountPercent": "10"}, "discountPercent"),
    ],
)
def test_invalid_discount_names_its_field(waiter, order, query, field):
    response = request_preview(waiter, order, **query)

    assert list_invalid_fields(response) == [field]
