from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import select

from parchi.auth.models import DeviceSession
from parchi.auth.sessions import revoke_session
from parchi.clock import get_current_time
from parchi.extensions import db
from parchi.members import presence


@pytest.fixture
def session_id(app, waiter):
    with app.app_context():
        yield db.session.scalar(select(DeviceSession.id).filter_by(user_id=waiter.member.user_id))


@pytest.fixture
def connect_device(waiter, session_id):
    def record_new_socket():
        socket_id = uuid4()
        presence.record_connection(
            db.session.connection(),
            member_id=waiter.member.id,
            session_id=session_id,
            socket_id=socket_id,
        )
        return socket_id

    return record_new_socket


def list_offline_names(outlet):
    since = get_current_time() - timedelta(hours=1)
    return [device.display_name for device in presence.list_offline_devices(outlet.id, since)]


def test_late_close_of_replaced_socket_keeps_device_online(outlet, connect_device):
    replaced_socket_id = connect_device()
    connect_device()

    presence.record_disconnection(db.session.connection(), replaced_socket_id)

    assert list_offline_names(outlet) == []


def test_device_of_killed_process_becomes_offline(outlet, connect_device):
    connect_device()

    with time_machine.travel(timedelta(minutes=2)):
        assert list_offline_names(outlet) == ["Waiter"]


def test_refreshed_device_stays_online(outlet, connect_device):
    socket_id = connect_device()

    with time_machine.travel(timedelta(minutes=2)):
        presence.refresh_presences(db.session.connection(), [socket_id])

        assert list_offline_names(outlet) == []


def test_signed_out_device_is_not_reported(outlet, connect_device, session_id):
    presence.record_disconnection(db.session.connection(), connect_device())

    revoke_session(session_id)

    assert list_offline_names(outlet) == []
