def test_only_socket_that_answers_pings_stays_open(open_socket, waiter, kitchen):
    waiter.open_order()
    answering_socket = open_socket(kitchen)
    silent_socket = open_socket(waiter)

    for _ in range(2):
        assert answering_socket.receive_message() == {"type": "ping", "cursor": 1}
        answering_socket.send_pong()

    assert silent_socket.receive_close_code() == 4408
    waiter.open_order()
    assert answering_socket.receive_write()["cursor"] == 2
