import io
from datetime import date
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from parchi.errors import PayloadTooLargeError
from parchi.menu_import import limits
from parchi.menu_import.errors import ImportFileError
from parchi.menu_import.parser import parse_menu_file
from tests.menu_import.files import HEADER, build_csv, build_workbook, build_xlsx, save_workbook

DOSA = ("Dosa", "120.50", "Mains")
DOSA_LINE = "Dosa,120.50,Mains"


def parse_items(content):
    menu_file = parse_menu_file(content)
    assert menu_file.errors == []
    item_values = [row.values for row in menu_file.rows.values()]
    return [(values.name, str(values.price), values.category) for values in item_values]


def parse_errors(content):
    return [(error.row, error.column, error.cause) for error in parse_menu_file(content).errors]


def get_file_error_details(content):
    with pytest.raises(ImportFileError) as raised:
        parse_menu_file(content)
    return raised.value.response.details


def build_archive(entry_content):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", entry_content)
    return buffer.getvalue()


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-be", "cp1252"])
def test_encoding_is_detected(encoding):
    content = "Name,Price,Category\nCrème Brûlée,220,Chef’s Specials\n".encode(encoding)

    assert parse_items(content) == [("Crème Brûlée", "220.00", "Chef’s Specials")]


def test_rupee_sign_in_english_text_is_decoded_as_utf_8():
    content = build_csv("Butter Chicken,₹130/-,Rice", "Kesar Phirni,120,Mains", DOSA_LINE)

    assert parse_items(content)[0] == ("Butter Chicken", "130.00", "Rice")


def test_zero_width_joiner_is_preserved():
    name = "पुर्\u200dया"

    assert parse_items(build_csv(f"{name},60,Mains")) == [(name, "60.00", "Mains")]


def test_indian_scripts_are_preserved():
    assert parse_items(build_csv("पनीर टिक्का,₹260,தோசை")) == [("पनीर टिक्का", "260.00", "தோசை")]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("Name;Price;Category\nDosa;120,50;Mains", id="semicolons"),
        pytest.param("Name\tPrice\tCategory\nDosa\t120.50\tMains", id="tabs"),
        pytest.param("Name,Price,Category\rDosa,120.50,Mains\r", id="carriage returns"),
        pytest.param("CATEGORY,price,NAME\nMains,120.50,Dosa", id="column order and case"),
        pytest.param("Item,Rate (₹),Group\nDosa,120.50,Mains", id="synonyms"),
        pytest.param("Item,Item name,Price in Rs,Category\n7,Dosa,120.50,Mains", id="best heading"),
        pytest.param("Menu; 2027\n\nName,Price,Category\nDosa,120.50,Mains", id="title rows"),
        pytest.param("Name,Price,Category\n\n, ,\nDosa,120.50,Mains\n,,\n", id="blank rows"),
        pytest.param("No,Name,Price,Category\n1,Dosa,120.50,Mains\n2,,,", id="numbered blank row"),
        pytest.param("Name,Price,Category\n\u200bDosa,\u200e120.50,Mains\u202c", id="pasted text"),
        pytest.param("item_name,price_inr,category\nDosa,120.50,Mains", id="underscores"),
        pytest.param(",Name,Price,Category,\n,Dosa,120.50,Mains,,", id="blank columns"),
        pytest.param('Name, Price, Category\n Dosa , "120.50",\u00a0Mains', id="padding"),
        pytest.param(
            "Name,Price,Category\nDosa,120.50,Mains\nName,Price,Category", id="two headers"
        ),
    ],
)
def test_layout_variant_reads_like_a_clean_file(text):
    assert parse_items(text.encode()) == [DOSA]


def test_several_decimal_commas_set_the_convention():
    items = parse_items(build_csv('Dosa,"120,50",Mains', 'Tea,"12,00",Drinks'))

    assert items == [DOSA, ("Tea", "12.00", "Drinks")]


def test_error_has_the_row_number_that_a_spreadsheet_shows():
    content = b'Menu\n\nName,Price,Category\n"Two\nlines",1,Mains\n\nTea,"12,50",Drinks'

    assert parse_errors(content) == [(6, "price", "ambiguous")]


def test_every_invalid_cell_is_reported():
    content = build_csv(",free,Mains", "Tea,20")

    assert parse_errors(content) == [
        (2, "name", "missing"),
        (2, "price", "invalid"),
        (3, "category", "missing"),
    ]


def test_unquoted_thousands_separator_is_an_error():
    assert parse_errors(build_csv("Thali,1,250,Mains")) == [(2, None, "extraCells")]


@pytest.mark.parametrize("row_suffix", ["", ","], ids=["notes omitted", "notes empty"])
def test_unquoted_thousands_separator_before_an_unused_column_is_an_error(row_suffix):
    lines = [f"Mains,Dosa,120{row_suffix}", f"Mains,Thali,₹1,250.00{row_suffix}"]
    content = build_csv(*lines, header="Category,Name,Price,Notes")

    assert parse_errors(content) == [(3, "price", "ambiguous")]


def test_numeric_column_may_follow_the_price():
    content = build_csv("Mains,Dosa,120,", "Mains,Idli,60,250", header="Category,Name,Price,Code")

    assert parse_items(content)[1] == ("Idli", "60.00", "Mains")


def test_repeated_item_is_an_error():
    assert parse_errors(build_csv(DOSA_LINE, "DOSA,130,mains")) == [(3, "name", "duplicate")]


def test_unknown_columns_are_listed():
    content = build_csv(f"1,{DOSA_LINE}", header="S.No,Name,Price,Category")

    assert parse_menu_file(content).ignored_columns == {"S.No"}


@pytest.mark.parametrize(
    ("header", "missing_column"),
    [("Price,Category", "name"), ("Name,Category", "price"), ("Name,Price", "category")],
)
def test_missing_column_is_named(header, missing_column):
    details = get_file_error_details(build_csv("Dosa,120", header=header))

    assert (details["cause"], details["columns"]) == ("missingColumns", [missing_column])


def test_two_price_columns_are_ambiguous():
    content = build_csv("Dal,90,160,Mains", header="Name,Price (half),Price (full),Category")

    assert get_file_error_details(content)["columns"] == ["Price (half)", "Price (full)"]


@pytest.mark.parametrize("later_row_count", [1, limits.MAX_ITEM_ROWS - 1])
def test_unclosed_quote_is_reported_with_its_row(later_row_count):
    later_rows = [f"{DOSA_LINE},With sambar and chutney"] * later_row_count
    content = build_csv('Tea,20,Drinks,"Hot', *later_rows, header="Name,Price,Category,Notes")

    details = get_file_error_details(content)

    assert (details["cause"], details["row"]) == ("unclosedQuote", 2)


def test_inch_mark_is_not_an_unclosed_quote():
    assert parse_items(build_csv('12" Pizza,300,Mains')) == [('12" Pizza', "300.00", "Mains")]


def test_header_without_rows_is_rejected():
    assert get_file_error_details(build_csv())["cause"] == "noItems"


@pytest.mark.parametrize(
    "content",
    [bytes(range(255)) * 3, b"PK\x03\x04truncated", build_archive("")],
    ids=["binary", "truncated archive", "archive without a workbook"],
)
def test_other_file_type_is_unreadable(content):
    assert get_file_error_details(content)["cause"] == "unreadable"


def test_row_count_is_limited():
    content = build_csv(*[DOSA_LINE] * (limits.MAX_ITEM_ROWS + 1))

    assert get_file_error_details(content)["cause"] == "tooManyRows"


def test_row_limit_spans_worksheets(monkeypatch):
    monkeypatch.setattr(limits, "MAX_ITEM_ROWS", 1)
    content = build_xlsx(Food=[HEADER, DOSA], Bar=[HEADER, ["Lager", 300, "Beer"]])

    assert get_file_error_details(content)["cause"] == "tooManyRows"


def test_uncompressed_size_is_limited():
    with pytest.raises(PayloadTooLargeError):
        parse_menu_file(build_archive(bytes(limits.MAX_UNCOMPRESSED_BYTES + 1)))


def test_workbook_numbers_are_read_as_displayed():
    content = build_xlsx(Menu=[["Menu"], [], HEADER, [65, 110 * 1.1, "Mains"], ["Water", 0, "Tap"]])

    assert parse_items(content) == [("65", "121.00", "Mains"), ("Water", "0.00", "Tap")]


def test_date_in_the_price_column_is_an_error():
    content = build_xlsx(Menu=[HEADER, ["Tea", date(2027, 12, 5), "Drinks"]])

    assert parse_errors(content) == [(2, "price", "invalid")]


def test_every_worksheet_with_a_header_is_read():
    content = build_xlsx(Food=[HEADER, DOSA], Bar=[HEADER, ["Lager", 300, "Beer"]])

    assert [row.sheet for row in parse_menu_file(content).rows.values()] == ["Food", "Bar"]


def test_worksheet_without_a_header_is_listed():
    content = build_xlsx(Notes=[["Revised in January"]], Food=[HEADER, DOSA], Empty=[])

    assert parse_menu_file(content).ignored_sheets == ["Notes"]


def test_hidden_worksheet_is_skipped():
    workbook = build_workbook(Food=[HEADER, DOSA], Old=[HEADER, ["Dosa", 90, "Mains"]])
    workbook["Old"].sheet_state = "hidden"

    assert parse_items(save_workbook(workbook)) == [DOSA]
