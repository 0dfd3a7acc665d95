"""Reads a menu file into items and row errors. It needs neither a request nor the database."""

from collections.abc import Callable
from dataclasses import dataclass, field
from functools import partial
from typing import Any

from parchi.errors import ApiError
from parchi.menu_import import cells
from parchi.menu_import.columns import REQUIRED_COLUMNS, Row, list_missing_columns, resolve_columns
from parchi.menu_import.csv_reader import read_csv
from parchi.menu_import.errors import CellError, ImportFileError
from parchi.menu_import.schemas import (
    ImportColumn,
    ImportFileCause,
    ImportRow,
    ImportRowCause,
    ImportRowError,
    ItemValues,
)
from parchi.menu_import.sheets import Sheet
from parchi.menu_import.xlsx_reader import read_workbook
from parchi.record_rules import normalize_name

ZIP_SIGNATURE = b"PK\x03\x04"
MAX_REPORTED_VALUE_LENGTH = 100
# A single "12,50" may be a mistyped 1,250; several show the file's convention.
MIN_DECIMAL_COMMA_COUNT = 2

# The normalized category and name, which identify an item.
ItemKey = tuple[str, str]


@dataclass
class MenuFile:
    rows: dict[ItemKey, ImportRow] = field(default_factory=dict)
    errors: list[ImportRowError] = field(default_factory=list)
    ignored_columns: set[str] = field(default_factory=set)
    ignored_sheets: list[str] = field(default_factory=list)


def create_item_key(category_name: str, item_name: str) -> ItemKey:
    return normalize_name(category_name), normalize_name(item_name)


def parse_menu_file(content: bytes) -> MenuFile:
    sheets = read_sheets(content)
    check_sheets_have_items(sheets)
    menu_file = MenuFile()
    for sheet in sheets:
        if sheet.rows:
            SheetParser(sheet, menu_file).parse_rows()
        elif sheet.name and sheet.header.cells:
            menu_file.ignored_sheets.append(sheet.name)
    return menu_file


def read_sheets(content: bytes) -> list[Sheet]:
    try:
        return read_workbook(content) if content.startswith(ZIP_SIGNATURE) else [read_csv(content)]
    except ApiError:
        raise
    # openpyxl has no common base class for the errors that a malformed workbook causes.
    except Exception as error:
        message = f"file is not a valid CSV or XLSX file: {type(error).__name__}"
        raise ImportFileError(ImportFileCause.UNREADABLE, message) from error


def check_sheets_have_items(sheets: list[Sheet]) -> None:
    if any(sheet.rows for sheet in sheets):
        return
    missing = min((list_missing_columns(sheet.header) for sheet in sheets), key=len, default=[])
    if missing:
        message = f"file has no header row with the columns {', '.join(missing)}"
        raise ImportFileError(ImportFileCause.MISSING_COLUMNS, message, missing)
    raise ImportFileError(ImportFileCause.NO_ITEMS, "file has no rows below its header")


class SheetParser:
    """Adds the items and errors of one sheet to `menu_file`."""

    def __init__(self, sheet: Sheet, menu_file: MenuFile):
        self.sheet = sheet
        self.menu_file = menu_file
        self.indexes = resolve_columns(sheet.header)
        self.min_cell_count = min(len(row.cells) for row in sheet.rows)
        self.cell_parsers: dict[ImportColumn, Callable[[str], object]] = {
            ImportColumn.NAME: cells.parse_name,
            ImportColumn.PRICE: partial(
                cells.parse_price, uses_decimal_comma=self.detect_decimal_comma()
            ),
            ImportColumn.CATEGORY: cells.parse_name,
            ImportColumn.VEG: partial(cells.parse_flag, keywords=cells.VEG_KEYWORDS),
            ImportColumn.AVAILABLE: partial(cells.parse_flag, keywords=cells.AVAILABLE_KEYWORDS),
        }

    def detect_decimal_comma(self) -> bool:
        if self.sheet.delimiter == ";":
            return True
        prices = (self.get_text(row, ImportColumn.PRICE) for row in self.sheet.rows)
        return sum(map(cells.has_decimal_comma, prices)) >= MIN_DECIMAL_COMMA_COUNT

    def get_text(self, row: Row, column: ImportColumn) -> str:
        index = self.indexes.get(column)
        return row.cells[index] if index is not None and index < len(row.cells) else ""

    def parse_rows(self) -> None:
        for index, heading in enumerate(self.sheet.header.cells):
            if heading and index not in self.indexes.values():
                self.menu_file.ignored_columns.add(heading)
        for row in self.sheet.rows:
            # A template may number its blank rows.
            if any(self.get_text(row, column) for column in self.indexes):
                self.parse_row(row)

    def parse_row(self, row: Row) -> None:
        # An unquoted delimiter, as in 1,250, shifts the cells after it.
        if extra_text := "".join(row.cells[len(self.sheet.header.cells) :]):
            error = CellError(ImportRowCause.EXTRA_CELLS, "is beyond the header's last column")
            self.add_error(row, None, extra_text, error)
            return
        if split_price := self.find_split_price(row):
            error = CellError(ImportRowCause.AMBIGUOUS, "may be one price or two cells; write 1250")
            self.add_error(row, ImportColumn.PRICE, split_price, error)
            return

        error_count = len(self.menu_file.errors)
        name, price, category, is_veg, available = (
            self.parse_cell(row, column) for column in ImportColumn
        )
        if len(self.menu_file.errors) > error_count:
            return

        key = create_item_key(category, name)
        if first_row := self.menu_file.rows.get(key):
            error = CellError(ImportRowCause.DUPLICATE, f"repeats row {first_row.row}")
            self.add_error(row, ImportColumn.NAME, name, error)
            return
        values = ItemValues(
            name=name, price=price, category=category, is_veg=is_veg, available=available
        )
        self.menu_file.rows[key] = ImportRow(sheet=self.sheet.name, row=row.number, values=values)

    def find_split_price(self, row: Row) -> str | None:
        """Return an unquoted price such as 1,250 that gave `row` more cells than another row."""
        if self.sheet.delimiter != "," or len(row.cells) == self.min_cell_count:
            return None
        price_index = self.indexes[ImportColumn.PRICE]
        parts = row.cells[price_index : price_index + 2]
        text = ",".join(parts)
        return text if len(parts) == 2 and cells.has_thousands_comma(text) else None

    def parse_cell(self, row: Row, column: ImportColumn) -> Any:
        """Return the cell's value, or None if it is empty or an error was recorded."""
        text = self.get_text(row, column)
        try:
            if text:
                return self.cell_parsers[column](text)
            if column in REQUIRED_COLUMNS:
                raise CellError(ImportRowCause.MISSING, "is empty")
        except CellError as error:
            self.add_error(row, column, text, error)
        return None

    def add_error(self, row: Row, column: ImportColumn | None, text: str, error: CellError) -> None:
        value = text[:MAX_REPORTED_VALUE_LENGTH]
        self.menu_file.errors.append(
            ImportRowError(
                sheet=self.sheet.name,
                row=row.number,
                column=column,
                value=value,
                cause=error.cause,
                message=f"row {row.number}: {column or 'cell'}={value!r} {error}",
            )
        )
