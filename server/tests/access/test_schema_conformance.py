"""Sends generated valid and invalid requests to every operation in openapi.json."""

import json

import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.support.client import create_id
from tests.support.processes import SERVER_DIRECTORY

# Generated ids match nothing. Real ones let a request reach the service behind the route.
RECORD_BY_PARAMETER = {
    "outlet_id": "outlet",
    "member_id": "member",
    "station_id": "station",
    "category_id": "category",
    "group_id": "option_group",
    "item_id": "item",
    "table_id": "table",
    "printer_id": "printer",
    "order_id": "order",
    "line_id": "line",
    "kot_id": "kot",
    "bill_id": "bill",
    "payment_id": "payment",
    "day_close_id": "day_close",
    "categoryId": "category",
    "menuItemId": "item",
    "tableId": "table",
    "printerId": "printer",
    "lineId": "line",
}
CONFIGURATION = {"seed": 1, "phases": {"coverage": {"unexpected-methods": []}}}
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]


def load_schema():
    """Omit the headers, which the test supplies, so that every case varies the input."""
    document = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
    for operations in document["paths"].values():
        for operation in operations.values():
            parameters = operation["parameters"]
            operation["parameters"] = [item for item in parameters if item["in"] != "header"]
            operation.pop("security", None)
    return schemathesis.openapi.from_dict(
        document, config=schemathesis.Config.from_dict(CONFIGURATION)
    )


def insert_record_ids(value, records, name=None):
    if isinstance(value, dict):
        return {key: insert_record_ids(item, records, key) for key, item in value.items()}
    if isinstance(value, list):
        return [insert_record_ids(item, records) for item in value]
    if name in RECORD_BY_PARAMETER and isinstance(value, str):
        return records.get_value(RECORD_BY_PARAMETER[name])
    return value


@load_schema().parametrize()
@settings(
    max_examples=5,
    derandomize=True,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_matches_schema_without_server_error(case, app, records):
    case.path_parameters = insert_record_ids(case.path_parameters, records)
    case.body = insert_record_ids(case.body, records)
    headers = records.owner.headers | {"Idempotency-Key": create_id()}

    response = case.call(app=app, headers=headers)

    case.validate_response(response, checks=CHECKS)
