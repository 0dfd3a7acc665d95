"""Recognizes the header row and its columns."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import islice

from parchi.menu_import.cells import CURRENCY_NAME_PATTERN, extract_keyword
from parchi.menu_import.errors import ImportFileError
from parchi.menu_import.limits import MAX_COLUMNS, MAX_TITLE_ROWS
from parchi.menu_import.schemas import ImportColumn, ImportFileCause

REQUIRED_COLUMNS = (ImportColumn.NAME, ImportColumn.PRICE, ImportColumn.CATEGORY)

# Each column takes the first pattern that some heading matches, so "Item name" precedes "Item".
HEADING_PATTERNS = {
    ImportColumn.NAME: (
        r"name",
        r"(menuitem|item|dish|product|food)name|nameof(the)?(item|dish)",
        r"((menu|food)?item|dish(es)?|product|particular|title)s?",
    ),
    ImportColumn.PRICE: (
        r"price",
        r"(item|menu|unit|sales?|selling)?(price|rate)s?",
        r"mrp|amount|cost",
    ),
    ImportColumn.CATEGORY: (
        r"category",
        r"(menu|item|food|product)?categor(y|ies)(name)?",
        r"(menu|item)?(group|section)|course",
    ),
    ImportColumn.VEG: (r"(is)?veg(etarian)?|veg(or)?nonveg|vnv", r"foodtype|diet(ary)?", r"type"),
    ImportColumn.AVAILABLE: (r"(is)?available|availability", r"instock|(is)?active|enabled"),
}
# The unit in a heading such as "Price (₹)" or "Rate in Rs".
UNIT_PATTERN = re.compile(rf"\([^()]*\)|\b(in )?({CURRENCY_NAME_PATTERN})\b", re.IGNORECASE)


@dataclass(frozen=True)
class Row:
    number: int
    cells: list[str]


def match_columns(row: Row) -> dict[ImportColumn, list[int]]:
    """Return the indexes of the cells that are the best heading for each column."""
    headings = (cell.replace("_", " ") for cell in row.cells[:MAX_COLUMNS])
    keywords = [extract_keyword(UNIT_PATTERN.sub("", heading)) for heading in headings]
    matches = {}
    for column, patterns in HEADING_PATTERNS.items():
        for pattern in patterns:
            indexes = [index for index, word in enumerate(keywords) if re.fullmatch(pattern, word)]
            if indexes:
                matches[column] = indexes
                break
    return matches


def list_missing_columns(row: Row) -> list[ImportColumn]:
    matches = match_columns(row)
    return [column for column in REQUIRED_COLUMNS if column not in matches]


def count_missing_columns(row: Row) -> int:
    return len(list_missing_columns(row))


def find_header(rows: Iterable[Row]) -> Row:
    """Return the first of the leading rows that lacks the fewest required columns."""
    return min(islice(rows, MAX_TITLE_ROWS + 1), key=count_missing_columns, default=Row(1, []))


def resolve_columns(header: Row) -> dict[ImportColumn, int]:
    matches = match_columns(header)
    for column, indexes in matches.items():
        if len(indexes) > 1:
            headings = [header.cells[index] for index in indexes]
            message = f"row {header.number}: headings={headings} all match column={column}"
            raise ImportFileError(ImportFileCause.AMBIGUOUS_COLUMNS, message, headings)
    return {column: indexes[0] for column, indexes in matches.items()}
