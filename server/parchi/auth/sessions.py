"""Bearer tokens. A token names a DeviceSession row, so deleting the row revokes it."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec
from uuid import UUID

from apiflask.scaffold import APIScaffold
from flask import Response, g, make_response
from flask_jwt_extended import create_access_token, get_jwt_identity, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete, func, select

from parchi.auth.models import DeviceSession
from parchi.error_codes import ErrorCode
from parchi.errors import UnauthorizedError
from parchi.extensions import db

SECURITY_SCHEME_NAME = "bearerToken"
# The payload of a notification is the id of the revoked session.
REVOCATION_CHANNEL = "session_revocations"

ParamsT = ParamSpec("ParamsT")

# The same decorator as `blueprint.doc`, for decorators that serve every blueprint.
document_route = APIScaffold().doc


def create_token(session: DeviceSession) -> str:
    token: str = create_access_token(identity=str(session.id))
    return token


def revoke_session(session_id: UUID) -> None:
    """Delete the session, and tell every API process to close its sockets."""
    db.session.execute(delete(DeviceSession).where(DeviceSession.id == session_id))
    db.session.execute(select(func.pg_notify(REVOCATION_CHANNEL, str(session_id))))
    db.session.commit()


def read_session_id() -> UUID:
    """Return the session id in the request's bearer token, after checking its signature."""
    try:
        verify_jwt_in_request()
    except (JWTExtendedException, PyJWTError) as error:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, f"invalid bearer token: {error}") from None
    return UUID(get_jwt_identity())


def create_revoked_session_error(session_id: UUID) -> UnauthorizedError:
    return UnauthorizedError(ErrorCode.INVALID_TOKEN, f"session_id={session_id} is revoked")


def require_user(view: Callable[ParamsT, object]) -> Callable[ParamsT, Response]:
    """Admit any signed-in user. Outlet-scoped routes use `require_role` instead."""

    @wraps(view)
    def authenticate_user(*args: ParamsT.args, **kwargs: ParamsT.kwargs) -> Response:
        session_id = read_session_id()
        g.device_session = db.session.get(DeviceSession, session_id)
        if g.device_session is None:
            raise create_revoked_session_error(session_id)
        return make_response(view(*args, **kwargs))

    return document_route(security=SECURITY_SCHEME_NAME)(authenticate_user)


def get_current_session() -> DeviceSession:
    """Return the session that `require_user` authenticated."""
    session: DeviceSession = g.device_session
    return session
