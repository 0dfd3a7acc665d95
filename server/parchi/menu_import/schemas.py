from enum import StrEnum

from apiflask.fields import UploadFile
from pydantic import Field

from parchi.schemas import ApiModel, DecimalString


class ImportColumn(StrEnum):
    NAME = "name"
    PRICE = "price"
    CATEGORY = "category"
    VEG = "veg"
    AVAILABLE = "available"


class ImportFileCause(StrEnum):
    """`details.cause` of an import_file_invalid error."""

    UNREADABLE = "unreadable"
    UNCLOSED_QUOTE = "unclosedQuote"
    MISSING_COLUMNS = "missingColumns"
    AMBIGUOUS_COLUMNS = "ambiguousColumns"
    NO_ITEMS = "noItems"
    TOO_MANY_ROWS = "tooManyRows"


class ImportRowCause(StrEnum):
    MISSING = "missing"
    INVALID = "invalid"
    AMBIGUOUS = "ambiguous"
    TOO_LARGE = "tooLarge"
    DUPLICATE = "duplicate"
    EXTRA_CELLS = "extraCells"


class ImportMenuRequest(ApiModel):
    file: UploadFile


class ImportMenuQuery(ApiModel):
    dry_run: bool = False
    # A wrong veg mark misleads a vegetarian guest, so it is never assumed.
    default_is_veg: bool = Field(default=False, description="For new items without a veg value.")


class RowLocation(ApiModel):
    sheet: str | None = Field(description="Null unless the workbook has several worksheets.")
    row: int = Field(description="The row number that a spreadsheet program shows.")


class ImportRowError(RowLocation):
    column: ImportColumn | None
    value: str
    cause: ImportRowCause
    message: str


class ItemValues(ApiModel):
    name: str
    price: DecimalString
    category: str
    is_veg: bool | None = Field(description="Null when the file has no value.")
    available: bool | None = Field(description="Null when the file has no value.")


class ImportRow(RowLocation):
    values: ItemValues


class ImportChange(ImportRow):
    previous_values: ItemValues


class ImportMenuResponse(ApiModel):
    additions: list[ImportRow]
    changes: list[ImportChange]
    errors: list[ImportRowError]
    unchanged_count: int
    new_categories: list[str]
    ignored_columns: list[str]
    ignored_sheets: list[str]
