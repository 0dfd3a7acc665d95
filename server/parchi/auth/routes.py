from apiflask import APIBlueprint

from parchi.auth.codes import CODE_LIFETIME, redeem_code
from parchi.auth.rate_limits import limit_by_email, limit_by_ip_address
from parchi.auth.schemas import (
    RequestCodeRequest,
    RequestCodeResponse,
    SessionResponse,
    UserResponse,
    VerifyCodeRequest,
)
from parchi.auth.sessions import create_token, get_current_session, require_user, revoke_session
from parchi.auth.tasks import send_sign_in_code
from parchi.request import read_idempotency_key

blueprint = APIBlueprint("auth", __name__)


@blueprint.post("/auth/request-code")
@blueprint.input(RequestCodeRequest, arg_name="body")
@limit_by_ip_address
@limit_by_email
@blueprint.output(RequestCodeResponse)
def request_code(body: RequestCodeRequest) -> RequestCodeResponse:
    """Email a sign-in code. The response is the same for known and unknown addresses."""
    send_sign_in_code.delay(body.email)
    return RequestCodeResponse(expires_in_seconds=CODE_LIFETIME.seconds)


@blueprint.post("/auth/verify")
@blueprint.input(VerifyCodeRequest, arg_name="body")
@limit_by_ip_address
@blueprint.output(SessionResponse)
def verify_code(body: VerifyCodeRequest) -> SessionResponse:
    """Exchange a sign-in code for a bearer token."""
    session = redeem_code(body, read_idempotency_key())
    return SessionResponse(
        token=create_token(session),
        device_id=session.device_id,
        user=UserResponse.model_validate(session.user),
    )


@blueprint.post("/auth/sign-out")
@require_user
@blueprint.output({}, status_code=204)
def sign_out() -> str:
    """Revoke the bearer token and close its sockets."""
    revoke_session(get_current_session().id)
    return ""
