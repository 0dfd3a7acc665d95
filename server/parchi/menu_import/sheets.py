"""The rows of text that the CSV and XLSX readers produce."""

import re
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from parchi.menu_import import limits
from parchi.menu_import.columns import Row, count_missing_columns
from parchi.menu_import.errors import ImportFileError
from parchi.menu_import.schemas import ImportFileCause

# Pasted text carries zero-width spaces and direction marks. Indian scripts need U+200C and U+200D.
INVISIBLE_CHARACTER_PATTERN = re.compile(r"[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")


@dataclass(frozen=True)
class Sheet:
    name: str | None
    delimiter: str | None
    header: Row
    # The non-blank rows below the header. Empty when the header lacks a required column.
    rows: list[Row]


def convert_rows(value_rows: Iterable[Sequence[object]]) -> Iterator[Row]:
    """Yield the non-blank rows with their original numbers."""
    for number, values in enumerate(value_rows, start=1):
        if any(values) and any(cells := [format_cell(value) for value in values]):
            yield Row(number, cells)


def format_cell(value: object) -> str:
    if isinstance(value, float):
        # Spreadsheets show 15 significant digits, which hides binary rounding errors.
        return f"{value:.15g}"
    text = "" if value is None else INVISIBLE_CHARACTER_PATTERN.sub("", str(value))
    return " ".join(text.split())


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
