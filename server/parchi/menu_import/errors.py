from collections.abc import Sequence

from parchi.error_codes import ErrorCode
from parchi.errors import InvalidInputError
from parchi.menu_import.schemas import ImportFileCause, ImportRowCause


class ImportFileError(InvalidInputError):
    """The file cannot be read as a menu. `columns` and `row_number` locate the fault, if known."""

    def __init__(
        self,
        cause: ImportFileCause,
        message: str,
        columns: Sequence[str] = (),
        *,
        row_number: int | None = None,
    ):
        details = {"cause": cause, "columns": list(columns), "row": row_number}
        super().__init__(ErrorCode.IMPORT_FILE_INVALID, message, field="file", details=details)


class CellError(Exception):
    """One value cannot be read. The message completes the sentence "<column>=<value> ..."."""

    def __init__(self, cause: ImportRowCause, message: str):
        super().__init__(message)
        self.cause = cause
