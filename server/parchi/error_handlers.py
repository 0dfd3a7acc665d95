"""Converts every exception into an ErrorResponse."""

import logging
import math
import time
from http import HTTPStatus

from apiflask import APIFlask, HTTPError
from celery.exceptions import OperationalError as BrokerError
from flask import Response, jsonify
from flask_limiter import RateLimitExceeded
from psycopg2.errors import UniqueViolation
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError, IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from parchi.error_codes import ErrorCode
from parchi.errors import (
    ApiError,
    ConflictError,
    ErrorResponse,
    ServiceUnavailableError,
    TooManyRequestsError,
)
from parchi.extensions import db, limiter

logger = logging.getLogger(__name__)

ERROR_CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(IntegrityError, handle_integrity_error)
    app.register_error_handler(DBAPIError, handle_database_error)
    app.register_error_handler(ValidationError, handle_serialization_error)
    app.register_error_handler(PoolTimeoutError, handle_pool_timeout)
    app.register_error_handler(BrokerError, handle_broker_error)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit)
    app.error_processor(handle_http_error)


def create_error_response(body: ErrorResponse, status_code: int) -> Response:
    response = jsonify(body.model_dump(mode="json"))
    response.status_code = status_code
    return response


def handle_api_error(error: ApiError) -> Response:
    response = create_error_response(error.response, error.status_code)
    if retry_after_seconds := error.response.details.get("retryAfterSeconds"):
        response.retry_after = retry_after_seconds
    return response


def handle_integrity_error(error: IntegrityError) -> Response:
    """Report a client-generated id that another record already has."""
    cause = error.orig
    if not isinstance(cause, UniqueViolation):
        raise error
    if not (cause.diag.constraint_name or "").startswith("pk_"):
        raise error
    message = f"an id in the request already exists in table={cause.diag.table_name}"
    return handle_api_error(ConflictError(ErrorCode.DUPLICATE_ID, message))


def handle_database_error(error: DBAPIError) -> Response:
    if not isinstance(error, OperationalError) and not error.connection_invalidated:
        raise error
    return report_outage("PostgreSQL is unavailable", error.orig)


def handle_serialization_error(error: ValidationError) -> Response:
    """Pydantic replaces the error of a failed lazy load with its own."""
    if not db.session.connection().invalidated:
        raise error
    return report_outage("PostgreSQL is unavailable", None)


def handle_pool_timeout(error: PoolTimeoutError) -> Response:
    return report_outage("every PostgreSQL connection is in use", error)


def handle_broker_error(error: BrokerError) -> Response:
    return report_outage("Redis is unavailable", error)


def report_outage(message: str, cause: BaseException | None) -> Response:
    logger.error(message, extra={"cause": str(cause)})
    return handle_api_error(ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, message))


def handle_rate_limit(error: RateLimitExceeded) -> Response:
    details = {}
    if limit := limiter.current_limit:
        details["retryAfterSeconds"] = math.ceil(limit.reset_at - time.time())
    message = f"rate limit of {error.description} exceeded"
    return handle_api_error(TooManyRequestsError(ErrorCode.RATE_LIMITED, message, details))


def handle_http_error(error: HTTPError) -> Response:
    if error.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
        return create_error_response(describe_validation_error(error), error.status_code)
    code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
    body = ErrorResponse(code=code, message=str(error.message), details={})
    response = create_error_response(body, error.status_code)
    response.headers.update(error.headers)
    return response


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
