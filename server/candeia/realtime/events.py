"""Server-to-client events. Each user's sockets share a room named by the user's id."""

from uuid import UUID

from flask_socketio import SocketIO

from candeia.database import run_after_commit
from candeia.schemas import ApiModel
from candeia.sync.signals import batch_applied

socketio = SocketIO()


class SyncChange(ApiModel):
    revision: int


def emit_event(user_id: UUID, event: str, payload: ApiModel) -> None:
    socketio.emit(event, payload.model_dump(mode="json", by_alias=True), to=str(user_id))


def emit_after_commit(user_id: UUID, event: str, payload: ApiModel) -> None:
    run_after_commit(lambda: emit_event(user_id, event, payload))


@batch_applied.connect
def emit_sync_change(owner_id: UUID, *, revision: int, **_: object) -> None:
    emit_after_commit(owner_id, "sync:changed", SyncChange(revision=revision))
