"""Authenticates sockets, and closes them when their token or the member's access ends."""

from datetime import UTC, datetime
from functools import partial
from uuid import UUID

import gevent
from flask import Flask, request, session
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import join_room
from jwt import PyJWTError
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError
from sqlalchemy import delete

from candeia.accounts.access import load_session_user
from candeia.accounts.models import AuthSession, User
from candeia.accounts.signals import access_changed
from candeia.clock import get_current_time
from candeia.database import commit_transaction, db, run_after_commit
from candeia.errors import OUTAGE_ERRORS, ApiError, convert_outage_error
from candeia.realtime.events import socketio
from candeia.realtime.models import SocketConnection
from candeia.services import REDIS_TIMEOUTS

MAX_PACKET_BYTES = 100_000


def init_sockets(app: Flask, message_queue_url: str | None) -> None:
    socketio.init_app(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode="gevent",
        # Concurrent handlers would reorder one member's messages.
        async_handlers=False,
        transports=["websocket"],
        # A socket is authenticated by its token, never by a cookie, so any origin is safe.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_PACKET_BYTES,
        client_manager=(
            RedisManager(message_queue_url, redis_options=REDIS_TIMEOUTS)
            if message_queue_url
            else None
        ),
    )


def _authenticate_token(token: object, *, lock: bool = False) -> tuple[User, datetime]:
    """Return the user of an access token and the token's expiry time.

    With `lock`, a concurrent revocation either refuses this socket or waits and then closes it.
    """
    try:
        claims = decode_token(str(token))
    except (JWTExtendedException, PyJWTError, UnicodeError) as error:
        raise ApiError(401, "unauthorized", f"invalid auth.token: {error}") from error
    if claims["type"] != "access":
        raise ApiError(401, "unauthorized", "auth.token is not an access token")
    session_id = UUID(claims["sid"])
    if lock:
        db.session.get(AuthSession, session_id, with_for_update={"read": True})
    user = load_session_user(session_id)
    if not user.passes_plan_gate:
        raise ApiError(403, "plan_inactive", f"planStatus is {user.current_plan_status}")
    return user, datetime.fromtimestamp(claims["exp"], UTC)


def load_socket_user() -> User:
    """Authenticate the current socket again, as each HTTP request is."""
    user, _ = _authenticate_token(session["token"])
    return user


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]  # Set by Flask-SocketIO.


def _close_socket(sid: str) -> None:
    socketio.server.disconnect(sid, namespace="/")  # type: ignore[attr-defined]


def close_all_transports() -> None:
    """Close this process's sockets below Socket.IO, which makes clients reconnect by themselves."""
    socketio.server.eio.disconnect()  # type: ignore[attr-defined]


@socketio.on("connect")
def open_connection(auth: object) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        _register_connection(token)
    except (ApiError, *OUTAGE_ERRORS) as error:
        refusal = error if isinstance(error, ApiError) else convert_outage_error(error)
        raise ConnectionRefusedError(refusal.message, {"code": refusal.code}) from error


def _register_connection(token: object) -> None:
    user, expires_at = _authenticate_token(token, lock=True)
    current_time = get_current_time()
    # A process that crashed leaves its rows behind.
    db.session.execute(
        delete(SocketConnection).where(
            SocketConnection.user_id == user.id, SocketConnection.expires_at < current_time
        )
    )
    db.session.add(SocketConnection(sid=_get_socket_id(), user_id=user.id, expires_at=expires_at))
    commit_transaction()
    join_room(str(user.id))
    session["token"] = token
    session["expiry_timer"] = gevent.spawn_later(
        (expires_at - current_time).total_seconds(), _close_socket, _get_socket_id()
    )


@socketio.on("disconnect")
def release_connection(_reason: str) -> None:
    timer = session.get("expiry_timer")
    if timer is not None and timer is not gevent.getcurrent():
        timer.kill(block=False)
    db.session.execute(delete(SocketConnection).where(SocketConnection.sid == _get_socket_id()))
    db.session.commit()


@access_changed.connect
def close_user_sockets(user_id: UUID) -> None:
    """Close all of the user's sockets. A device that still has access connects again."""
    sids = db.session.scalars(
        delete(SocketConnection)
        .where(SocketConnection.user_id == user_id)
        .returning(SocketConnection.sid)
    )
    for sid in sids:
        run_after_commit(partial(_close_socket, sid))
