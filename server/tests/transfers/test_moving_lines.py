from tests.support.client import build_line, read_error, read_success
from tests.support.transfers import post_line_move


def get_quantities(client, order):
    return [line["qty"] for line in client.get_order(order)["lines"]]


def test_partial_move_divides_the_quantity(waiter, order, second_table):
    target = read_success(post_line_move(waiter, order, second_table, 1))

    assert (get_quantities(waiter, order), get_quantities(waiter, target)) == ([2], [1])


def test_card_shows_the_moved_quantity(waiter, order, second_table):
    post_line_move(waiter, order, second_table, 1)

    [kot] = waiter.get("/kots").json["items"]

    assert kot["lines"][0]["moves"] == [{"qty": 1, "tableLabel": "T2"}]


def test_moving_every_line_frees_the_table(outlet, waiter, order, table, second_table):
    post_line_move(waiter, order, second_table, 3)

    assert outlet.get_table_state(table) == "free"


def test_moved_part_can_be_cancelled(waiter, order, second_table):
    target = read_success(post_line_move(waiter, order, second_table, 1))

    header = waiter.cancel_line(target, target["lines"][0], 1)["header"]

    assert (header["tableLabel"], header["originalKotNumber"]) == ("T2", 1)


def test_write_to_moved_line_names_its_new_order(waiter, order, second_table, naan):
    waiter.send_kot(order, [build_line(naan)])
    target = read_success(post_line_move(waiter, order, second_table, 3))

    response = waiter.post_line_cancellation(order, order["lines"][0], 1)

    assert read_error(response) == (409, "line_moved")
    assert response.json["details"]["orderId"] == target["id"]


def test_unsent_line_cannot_be_divided(waiter, table, second_table, naan):
    order = waiter.open_order(table, [build_line(naan, 3)])

    assert read_error(post_line_move(waiter, order, second_table, 1)) == (409, "line_not_sent")


def test_lines_moved_to_free_table_keep_their_waiter(counter, order, second_table):
    assert post_line_move(counter, order, second_table, 1).json["waiterId"] == order["waiterId"]


def test_occupied_table_keeps_its_own_waiter(second_waiter, counter, order, second_table, naan):
    target = second_waiter.open_sent_order(second_table, [build_line(naan)])

    assert post_line_move(counter, order, second_table, 1).json["waiterId"] == target["waiterId"]
