from typing import Any

from flask import current_app
from pydantic import ValidationError

from candeia.accounts.access import get_current_user
from candeia.database import commit_transaction
from candeia.errors import ApiError, ErrorResponse, convert_validation_error
from candeia.messaging import conversations, messages
from candeia.messaging.schemas import (
    Conversation,
    ConversationPage,
    MessagePage,
    MessageQuery,
    NewConversation,
    NewMessage,
    ReadPosition,
)
from candeia.pagination import PageQuery
from candeia.realtime.connections import load_socket_user
from candeia.realtime.events import socketio
from candeia.routing import ApiBlueprint
from candeia.schemas import IdPath

blueprint = ApiBlueprint("messaging")


@blueprint.get("/conversations")
def list_conversations(query: PageQuery) -> ConversationPage:
    return conversations.list_conversations(get_current_user().id, query)


@blueprint.post("/conversations")
def open_conversation(body: NewConversation) -> Conversation:
    member_id = get_current_user().id
    row = conversations.open_conversation(member_id, body.member_id)
    return conversations.describe_conversations(member_id, [row])[0]


@blueprint.get("/conversations/<uuid:id>")
def get_conversation(path: IdPath) -> Conversation:
    member_id = get_current_user().id
    row = conversations.load_conversation(member_id, path.id)
    return conversations.describe_conversations(member_id, [row])[0]


@blueprint.get("/conversations/<uuid:id>/messages")
def list_messages(path: IdPath, query: MessageQuery) -> MessagePage:
    return messages.list_messages(get_current_user().id, path.id, query)


@blueprint.put("/conversations/<uuid:id>/read")
def mark_conversation_read(path: IdPath, body: ReadPosition) -> None:
    conversations.mark_conversation_read(get_current_user().id, path.id, body.sent_at)


@socketio.on("message:send")
def send_message(payload: object = None, *_: object) -> dict[str, Any]:
    """Acknowledges with `{message}` or `{error}`. An error leaves the socket open."""
    try:
        message = messages.create_message(load_socket_user(), NewMessage.model_validate(payload))
        commit_transaction()
    except ValidationError as error:
        return _build_refusal(convert_validation_error(error))
    except ApiError as error:
        return _build_refusal(error)
    except Exception:
        current_app.logger.exception("message:send failed")
        return _build_refusal(ApiError(503, "service_unavailable", "message was not stored"))
    return {"message": message.model_dump(mode="json", by_alias=True)}


def _build_refusal(error: ApiError) -> dict[str, Any]:
    return {"error": ErrorResponse.model_validate(error).model_dump(by_alias=True)}
