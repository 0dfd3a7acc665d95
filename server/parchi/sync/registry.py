"""The sockets of one API process. Greenlets switch only at I/O, so it needs no locks."""

from collections import Counter
from uuid import UUID

from flask import Flask, current_app

from parchi.error_codes import ErrorCode
from parchi.errors import ServiceUnavailableError, TooManyRequestsError
from parchi.sync.subscriber import CloseCode, Subscriber

MAX_SOCKETS_PER_USER = 100
EXTENSION_NAME = "subscriber_registry"


class SubscriberRegistry:
    def __init__(self) -> None:
        self._subscribers_by_outlet: dict[UUID, set[Subscriber]] = {}
        self._socket_count_by_user: Counter[UUID] = Counter()
        self._is_shutting_down = False

    def add_subscriber(self, subscriber: Subscriber) -> None:
        if self._is_shutting_down:
            message = "the process is shutting down"
            raise ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, message)
        if self._socket_count_by_user[subscriber.user_id] >= MAX_SOCKETS_PER_USER:
            message = f"a user has at most {MAX_SOCKETS_PER_USER} sockets in each API process"
            raise TooManyRequestsError(ErrorCode.LIMIT_EXCEEDED, message)
        self._socket_count_by_user[subscriber.user_id] += 1
        self._subscribers_by_outlet.setdefault(subscriber.outlet_id, set()).add(subscriber)

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        self._socket_count_by_user[subscriber.user_id] -= 1
        self._subscribers_by_outlet[subscriber.outlet_id].remove(subscriber)

    def list_outlet_subscribers(self, outlet_id: UUID) -> list[Subscriber]:
        return list(self._subscribers_by_outlet.get(outlet_id, ()))

    def list_subscribers(self) -> list[Subscriber]:
        groups = self._subscribers_by_outlet.values()
        return [subscriber for subscribers in groups for subscriber in subscribers]

    def shut_down(self) -> None:
        """Close every socket and refuse new ones, so devices move to another process."""
        self._is_shutting_down = True
        for subscriber in self.list_subscribers():
            subscriber.close(CloseCode.SERVER_SHUTDOWN)


def init_registry(app: Flask) -> None:
    app.extensions[EXTENSION_NAME] = SubscriberRegistry()


def get_registry() -> SubscriberRegistry:
    registry: SubscriberRegistry = current_app.extensions[EXTENSION_NAME]
    return registry
