from tests.support.client import build_line, create_id, read_success


def build_payment(mode, amount, **fields):
    return {"id": create_id(), "mode": mode, "amount": amount, **fields}


def post_bill(client, order, **fields):
    return client.post(f"/orders/{order['id']}/bill", {"id": create_id(), **fields})


def generate_bill(client, order, **fields):
    return read_success(post_bill(client, order, **fields))


def create_bill(client, item, qty=2, table=None, **fields):
    """Order and send `qty` of `item`, on `table` or as a takeaway, and return the unpaid bill."""
    return generate_bill(client, client.open_sent_order(table, [build_line(item, qty)]), **fields)


def post_payments(client, bill, **amount_by_mode):
    payments = [build_payment(mode, amount) for mode, amount in amount_by_mode.items()]
    return client.post(f"/bills/{bill['id']}/payments", {"payments": payments})


def settle_bill(client, bill, **amount_by_mode):
    """Settle with amounts such as `upi="200.00"`, or by default with exact cash."""
    return read_success(post_payments(client, bill, **amount_by_mode or {"cash": bill["total"]}))


def post_void(client, bill, reason="Billed twice"):
    return client.post(f"/bills/{bill['id']}/void", {"reason": reason})


def void_bill(client, bill, **fields):
    return read_success(post_void(client, bill, **fields))


def post_write_off(client, bill, reason="Guests left"):
    return client.post(f"/bills/{bill['id']}/write-off", {"reason": reason})


def write_off_bill(client, bill, **fields):
    return read_success(post_write_off(client, bill, **fields))


def post_correction(client, payment, mode, **fields):
    body = {"id": create_id(), "mode": mode, "reason": "Wrong button", **fields}
    return client.post(f"/bills/{payment['billId']}/payments/{payment['id']}/correct", body)


def correct_payment(client, payment, mode, **fields):
    return read_success(post_correction(client, payment, mode, **fields))


def get_bill(client, bill):
    return read_success(client.get(f"/bills/{bill['id']}"))


def get_bill_order(client, bill):
    return client.get_order({"id": bill["orderId"]})


def get_day_totals(client, **query):
    return read_success(client.get("/bills/day-totals", **query))


def get_amount_by_mode(payments):
    return {payment["mode"]: payment["amount"] for payment in payments}
