from datetime import timedelta
from threading import Timer

import gevent
from flask_jwt_extended import create_access_token, decode_token
from sqlalchemy import delete

from candeia.accounts.models import AuthSession
from candeia.database import db
from candeia.realtime.events import socketio
from tests.support.clients import create_member
from tests.support.community import (
    connect_socket,
    send_post,
    take_events,
)
from tests.support.entities import create_entity
from tests.support.outages import simulate_outage


def test_socket_needs_an_access_token_and_an_active_plan(app, member):
    sockets = [
        socketio.test_client(app),
        connect_socket(member, "not a token"),
        connect_socket(member, member.refresh_token),
        connect_socket(create_member(app, plan_status="expired")),
    ]

    assert [socket.is_connected() for socket in sockets] == [False] * 4


def test_socket_closes_when_its_token_expires(app, member):
    with app.app_context():
        token = create_access_token(
            member.id,
            additional_claims={"sid": decode_token(member.access_token)["sid"]},
            expires_delta=timedelta(seconds=2),
        )
    socket = connect_socket(member, token)
    was_connected = socket.is_connected()

    gevent.sleep(2.1)

    assert (was_connected, socket.is_connected()) == (True, False)


def test_socket_closes_when_the_plan_ends(member, staff, socket):
    staff.put(f"/staff/members/{member.id}/plan", {"planStatus": "expired"})

    assert not socket.is_connected()


def test_socket_closes_on_sign_out(member, socket):
    member.post("/auth/signout")

    assert not socket.is_connected()


def test_sync_batch_emits_sync_changed(member, socket):
    create_entity(member, "children")

    assert take_events(socket, "sync:changed") == [{"revision": 1}]


def test_failed_emit_does_not_fail_the_request(member):
    with simulate_outage(socketio, "emit"):
        assert send_post(member).status_code == 201


def test_socket_is_refused_when_its_session_is_being_revoked(app, member):
    with app.app_context():
        engine = db.engine
    with engine.connect() as connection:
        connection.execute(delete(AuthSession))
        commit_timer = Timer(0.5, connection.commit)
        commit_timer.start()

        socket = connect_socket(member)
        commit_timer.join()

    assert not socket.is_connected()
