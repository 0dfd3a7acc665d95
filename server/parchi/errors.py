"""Errors that the API reports as `{code, message, details}`."""

from http import HTTPStatus
from typing import Any

from parchi.error_codes import ErrorCode
from parchi.schemas import ApiModel


class ErrorResponse(ApiModel):
    """`message` is technical; clients map `code` to their own text.

    For invalid input, `details.fields` maps each field's path to its messages.
    """

    code: ErrorCode
    message: str
    details: dict[str, Any]


class ApiError(Exception):
    status_code: HTTPStatus

    def __init__(self, code: ErrorCode, message: str, details: dict[str, Any] | None = None):
        super().__init__(message)
        self.response = ErrorResponse(code=code, message=message, details=details or {})


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class GoneError(ApiError):
    status_code = HTTPStatus.GONE


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    """`field` is the JSON path of the invalid value, such as "lines.0.qty"."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(
        self, code: ErrorCode, message: str, *, field: str, details: dict[str, Any] | None = None
    ):
        super().__init__(code, message, {"fields": {field: [message]}, **(details or {})})


class TooManyRequestsError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
