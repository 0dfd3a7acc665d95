"""Turns the bytes of a CSV or XLSX file into rows of text."""

import csv
import io
from collections import deque
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from dataclasses import dataclass
from itertools import islice
from zipfile import ZipFile

from charset_normalizer import from_bytes
from openpyxl import load_workbook
from openpyxl.worksheet.worksheet import Worksheet
from openpyxl.xml.constants import MAX_ROW

from parchi.error_codes import ErrorCode
from parchi.errors import ApiError, PayloadTooLargeError
from parchi.menu_import import limits
from parchi.menu_import.columns import Row, count_missing_columns, find_header
from parchi.menu_import.errors import ImportFileError
from parchi.menu_import.schemas import ImportFileCause

ZIP_SIGNATURE = b"PK\x03\x04"
CSV_ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "cp1252"]
MAX_MESS_RATIO = 0.5
CSV_DELIMITERS = ",;\t|"


@dataclass(frozen=True)
class Sheet:
    name: str | None
    delimiter: str | None
    header: Row
    # The non-blank rows below the header. Empty when the header lacks a required column.
    rows: list[Row]


def read_sheets(content: bytes) -> list[Sheet]:
    try:
        return read_workbook(content) if content.startswith(ZIP_SIGNATURE) else [read_csv(content)]
    except ApiError:
        raise
    # openpyxl has no common base class for the errors that a malformed workbook causes.
    except Exception as error:
        message = f"file is not a valid CSV or XLSX file: {type(error).__name__}"
        raise ImportFileError(ImportFileCause.UNREADABLE, message) from error


def read_csv(content: bytes) -> Sheet:
    # Matches are scored as prose, so `best()` often reads a UTF-8 "₹" as Windows-1252.
    matches = from_bytes(content, cp_isolation=CSV_ENCODINGS, threshold=MAX_MESS_RATIO)
    decoded = min(matches, key=lambda match: match.encoding != "utf_8", default=None)
    if decoded is None:
        message = "file is neither XLSX nor text in UTF-8, UTF-16 or Windows-1252"
        raise ImportFileError(ImportFileCause.UNREADABLE, message)

    text = str(decoded)

    def read_rows(delimiter: str) -> Iterator[Row]:
        return convert_rows(read_csv_records(text, delimiter))

    headers = {delimiter: find_header(read_rows(delimiter)) for delimiter in CSV_DELIMITERS}
    delimiter, header = min(headers.items(), key=lambda item: count_missing_columns(item[1]))
    rows = collect_item_rows(header, read_rows(delimiter), limits.MAX_ITEM_ROWS)
    if rows:
        check_quotes_closed(text, delimiter, last_row_number=rows[-1].number)
    return Sheet(name=None, delimiter=delimiter, header=header, rows=rows)


def read_csv_records(text: str, delimiter: str) -> Iterator[list[str]]:
    return csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)


def check_quotes_closed(text: str, delimiter: str, *, last_row_number: int) -> None:
    """An unclosed quote makes every later line, even an appended blank one, part of its cell."""
    [last_record] = deque(read_csv_records(text + "\n\n", delimiter), maxlen=1)
    if last_record:
        message = f"row {last_row_number}: a cell has an opening quote but no closing quote"
        raise ImportFileError(ImportFileCause.UNCLOSED_QUOTE, message, row_number=last_row_number)


def read_workbook(content: bytes) -> list[Sheet]:
    with ZipFile(io.BytesIO(content)) as archive:
        byte_count = sum(entry.file_size for entry in archive.infolist())
    check_size("uncompressed_bytes", byte_count, limits.MAX_UNCOMPRESSED_BYTES)

    sheets: list[Sheet] = []
    with closing(load_workbook(io.BytesIO(content), read_only=True, data_only=True)) as workbook:
        worksheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        check_size("worksheet_count", len(worksheets), limits.MAX_WORKSHEETS)
        for worksheet in worksheets:
            header = find_header(read_worksheet_rows(worksheet))
            remaining_count = limits.MAX_ITEM_ROWS - sum(len(sheet.rows) for sheet in sheets)
            rows = collect_item_rows(header, read_worksheet_rows(worksheet), remaining_count)
            name = worksheet.title if len(worksheets) > 1 else None
            sheets.append(Sheet(name=name, delimiter=None, header=header, rows=rows))
    return sheets


def read_worksheet_rows(worksheet: Worksheet) -> Iterator[Row]:
    # Explicit bounds replace the file's own dimensions, which some programs write incorrectly.
    return convert_rows(
        worksheet.iter_rows(max_row=MAX_ROW, max_col=limits.MAX_COLUMNS, values_only=True)
    )


def check_size(name: str, size: int, limit: int) -> None:
    if size > limit:
        raise PayloadTooLargeError(ErrorCode.BODY_TOO_LARGE, f"{name}={size} exceeds limit={limit}")


def convert_rows(value_rows: Iterable[Sequence[object]]) -> Iterator[Row]:
    """Yield the non-blank rows with their original numbers."""
    for number, values in enumerate(value_rows, start=1):
        if any(values) and any(cells := [format_cell(value) for value in values]):
            yield Row(number, cells)


def format_cell(value: object) -> str:
    if isinstance(value, float):
        # Spreadsheets show 15 significant digits, which hides binary rounding errors.
        return f"{value:.15g}"
    return "" if value is None else " ".join(str(value).split())


def collect_item_rows(header: Row, rows: Iterable[Row], max_count: int) -> list[Row]:
    if count_missing_columns(header):
        return []
    # A printed or concatenated file repeats its header.
    candidates = (row for row in rows if row.number > header.number and row.cells != header.cells)
    item_rows = list(islice(candidates, max_count + 1))
    if len(item_rows) > max_count:
        message = f"file has more than {limits.MAX_ITEM_ROWS} item rows"
        raise ImportFileError(ImportFileCause.TOO_MANY_ROWS, message)
    return item_rows
