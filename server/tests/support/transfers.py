def select_first_line(order, qty):
    return [{"lineId": order["lines"][0]["id"], "qty": qty}]


def post_move(client, order, table, **fields):
    return client.post(f"/orders/{order['id']}/move", {"tableId": table.id, **fields})


def post_line_move(client, order, table, qty):
    body = {"tableId": table.id, "lines": select_first_line(order, qty)}
    return client.post(f"/orders/{order['id']}/move-lines", body)


def post_split(client, order, qty):
    return client.post(f"/orders/{order['id']}/split", {"lines": select_first_line(order, qty)})
