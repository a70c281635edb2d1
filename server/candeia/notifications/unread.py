from uuid import UUID

from sqlalchemy import func, select

from candeia.database import db, run_after_commit
from candeia.messaging.models import MessageRow
from candeia.moderation.blocks import select_blocked_ids
from candeia.notifications.models import NotificationRow
from candeia.notifications.schemas import UnreadCounts
from candeia.realtime.events import emit_event


def count_unread(user_id: UUID) -> UnreadCounts:
    messages = select(func.count()).where(
        MessageRow.recipient_id == user_id,
        ~MessageRow.is_read,
        MessageRow.sender_id.not_in(select_blocked_ids(user_id)),
    )
    notifications = select(func.count()).where(
        NotificationRow.user_id == user_id, ~NotificationRow.is_read
    )
    message_count, notification_count = db.session.execute(
        select(messages.scalar_subquery(), notifications.scalar_subquery())
    ).one()
    return UnreadCounts(message_count=message_count, notification_count=notification_count)


def emit_unread_counts(user_id: UUID) -> None:
    """Counted after commit, so that the event includes concurrent transactions."""
    run_after_commit(lambda: emit_event(user_id, "unread:update", count_unread(user_id)))
