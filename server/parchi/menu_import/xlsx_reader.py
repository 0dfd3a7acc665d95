"""Reads the visible worksheets of an XLSX file."""

import io
from collections.abc import Iterator
from contextlib import closing
from itertools import tee
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.worksheet.worksheet import Worksheet
from openpyxl.xml.constants import MAX_ROW

from parchi.error_codes import ErrorCode
from parchi.errors import PayloadTooLargeError
from parchi.menu_import import limits
from parchi.menu_import.columns import Row, find_header
from parchi.menu_import.sheets import Sheet, collect_item_rows, convert_rows


def read_workbook(content: bytes) -> list[Sheet]:
    with ZipFile(io.BytesIO(content)) as archive:
        byte_count = sum(entry.file_size for entry in archive.infolist())
    check_size("uncompressed_bytes", byte_count, limits.MAX_UNCOMPRESSED_BYTES)

    sheets: list[Sheet] = []
    with closing(load_workbook(io.BytesIO(content), read_only=True, data_only=True)) as workbook:
        worksheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        check_size("worksheet_count", len(worksheets), limits.MAX_WORKSHEETS)
        for worksheet in worksheets:
            leading_rows, all_rows = tee(read_worksheet_rows(worksheet))
            header = find_header(leading_rows)
            remaining_count = limits.MAX_ITEM_ROWS - sum(len(sheet.rows) for sheet in sheets)
            rows = collect_item_rows(header, all_rows, remaining_count)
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
