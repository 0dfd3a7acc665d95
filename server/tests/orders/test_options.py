import pytest

from tests.support.client import build_line, read_error

INVALID_OPTIONS = (422, "invalid_options")


@pytest.fixture
def sizes(outlet):
    return outlet.create_option_group("Size", {"Half": "0.00", "Full": "90.00"}, min_choices=1)


@pytest.fixture
def extras(outlet):
    return outlet.create_option_group("Extras", {"Raita": "30.00", "Egg": "20.00"}, max_choices=2)


@pytest.fixture
def biryani(outlet, sizes, extras):
    return outlet.create_item("Biryani", "180.00", option_group_ids=[sizes.id, extras.id])


def build_option_line(item, *options):
    return build_line(item, optionIds=[str(option.id) for option in options])


def test_unit_price_includes_options(waiter, table, biryani, sizes, extras):
    line = build_option_line(biryani, sizes.options[1], *extras.options)

    assert waiter.open_order(table, [line])["lines"][0]["priceSnapshot"] == "320.00"


def test_kot_lists_option_names(waiter, table, biryani, sizes, extras):
    line = build_option_line(biryani, sizes.options[0], extras.options[0])

    kot = waiter.send_kot(waiter.open_order(table), [line])

    assert kot["lines"][0]["optionNames"] == ["Half", "Raita"]


def test_required_group_needs_a_choice(waiter, table, biryani):
    assert read_error(waiter.post_order(table, [build_line(biryani)])) == INVALID_OPTIONS


def test_choices_cannot_exceed_group_maximum(waiter, table, biryani, sizes):
    line = build_option_line(biryani, *sizes.options)

    assert read_error(waiter.post_order(table, [line])) == INVALID_OPTIONS


def test_option_must_be_offered_for_the_item(waiter, table, dosa, extras):
    line = build_option_line(dosa, extras.options[0])

    assert read_error(waiter.post_order(table, [line])) == INVALID_OPTIONS
