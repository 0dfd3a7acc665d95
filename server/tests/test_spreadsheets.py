from decimal import Decimal
from itertools import repeat

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from parchi.spreadsheets import escape_formula, generate_csv_chunks, unescape_formula


def write_row(*cells):
    return "".join(generate_csv_chunks([cells])).removeprefix("\ufeff").removesuffix("\r\n")


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", " =1", "＝1"])
def test_formula_text_gets_an_apostrophe(text):
    assert write_row(text) == f"'{text}"


def test_negative_amount_stays_a_number():
    assert write_row(Decimal("-0.40")) == "-0.40"


def test_delimiters_and_quotes_are_quoted():
    assert write_row('12" pizza, thin', 1) == '"12"" pizza, thin",1'


def test_file_starts_with_a_byte_order_mark():
    assert next(generate_csv_chunks([["चाय"]])) == "\ufeffचाय\r\n"


def test_rows_are_consumed_lazily():
    assert next(generate_csv_chunks(repeat(["Dosa"]))).endswith("Dosa\r\n")


@settings(derandomize=True, deadline=None, database=None)
@given(st.text("'=+-@ \ta"))
def test_escaping_is_reversible(text):
    assert unescape_formula(escape_formula(text)) == text
