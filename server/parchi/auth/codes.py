"""One-time sign-in codes, and the lockout after repeated failures."""

import math
import secrets
from datetime import timedelta
from uuid import uuid4

from flask import current_app
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from werkzeug.security import check_password_hash, generate_password_hash

from parchi.auth.models import DeviceSession, SignInCode, User
from parchi.auth.schemas import VerifyCodeRequest
from parchi.clock import get_current_time
from parchi.error_codes import ErrorCode
from parchi.errors import TooManyRequestsError, UnauthorizedError
from parchi.extensions import db

CODE_LIFETIME = timedelta(minutes=10)
LOCKOUT_DURATION = timedelta(minutes=15)
MAX_FAILURE_COUNT = 5
# No work factor protects a million possible codes, so the hash includes the server's secret
# instead. It can then be fast enough that a burst of sign-ins does not delay other requests.
HASH_METHOD = "pbkdf2:sha256:1000"


def issue_code(email: str) -> str:
    """Replace the address's code and return the new one. Its failure count is kept."""
    code = f"{secrets.randbelow(1_000_000):06}"
    stored_code = lock_stored_code(email)
    stored_code.code_hash = generate_password_hash(add_secret(code), HASH_METHOD)
    stored_code.expires_at = get_current_time() + CODE_LIFETIME
    stored_code.session_id = None
    stored_code.idempotency_key = None
    db.session.commit()
    return code


def redeem_code(request: VerifyCodeRequest, idempotency_key: str | None) -> DeviceSession:
    """Exchange a code for a session. Only a retry with `idempotency_key` may use it again."""
    stored_code = lock_stored_code(request.email)
    check_not_locked_out(stored_code)
    if not is_valid_code(stored_code, request.code):
        raise record_failure(stored_code)
    if stored_code.session_id is not None:
        return get_retried_session(stored_code, idempotency_key)

    user = get_or_create_user(request.email)
    session = DeviceSession(user_id=user.id, device_id=request.device_id or uuid4())
    db.session.add(session)
    stored_code.session_id = session.id
    stored_code.idempotency_key = idempotency_key
    stored_code.failure_count = 0
    db.session.commit()
    return session


def lock_stored_code(email: str) -> SignInCode:
    """Lock the address's row, creating it if needed, so its attempts run one at a time."""
    now = get_current_time()
    statement = (
        insert(SignInCode)
        .values(email=email, expires_at=now, failure_count=0, updated_at=now)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_={"updated_at": now})
        .returning(SignInCode)
    )
    return db.session.scalars(statement).one()


def add_secret(code: str) -> str:
    return f"{current_app.config['SIGN_IN_CODE_SECRET']}:{code}"


def is_valid_code(stored_code: SignInCode, code: str) -> bool:
    return (
        stored_code.code_hash is not None
        and stored_code.expires_at > get_current_time()
        and check_password_hash(stored_code.code_hash, add_secret(code))
    )


def check_not_locked_out(stored_code: SignInCode) -> None:
    now = get_current_time()
    if stored_code.locked_until is not None and stored_code.locked_until > now:
        remaining_seconds = math.ceil((stored_code.locked_until - now).total_seconds())
        raise TooManyRequestsError(
            ErrorCode.EMAIL_LOCKED,
            f"email is locked after {MAX_FAILURE_COUNT} failed attempts",
            {"retryAfterSeconds": remaining_seconds},
        )


def record_failure(stored_code: SignInCode) -> UnauthorizedError:
    """Commit a failed attempt and return the error that reports it."""
    stored_code.failure_count += 1
    if stored_code.failure_count >= MAX_FAILURE_COUNT:
        stored_code.failure_count = 0
        stored_code.locked_until = get_current_time() + LOCKOUT_DURATION
    db.session.commit()
    return UnauthorizedError(ErrorCode.INVALID_CODE, "code is incorrect, expired or already used")


def get_retried_session(stored_code: SignInCode, idempotency_key: str | None) -> DeviceSession:
    is_retry = idempotency_key is not None and idempotency_key == stored_code.idempotency_key
    session = db.session.get(DeviceSession, stored_code.session_id)
    if not is_retry or session is None:
        raise record_failure(stored_code)
    return session


def get_or_create_user(email: str) -> User:
    user = db.session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email)
        db.session.add(user)
    return user
