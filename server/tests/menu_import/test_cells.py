import pytest

from parchi.menu_import.cells import VEG_KEYWORDS, parse_flag, parse_name, parse_price
from parchi.menu_import.errors import CellError


def get_error_cause(parse_cell, text, **options):
    with pytest.raises(CellError) as raised:
        parse_cell(text, **options)
    return raised.value.cause


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("120", "120.00"),
        ("0", "0.00"),
        ("12.5", "12.50"),
        (".50", "0.50"),
        ("120.0000", "120.00"),
        ("1.2500E+03", "1250.00"),
        ("120/-", "120.00"),
        ("Rs.120/-", "120.00"),
        ("Rs. 120", "120.00"),
        ("120 INR", "120.00"),
        ("?120", "120.00"),
        ("१२०", "120.00"),
        ("1,250", "1250.00"),
        ("₹1,250.00", "1250.00"),
        ("1,25,000", "125000.00"),
        ("1.250,50", "1250.50"),
        ("1 250,50 €", "1250.50"),
    ],
)
def test_price_is_read_as_typed(text, expected):
    assert str(parse_price(text, uses_decimal_comma=False)) == expected


@pytest.mark.parametrize("text", ["12,50", "12,5", "12.50"])
def test_either_decimal_mark_is_read_in_a_decimal_comma_file(text):
    assert str(parse_price(text, uses_decimal_comma=True)) == "12.50"


@pytest.mark.parametrize(
    ("text", "uses_decimal_comma"),
    [("12,50", False), ("1.250", False), ("1.250", True), ("1,250", True)],
)
def test_ambiguous_price_is_rejected(text, uses_decimal_comma):
    assert get_error_cause(parse_price, text, uses_decimal_comma=uses_decimal_comma) == "ambiguous"


@pytest.mark.parametrize(
    "text",
    ["-5", "(5)", "free", "₹", "120/220", "80-120", "120 220", "1e3", "NaN", "5%", "104.7619"],
)
def test_text_that_is_not_one_price_is_rejected(text):
    with pytest.raises(CellError):
        parse_price(text, uses_decimal_comma=False)


@pytest.mark.parametrize("text", ["1000000", "9" * 40])
def test_price_above_the_maximum_is_rejected(text):
    assert get_error_cause(parse_price, text, uses_decimal_comma=False) == "tooLarge"


@pytest.mark.parametrize("text", ["Veg", "VEG.", "Yes", "y", "TRUE", "1", "Pure Veg"])
def test_veg_keyword_is_true(text):
    assert parse_flag(text, keywords=VEG_KEYWORDS) is True


@pytest.mark.parametrize("text", ["Non-veg", "non veg", "NV", "No", "FALSE", "0", "Egg"])
def test_non_veg_keyword_is_false(text):
    assert parse_flag(text, keywords=VEG_KEYWORDS) is False


@pytest.mark.parametrize("text", ["maybe", "Veg/Non-veg", "-"])
def test_unknown_keyword_is_rejected(text):
    assert get_error_cause(parse_flag, text, keywords=VEG_KEYWORDS) == "invalid"


@pytest.mark.parametrize("text", ["#NAME?", "Dosa\x1b@", "???? ??????"])
def test_corrupted_name_is_rejected(text):
    assert get_error_cause(parse_name, text) == "invalid"


def test_name_above_the_maximum_length_is_rejected():
    assert get_error_cause(parse_name, "x" * 81) == "tooLarge"
