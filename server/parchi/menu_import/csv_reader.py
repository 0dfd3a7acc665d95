"""Reads a CSV file, detecting its encoding and delimiter."""

import csv
import io
import math
from collections import deque
from collections.abc import Iterator

from charset_normalizer import from_bytes

from parchi.menu_import import limits
from parchi.menu_import.columns import Row, count_missing_columns, find_header
from parchi.menu_import.errors import ImportFileError
from parchi.menu_import.schemas import ImportFileCause
from parchi.menu_import.sheets import Sheet, collect_item_rows, convert_rows

UTF_16_ENCODINGS = ["utf_16", "utf_16_le", "utf_16_be"]
ASCII_COMPATIBLE_ENCODINGS = ["utf_8", "cp1252"]
MAX_UTF_16_MESS_RATIO = 0.5
CSV_DELIMITERS = ",;\t|"

# An unclosed quote turns the rest of the file into one field.
csv.field_size_limit(limits.MAX_UPLOAD_BYTES)


def read_csv(content: bytes) -> Sheet:
    text = decode_text(content)

    def read_rows(delimiter: str) -> Iterator[Row]:
        return convert_rows(read_csv_records(text, delimiter))

    headers = {delimiter: find_header(read_rows(delimiter)) for delimiter in CSV_DELIMITERS}
    delimiter, header = min(headers.items(), key=lambda item: count_missing_columns(item[1]))
    rows = collect_item_rows(header, read_rows(delimiter), limits.MAX_ITEM_ROWS)
    if rows:
        check_quotes_closed(text, delimiter, last_row_number=rows[-1].number)
    return Sheet(name=None, delimiter=delimiter, header=header, rows=rows)


def decode_text(content: bytes) -> str:
    # Only UTF-16 and binary files contain NUL bytes, and the mess ratio distinguishes those two.
    # It scores text as prose, so it would also reject or outrank valid UTF-8 that has symbols.
    has_nul_byte = b"\0" in content
    matches = from_bytes(
        content,
        cp_isolation=UTF_16_ENCODINGS if has_nul_byte else ASCII_COMPATIBLE_ENCODINGS,
        threshold=MAX_UTF_16_MESS_RATIO if has_nul_byte else math.inf,
    )
    match = min(matches, key=lambda match: match.encoding != "utf_8", default=None)
    if match is None:
        message = "file is neither XLSX nor text in UTF-8, UTF-16 or Windows-1252"
        raise ImportFileError(ImportFileCause.UNREADABLE, message)
    return str(match)


def read_csv_records(text: str, delimiter: str) -> Iterator[list[str]]:
    return csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)


def check_quotes_closed(text: str, delimiter: str, *, last_row_number: int) -> None:
    """An unclosed quote makes every later line, even an appended blank one, part of its cell."""
    [last_record] = deque(read_csv_records(text + "\n\n", delimiter), maxlen=1)
    if last_record:
        message = f"row {last_row_number}: a cell has an opening quote but no closing quote"
        raise ImportFileError(ImportFileCause.UNCLOSED_QUOTE, message, row_number=last_row_number)
