from tests.support.client import build_line, read_error


def post_cancellation(client, order, **body):
    return client.post(f"/orders/{order['id']}/cancel", body)


def test_cancelled_order_frees_table(outlet, waiter, table, dosa):
    post_cancellation(waiter, waiter.open_order(table, [build_line(dosa)]))

    assert outlet.get_table_state(table) == "free"


def test_order_with_sent_line_cannot_be_cancelled(waiter, table, dosa):
    order = waiter.open_sent_order(table, [build_line(dosa)])

    assert read_error(post_cancellation(waiter, order)) == (409, "order_has_sent_lines")


def test_order_with_only_cancelled_lines_can_be_cancelled(waiter, table, dosa):
    order = waiter.open_sent_order(table, [build_line(dosa)])
    waiter.cancel_line(order, order["lines"][0], 1)

    assert post_cancellation(waiter, order).json["status"] == "cancelled"


def test_queued_cancellation_keeps_later_line_of_another_device(waiter, second_waiter, table, dosa):
    order = waiter.open_order(table, [build_line(dosa)])
    second_waiter.open_order(table, [build_line(dosa)])

    response = post_cancellation(waiter, order, baseCursor=order["version"])

    assert read_error(response) == (409, "stale_write")


def test_cancelled_order_refuses_kot(waiter, table, dosa):
    order = waiter.open_order(table)
    post_cancellation(waiter, order)

    assert read_error(waiter.post_kot(order, [build_line(dosa)])) == (409, "order_closed")
