from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, Uuid, bindparam, case, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from candeia.accounts.models import User
from candeia.community.members import describe_member
from candeia.database import db
from candeia.errors import ApiError, NotFoundError
from candeia.messaging.models import ConversationRow, MessageRow
from candeia.messaging.schemas import Conversation, ConversationPage, Message
from candeia.moderation.blocks import load_unblocked_member, select_blocked_ids
from candeia.notifications.models import NotificationRow
from candeia.notifications.service import mark_notifications_read
from candeia.pagination import PageQuery, paginate_rows

_MEMBER_ID = bindparam("member_id", type_=Uuid())
_IS_IN_CONVERSATION = MessageRow.conversation_id == ConversationRow.id
_LAST_MESSAGE = aliased(MessageRow)
_LAST_MESSAGE_ID = (
    select(MessageRow.id)
    .where(_IS_IN_CONVERSATION)
    .order_by(MessageRow.sent_at.desc(), MessageRow.id.desc())
    .limit(1)
    .scalar_subquery()
)
_UNREAD_COUNT = (
    select(func.count())
    .where(_IS_IN_CONVERSATION, MessageRow.recipient_id == _MEMBER_ID, ~MessageRow.is_read)
    .scalar_subquery()
)
_OTHER_MEMBER_ID = case(
    (ConversationRow.first_member_id == _MEMBER_ID, ConversationRow.second_member_id),
    else_=ConversationRow.first_member_id,
)
_DETAILS = (
    select(ConversationRow.id, User, _LAST_MESSAGE, _UNREAD_COUNT)
    .join_from(ConversationRow, User, User.id == _OTHER_MEMBER_ID)
    .outerjoin(_LAST_MESSAGE, _LAST_MESSAGE.id == _LAST_MESSAGE_ID)
    .where(ConversationRow.id.in_(bindparam("conversation_ids")))
    .order_by(ConversationRow.last_message_at.desc(), ConversationRow.id.desc())
)


def build_conversation_path(conversation_id: UUID) -> str:
    return f"/conversations/{conversation_id}"


def load_conversation(
    member_id: UUID, conversation_id: UUID, *, lock: bool = False
) -> ConversationRow:
    statement = _select_conversations(member_id).where(ConversationRow.id == conversation_id)
    row = db.session.scalar(statement.with_for_update(of=ConversationRow) if lock else statement)
    if row is None:
        raise NotFoundError("conversation", conversation_id)
    return row


def open_conversation(member_id: UUID, other_member_id: UUID) -> ConversationRow:
    """Return the pair's conversation, creating it if there is none."""
    if other_member_id == member_id:
        raise ApiError(422, "own_account", "memberId is the caller's own id")
    first_id, second_id = sorted([member_id, load_unblocked_member(member_id, other_member_id).id])
    pair = {"first_member_id": first_id, "second_member_id": second_id}
    db.session.execute(insert(ConversationRow).values(pair).on_conflict_do_nothing())
    return db.session.scalars(select(ConversationRow).filter_by(**pair)).one()


def list_conversations(member_id: UUID, query: PageQuery) -> ConversationPage:
    """Most recent first. One with no message is not listed."""
    statement = _select_conversations(member_id).where(ConversationRow.last_message_at.is_not(None))
    key_columns = (ConversationRow.last_message_at, ConversationRow.id)
    rows, next_cursor = paginate_rows(statement, key_columns, query)
    return ConversationPage(items=describe_conversations(member_id, rows), next_cursor=next_cursor)


def describe_conversations(member_id: UUID, rows: Sequence[ConversationRow]) -> list[Conversation]:
    parameters = {"member_id": member_id, "conversation_ids": [row.id for row in rows]}
    details = db.session.execute(_DETAILS, parameters)
    return [
        Conversation(
            id=conversation_id,
            member=describe_member(user),
            last_message=Message.model_validate(message) if message else None,
            unread_count=count,
        )
        for conversation_id, user, message, count in details
    ]


def mark_conversation_read(member_id: UUID, conversation_id: UUID, sent_at: datetime) -> None:
    load_conversation(member_id, conversation_id, lock=True)
    db.session.execute(
        update(MessageRow)
        .filter_by(conversation_id=conversation_id, recipient_id=member_id)
        .where(~MessageRow.is_read, MessageRow.sent_at <= sent_at)
        .values(is_read=True)
    )
    path = build_conversation_path(conversation_id)
    mark_notifications_read(member_id, NotificationRow.target_path == path)


def _select_conversations(member_id: UUID) -> Select[ConversationRow]:
    first_id, second_id = ConversationRow.first_member_id, ConversationRow.second_member_id
    blocked_ids = select_blocked_ids(member_id)
    return select(ConversationRow).where(
        or_(first_id == member_id, second_id == member_id),
        first_id.not_in(blocked_ids),
        second_id.not_in(blocked_ids),
    )
