from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from candeia.accounts.models import User
from candeia.clock import get_current_time
from candeia.database import db
from candeia.errors import ApiError
from candeia.messaging.conversations import build_conversation_path, load_conversation
from candeia.messaging.models import ConversationRow, MessageRow
from candeia.messaging.schemas import Message, MessagePage, MessageQuery, NewMessage
from candeia.notifications.models import NotificationRow, NotificationType
from candeia.notifications.service import build_excerpt, create_notification, delete_notifications
from candeia.notifications.unread import emit_unread_counts
from candeia.pagination import paginate_rows
from candeia.rate_limits import check_member_rate_limit
from candeia.realtime.events import emit_after_commit

MESSAGE_LIMIT = "120/minute;2000/hour"


def list_messages(member_id: UUID, conversation_id: UUID, query: MessageQuery) -> MessagePage:
    """Newest first."""
    load_conversation(member_id, conversation_id)
    statement = select(MessageRow).filter_by(conversation_id=conversation_id)
    if query.since:
        statement = statement.where(MessageRow.sent_at >= query.since)
    rows, next_cursor = paginate_rows(statement, (MessageRow.sent_at, MessageRow.id), query)
    return MessagePage(items=list(map(Message.model_validate, rows)), next_cursor=next_cursor)


def create_message(sender: User, new_message: NewMessage) -> Message:
    """A resend with the same id returns the stored message and emits nothing."""
    conversation = load_conversation(sender.id, new_message.conversation_id, lock=True)
    statement = insert(MessageRow).values(
        **new_message.model_dump(),
        sender_id=sender.id,
        recipient_id=conversation.get_other_member_id(sender.id),
        sent_at=_calculate_sent_at(conversation),
    )
    row = db.session.scalar(statement.on_conflict_do_nothing().returning(MessageRow))
    if row is None:
        row = db.session.get_one(MessageRow, new_message.id)
        if (row.sender_id, row.conversation_id) != (sender.id, conversation.id):
            raise ApiError(409, "id_taken", f"id {row.id} belongs to another message")
        return Message.model_validate(row)

    check_member_rate_limit(sender.id, "message", MESSAGE_LIMIT)
    conversation.last_message_at = row.sent_at
    message = Message.model_validate(row)
    emit_after_commit(row.sender_id, "message:new", message)
    emit_after_commit(row.recipient_id, "message:new", message)
    emit_unread_counts(row.recipient_id)
    # A conversation keeps one notification, for its latest message.
    _delete_notification(row)
    create_notification(
        row.recipient_id,
        NotificationType.MESSAGE,
        build_conversation_path(conversation.id),
        actor=sender,
        data={"excerpt": build_excerpt(row.text)},
    )
    return message


def delete_message(message_id: UUID) -> None:
    row = db.session.get(MessageRow, message_id)
    if row is not None:
        _delete_notification(row)
        db.session.delete(row)
        emit_unread_counts(row.recipient_id)


def _calculate_sent_at(conversation: ConversationRow) -> datetime:
    """Whole milliseconds, as phones hold, and increasing in commit order on any server's clock."""
    current_time = get_current_time()
    sent_at = current_time.replace(microsecond=current_time.microsecond // 1000 * 1000)
    if conversation.last_message_at is None:
        return sent_at
    return max(sent_at, conversation.last_message_at + timedelta(milliseconds=1))


def _delete_notification(message: MessageRow) -> None:
    delete_notifications(
        (NotificationRow.user_id == message.recipient_id)
        & (NotificationRow.target_path == build_conversation_path(message.conversation_id))
    )
