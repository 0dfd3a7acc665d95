"""Converts every exception into an ErrorResponse."""

from http import HTTPStatus

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from psycopg2.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from parchi.error_codes import ErrorCode
from parchi.errors import ApiError, ConflictError, ErrorResponse

ERROR_CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.RATE_LIMITED,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(IntegrityError, handle_integrity_error)
    app.error_processor(handle_http_error)


def create_error_response(body: ErrorResponse, status_code: int) -> Response:
    response = jsonify(body.model_dump(mode="json"))
    response.status_code = status_code
    return response


def handle_api_error(error: ApiError) -> Response:
    return create_error_response(error.response, error.status_code)


def handle_integrity_error(error: IntegrityError) -> Response:
    """Report a client-generated id that another record already has."""
    cause = error.orig
    if not isinstance(cause, UniqueViolation):
        raise error
    if not (cause.diag.constraint_name or "").startswith("pk_"):
        raise error
    message = f"an id in the request already exists in table={cause.diag.table_name}"
    return handle_api_error(ConflictError(ErrorCode.DUPLICATE_ID, message))


def handle_http_error(error: HTTPError) -> Response:
    if error.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
        return create_error_response(describe_validation_error(error), error.status_code)
    code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
    body = ErrorResponse(code=code, message=str(error.message), details={})
    return create_error_response(body, error.status_code)


def describe_validation_error(error: HTTPError) -> ErrorResponse:
    # APIFlask groups the field messages by request location: json, query or files.
    fields = {
        field: messages
        for location_fields in error.detail.values()
        for field, messages in location_fields.items()
    }
    message = "; ".join(f"{field}: {messages[0]}" for field, messages in fields.items())
    return ErrorResponse(
        code=ErrorCode.VALIDATION_FAILED, message=message, details={"fields": fields}
    )
