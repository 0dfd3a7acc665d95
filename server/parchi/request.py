"""Reads the parts that every request has in common."""

import re
from typing import Any

from flask import Request, request
from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json, to_json
from werkzeug.exceptions import RequestEntityTooLarge

from parchi.error_codes import ErrorCode
from parchi.errors import InvalidInputError

IDEMPOTENCY_KEY_HEADER = "Idempotency-Key"
IDEMPOTENCY_KEY_PATTERN = re.compile(r"[!-~]{1,128}")


class StrictJsonProvider(DefaultJSONProvider):
    def dumps(self, obj: Any, **kwargs: Any) -> str:
        return to_json(obj).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        """Reject NaN, unpaired surrogates and nesting beyond 200 levels, which `json` accepts."""
        return from_json(s, allow_inf_nan=False)


class ApiRequest(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> Any:
        """Read an absent body as `{}`, for calls whose fields are all optional."""
        body = self.get_data()
        if not body:
            return {}
        # Werkzeug truncates a chunked body at the limit without raising an error.
        if len(body) == self.max_content_length:
            raise RequestEntityTooLarge
        raise InvalidInputError(
            ErrorCode.VALIDATION_FAILED, f"body is not valid JSON: {e}", field="body"
        )


def receive_body() -> None:
    """Wait for the body before the first query, so a stalled client holds no connection.

    A file upload is left to its route, which has a higher size limit.
    """
    if request.method != "GET" and request.mimetype != "multipart/form-data":
        request.get_data()


def read_idempotency_key() -> str | None:
    idempotency_key = request.headers.get(IDEMPOTENCY_KEY_HEADER)
    if idempotency_key is not None and not IDEMPOTENCY_KEY_PATTERN.fullmatch(idempotency_key):
        message = f"header {IDEMPOTENCY_KEY_HEADER} must have 1 to 128 visible ASCII characters"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message, field=IDEMPOTENCY_KEY_HEADER)
    return idempotency_key
