"""Name and count rules for the records that users create."""

import unicodedata
from collections.abc import Iterable

from parchi.error_codes import ErrorCode
from parchi.errors import InvalidInputError

TYPOGRAPHIC_PUNCTUATION = str.maketrans("‘’“”–—", "''\"\"--")


def normalize_name(name: str) -> str:
    """Return a comparison key that ignores case, typographic variants and a final period."""
    text = unicodedata.normalize("NFKC", name).translate(TYPOGRAPHIC_PUNCTUATION)
    return text.casefold().removesuffix(".")


def check_name_unique(name: str, other_names: Iterable[str], *, field: str) -> None:
    if normalize_name(name) in map(normalize_name, other_names):
        message = f"{field}={name!r} is already in use"
        raise InvalidInputError(
            ErrorCode.DUPLICATE_NAME, message, field=field, details={"name": name}
        )


def check_record_count(record_count: int, max_count: int, *, field: str) -> None:
    """`record_count` includes the records that the request adds."""
    if record_count > max_count:
        message = f"record_count={record_count} exceeds limit={max_count}"
        raise InvalidInputError(
            ErrorCode.LIMIT_EXCEEDED, message, field=field, details={"limit": max_count}
        )
