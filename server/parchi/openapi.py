"""Completes the OpenAPI document that APIFlask derives from the routes."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic import BaseModel

from parchi.auth.sessions import SECURITY_SCHEME_NAME
from parchi.errors import ErrorResponse
from parchi.outlets.access import OUTLET_ID_HEADER, ROLES_EXTENSION
from parchi.request import IDEMPOTENCY_KEY_HEADER, IDEMPOTENCY_KEY_PATTERN
from parchi.sync.schemas import ServerMessage

JsonObject = dict[str, Any]

SCHEMA_PREFIX = "#/components/schemas/"
OUTLET_ID_PARAMETER = {
    "in": "header",
    "name": OUTLET_ID_HEADER,
    "required": True,
    "schema": {"type": "string", "format": "uuid"},
}
IDEMPOTENCY_KEY_PARAMETER = {
    "in": "header",
    "name": IDEMPOTENCY_KEY_HEADER,
    "schema": {"type": "string", "pattern": f"^{IDEMPOTENCY_KEY_PATTERN.pattern}$"},
}
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_PREFIX}ErrorResponse"}}},
}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={SECURITY_SCHEME_NAME: {"type": "http", "scheme": "bearer"}},
    )


def build_openapi_document(app: APIFlask) -> JsonObject:
    with app.app_context():
        document = flatten_schema_names(json.dumps(app.spec))
    for model in (ErrorResponse, ServerMessage):
        add_schema(document, model)
    for operations in document["paths"].values():
        for method, operation in operations.items():
            add_common_parts(method, operation)
    document["paths"] = dict(sorted(document["paths"].items()))
    document["components"]["schemas"] = dict(sorted(document["components"]["schemas"].items()))
    return document


def flatten_schema_names(document_json: str) -> JsonObject:
    """Rename each "Parent.Child" schema, which APIFlask repeats for every parent, to "Child"."""
    document: JsonObject = json.loads(
        re.sub(rf"{SCHEMA_PREFIX}\w+\.", SCHEMA_PREFIX, document_json)
    )
    schemas = document["components"]["schemas"]
    document["components"]["schemas"] = {
        name.rpartition(".")[2]: schema for name, schema in schemas.items()
    }
    return document


def add_schema(document: JsonObject, model: type[BaseModel]) -> None:
    schema = model.model_json_schema(ref_template=SCHEMA_PREFIX + "{model}")
    nested_schemas = schema.pop("$defs", {})
    document["components"]["schemas"].update({**nested_schemas, model.__name__: schema})


def add_common_parts(method: str, operation: JsonObject) -> None:
    operation["responses"]["default"] = ERROR_RESPONSE
    if ROLES_EXTENSION in operation:
        operation["parameters"].append(OUTLET_ID_PARAMETER)
    if method != "get":
        operation["parameters"].append(IDEMPOTENCY_KEY_PARAMETER)
