"""JSON logs. A request's records carry its id, and never its headers, query string or body."""

import logging
import re
from time import perf_counter
from uuid import uuid4

from flask import Flask, Response, g, has_request_context, request
from pythonjsonlogger.json import JsonFormatter

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")

logger = logging.getLogger("parchi.requests")


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter(["levelname", "name", "message"], timestamp=True))
    handler.addFilter(add_request_id)
    logging.basicConfig(level=logging.INFO, handlers=[handler])


def add_request_id(record: logging.LogRecord) -> bool:
    if has_request_context():
        record.request_id = g.get("request_id")
    return True


def register_request_logging(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_response)


def start_request() -> None:
    """Adopt the proxy's request id if it sent one, so that both logs use the same id."""
    request_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else uuid4().hex
    g.request_start_time = perf_counter()


def log_response(response: Response) -> Response:
    fields = {
        "method": request.method,
        "path": request.path,
        "status": response.status_code,
        "duration_ms": round((perf_counter() - g.request_start_time) * 1000, 1),
        "client_ip": request.remote_addr,
        **g.get("log_fields", {}),
    }
    logger.info("request finished", extra=fields)
    response.headers[REQUEST_ID_HEADER] = g.request_id
    return response
