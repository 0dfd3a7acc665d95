import hashlib
from uuid import UUID

from flask import Response, request
from sqlalchemy import bindparam, select

from parchi.error_codes import ErrorCode
from parchi.errors import InvalidInputError
from parchi.extensions import db
from parchi.outlets.write_log import WriteLogEntry
from parchi.request import IDEMPOTENCY_KEY_HEADER

STORED_RESPONSE_QUERY = select(
    WriteLogEntry.request_hash, WriteLogEntry.response_status, WriteLogEntry.response_body
).where(
    WriteLogEntry.outlet_id == bindparam("outlet_id"),
    WriteLogEntry.user_id == bindparam("user_id"),
    WriteLogEntry.idempotency_key == bindparam("idempotency_key"),
)


def hash_request(body: bytes) -> str:
    request_line = f"{request.method} {request.full_path}\n"
    return hashlib.sha256(request_line.encode() + body).hexdigest()


def find_stored_response(
    outlet_id: UUID, user_id: UUID, idempotency_key: str, request_hash: str
) -> Response | None:
    """Return the response to the user's first successful request with `idempotency_key`."""
    parameters = {"outlet_id": outlet_id, "user_id": user_id, "idempotency_key": idempotency_key}
    entry = db.session.execute(STORED_RESPONSE_QUERY, parameters).one_or_none()
    if entry is None:
        return None
    if entry.request_hash != request_hash:
        message = f"idempotency_key={idempotency_key} was already used for a different request"
        raise InvalidInputError(
            ErrorCode.IDEMPOTENCY_KEY_REUSED, message, field=IDEMPOTENCY_KEY_HEADER
        )
    return Response(entry.response_body, entry.response_status, mimetype="application/json")
