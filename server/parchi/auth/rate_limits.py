"""Rate-limit decorators. Each route has its own counts. Place them below `blueprint.input`."""

from flask import current_app, request

from parchi.auth.schemas import RequestCodeRequest
from parchi.auth.sessions import get_current_session
from parchi.extensions import limiter


def get_ip_address_limit() -> str:
    return f"{current_app.config['SIGN_IN_LIMIT_PER_IP']} per 5 minutes"


def get_requested_email() -> str:
    return RequestCodeRequest.model_validate(request.get_json(force=True)).email


def get_user_id() -> str:
    return str(get_current_session().user_id)


limit_by_ip_address = limiter.limit(get_ip_address_limit)
limit_by_email = limiter.limit("10 per 10 minutes", key_func=get_requested_email)
limit_by_user = limiter.limit("10 per 10 minutes", key_func=get_user_id)
