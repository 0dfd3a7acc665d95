"""Reads one cell as people type it."""

import re
from decimal import Decimal

from openpyxl.cell.cell import ERROR_CODES

from parchi import limits
from parchi.menu_import.errors import CellError
from parchi.menu_import.schemas import ImportRowCause
from parchi.money import round_money
from parchi.outlets.schemas import Currency
from parchi.schemas import CONTROL_CHARACTER_PATTERN
from parchi.spreadsheets import unescape_formula

CURRENCY_NAME_PATTERN = "|".join([*Currency, "rupees?", "rs", "rm", "tk"])
CURRENCY_PATTERN = rf"({CURRENCY_NAME_PATTERN})\.?|[₹₨৳$€£]"
# Excel writes "?" for "₹" when it saves a file as Windows-1252.
PRICE_AFFIX_PATTERN = re.compile(
    rf"^({CURRENCY_PATTERN}|\?) ?|( ?({CURRENCY_PATTERN}|/ ?[-=])){{1,2}}$", re.IGNORECASE
)
# Groups have three digits, or two as in the Indian 1,25,000.
NUMBER_PATTERN = re.compile(
    r"(?P<integer>[1-9]\d{0,2}(?P<separator>[,. '’])(\d{2,3}(?P=separator))*\d{3}|\d*)"
    r"((?!(?P=separator))(?P<decimal_mark>[.,])(?P<fraction>\d+))?"
)
# A cell in Excel's Scientific format, as a CSV file stores it.
SCIENTIFIC_PATTERN = re.compile(r"\d(\.\d+)?E[+-]\d\d")

BOOLEAN_KEYWORDS = {
    **dict.fromkeys(["yes", "y", "true", "t", "1"], True),
    **dict.fromkeys(["no", "n", "false", "f", "0"], False),
}
VEG_KEYWORDS = {
    **BOOLEAN_KEYWORDS,
    **dict.fromkeys(["veg", "v", "vegetarian", "pureveg", "vegan", "jain"], True),
    **dict.fromkeys(["nonveg", "nv", "nonvegetarian", "egg"], False),
}
AVAILABLE_KEYWORDS = {
    **BOOLEAN_KEYWORDS,
    **dict.fromkeys(["available", "instock", "active", "on"], True),
    **dict.fromkeys(["unavailable", "notavailable", "soldout", "outofstock"], False),
    **dict.fromkeys(["inactive", "off"], False),
}


def extract_keyword(text: str) -> str:
    """Keep only letters and digits, so that "Non-Veg" and "non veg" are equal."""
    return "".join(filter(str.isalnum, text.casefold()))


def parse_name(text: str) -> str:
    name = unescape_formula(text).strip()
    if name in ERROR_CODES or CONTROL_CHARACTER_PATTERN.search(name):
        raise CellError(ImportRowCause.INVALID, "is a formula error or has a control character")
    if not name.strip("? "):
        raise CellError(ImportRowCause.INVALID, "lost its characters; save the file as UTF-8")
    if len(name) > limits.MAX_NAME_LENGTH:
        raise CellError(ImportRowCause.TOO_LARGE, f"exceeds {limits.MAX_NAME_LENGTH} characters")
    return name


def match_number(text: str) -> re.Match[str] | None:
    number = PRICE_AFFIX_PATTERN.sub("", text)
    if SCIENTIFIC_PATTERN.fullmatch(number):
        number = f"{Decimal(number).normalize():f}"
    return NUMBER_PATTERN.fullmatch(number) if number else None


def has_decimal_comma(text: str) -> bool:
    match = match_number(text)
    return match is not None and match["decimal_mark"] == ","


def has_thousands_comma(text: str) -> bool:
    match = match_number(text)
    return match is not None and match["separator"] == ","


def is_ambiguous_number(match: re.Match[str], *, uses_decimal_comma: bool) -> bool:
    """Report whether a lone mark has two readings, as in 1.250, 12,50 or "120 220"."""
    marks = re.sub(r"\d", "", match[0])
    if marks == ".":
        return match["separator"] is not None
    if marks == " ":
        return not uses_decimal_comma and len(match["integer"]) > len("1 250")
    return marks == "," and (match["decimal_mark"] is not None) != uses_decimal_comma


def parse_price(text: str, *, uses_decimal_comma: bool) -> Decimal:
    match = match_number(text)
    if match is None:
        raise CellError(ImportRowCause.INVALID, "is not one non-negative number")
    if is_ambiguous_number(match, uses_decimal_comma=uses_decimal_comma):
        message = "is ambiguous: its separator has two readings; write 1250 or 12.50"
        raise CellError(ImportRowCause.AMBIGUOUS, message)
    integer = re.sub(r"\D", "", match["integer"])
    price = Decimal(f"{integer}.{match['fraction'] or 0}")
    if price > limits.MAX_PRICE:
        raise CellError(ImportRowCause.TOO_LARGE, f"exceeds {limits.MAX_PRICE}")
    if price != round_money(price):
        raise CellError(ImportRowCause.INVALID, "has more than 2 decimal places")
    return round_money(price)


def parse_flag(text: str, *, keywords: dict[str, bool]) -> bool:
    flag = keywords.get(extract_keyword(text))
    if flag is None:
        raise CellError(ImportRowCause.INVALID, "is not a known value; write Yes or No")
    return flag
