from tests.support.client import create_id, read_success
from tests.support.dates import THURSDAY


def build_close_request(business_date=THURSDAY):
    return {
        "id": create_id(),
        "businessDate": business_date,
        "openingCash": "0",
        "countedCash": "0",
    }


def post_day_close(client, business_date=THURSDAY, **fields):
    return client.post("/day-closes", build_close_request(business_date) | fields)


def close_day(client, business_date=THURSDAY, **fields):
    return read_success(post_day_close(client, business_date, **fields))


def get_preview(client, **query):
    return read_success(client.get("/day-closes/preview", **query))


def post_cash_movement(client, direction, amount, **fields):
    body = {"id": create_id(), "direction": direction, "amount": amount, "reason": "Milk"}
    return client.post("/cash-movements", body | fields)


def record_cash_movement(client, direction, amount, **fields):
    return read_success(post_cash_movement(client, direction, amount, **fields))
