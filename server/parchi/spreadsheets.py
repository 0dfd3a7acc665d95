"""Writes CSV files that spreadsheet programs open without evaluating users' text."""

import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import date
from decimal import Decimal

from apiflask import FileSchema
from apiflask.scaffold import APIScaffold
from flask import Response, stream_with_context

CsvCell = str | int | Decimal | date | None

CSV_MIME_TYPE = "text/csv"

# Without it, Excel reads a UTF-8 file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
CHUNK_LENGTH = 64 * 1024
# Text that only looks escaped matches too, which makes escaping reversible.
FORMULA_PATTERN = re.compile(r"'*\s*[=+\-@＝＋－＠\t\r]")

# Takes the position of `blueprint.output` on a route that returns a CSV file.
document_csv_output = APIScaffold().output(FileSchema(), content_type=CSV_MIME_TYPE)


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    return text.removeprefix("'") if FORMULA_PATTERN.match(text) else text


def generate_csv_chunks(rows: Iterable[Sequence[CsvCell]]) -> Iterator[str]:
    """Escape each `str` cell. Pass numbers as `int` or `Decimal`, so that -5 stays a number."""
    buffer = io.StringIO()
    buffer.write(BYTE_ORDER_MARK)
    writer = csv.writer(buffer)
    for row in rows:
        writer.writerow([escape_formula(cell) if isinstance(cell, str) else cell for cell in row])
        if buffer.tell() >= CHUNK_LENGTH:
            yield buffer.getvalue()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue()


def create_csv_response(file_name: str, rows: Iterable[Sequence[CsvCell]]) -> Response:
    """Stream `rows` as a download. A generator is consumed inside the request context."""
    response = Response(stream_with_context(generate_csv_chunks(rows)), mimetype=CSV_MIME_TYPE)
    response.headers.set("Content-Disposition", "attachment", filename=file_name)
    return response
