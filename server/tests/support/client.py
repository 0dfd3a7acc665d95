from uuid import uuid4


def create_id():
    return str(uuid4())


def build_line(item, qty=1, **fields):
    return {"id": create_id(), "menuItemId": str(item.id), "qty": qty, **fields}


def read_success(response):
    assert response.status_code in (200, 201), response.text
    return response.json


def read_error(response):
    return response.status_code, response.json.get("code")


def list_invalid_fields(response):
    assert response.status_code == 422, response.text
    return list(response.json["details"]["fields"])


class DeviceClient:
    """Calls the API as one member on one device."""

    def __init__(self, app, member, device_id, token):
        self.app = app
        self.member = member
        self.device_id = str(device_id)
        self.token = token
        self.headers = {"Authorization": f"Bearer {token}", "X-Outlet-Id": str(member.outlet_id)}

    def request(self, method, path, body=None, headers=None, **options):
        if body is not None:
            options["json"] = body
        headers = {**self.headers, **(headers or {})}
        return self.app.test_client().open(path, method=method, headers=headers, **options)

    def get(self, path, **query):
        return self.request("GET", path, query_string=query or None)

    def post(self, path, body=None, **options):
        return self.request("POST", path, body, **options)

    def put(self, path, body):
        return self.request("PUT", path, body)

    def patch(self, path, body):
        return self.request("PATCH", path, body)

    def delete(self, path, **query):
        return self.request("DELETE", path, query_string=query or None)

    def post_order(self, table=None, lines=(), **fields):
        """Request a dine-in order on `table`, or a takeaway."""
        body = {"id": create_id(), "type": "takeaway", "lines": list(lines)}
        if table is not None:
            body |= {"type": "dineIn", "tableId": str(table.id)}
        return self.post("/orders", body | fields)

    def open_order(self, table=None, lines=(), **fields):
        return read_success(self.post_order(table, lines, **fields))

    def put_line(self, order, line):
        return self.put(f"/orders/{order['id']}/lines/{line['id']}", line)

    def post_kot(self, order, lines, **fields):
        body = {"id": create_id(), "lines": list(lines), **fields}
        return self.post(f"/orders/{order['id']}/kots", body)

    def send_kot(self, order, lines, **fields):
        return read_success(self.post_kot(order, lines, **fields))

    def open_sent_order(self, table, lines):
        order = self.open_order(table)
        self.send_kot(order, lines)
        return self.get_order(order)

    def post_line_cancellation(self, order, line, qty, **fields):
        body = {"kotId": create_id(), "qty": qty, "reason": "Guest left", **fields}
        return self.post(f"/orders/{order['id']}/lines/{line['id']}/cancel", body)

    def cancel_line(self, order, line, qty, **fields):
        return read_success(self.post_line_cancellation(order, line, qty, **fields))

    def get_order(self, order):
        return read_success(self.get(f"/orders/{order['id']}"))

    def get_kot(self, kot):
        return read_success(self.get(f"/kots/{kot['id']}"))
