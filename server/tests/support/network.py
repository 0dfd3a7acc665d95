import socket
import time
from contextlib import suppress
from threading import Event, Thread

LOOPBACK_HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


def wait_until(get_result):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"no result within timeout_seconds={TIMEOUT_SECONDS}"
        time.sleep(0.05)
    return result


class TcpProxy:
    """Relays a loopback port to a service, so that a test can interrupt only its own traffic."""

    def __init__(self, connect_upstream):
        self.connect_upstream = connect_upstream
        self.listener = socket.create_server((LOOPBACK_HOST, 0))
        self.port = self.listener.getsockname()[1]
        self.connections = []
        self.is_accepting = True
        self.is_relaying = Event()
        self.is_relaying.set()
        Thread(target=self.accept_connections, daemon=True).start()

    def disconnect(self):
        """Close every connection, and each new one at once, like a stopped service."""
        self.is_accepting = False
        while self.connections:
            close_socket(self.connections.pop())

    def pause(self):
        """Keep connections open without answering, like a hung service."""
        self.is_relaying.clear()

    def restore(self):
        self.is_accepting = True
        self.is_relaying.set()

    def close(self):
        close_socket(self.listener)
        self.disconnect()

    def accept_connections(self):
        with suppress(OSError):
            while True:
                client, _ = self.listener.accept()
                if not self.is_accepting:
                    close_socket(client)
                    continue
                upstream = self.connect_upstream()
                self.connections += [client, upstream]
                Thread(target=self.relay_bytes, args=(client, upstream), daemon=True).start()
                Thread(target=self.relay_bytes, args=(upstream, client), daemon=True).start()

    def relay_bytes(self, source, destination):
        with suppress(OSError):
            while data := source.recv(65536):
                self.is_relaying.wait()
                destination.sendall(data)
        close_socket(destination)


def close_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)
    connection.close()
