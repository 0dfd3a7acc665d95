def test_only_socket_that_answers_pings_stays_open(open_socket, waiter, kitchen):
    waiter.open_order()
    responsive_socket = open_socket(kitchen)
    unresponsive_socket = open_socket(waiter)

    for _ in range(2):
        assert responsive_socket.receive_message() == {"type": "ping", "cursor": 1}
        responsive_socket.send_pong()

    assert unresponsive_socket.receive_close_code() == 4408
    waiter.open_order()
    assert responsive_socket.receive_write()["cursor"] == 2
