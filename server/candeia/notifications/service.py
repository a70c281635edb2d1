from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from candeia.accounts.models import User
from candeia.community.members import describe_member
from candeia.database import db
from candeia.moderation.blocks import is_blocked_between
from candeia.notifications.models import (
    DisabledNotificationType,
    NotificationRow,
    NotificationType,
)
from candeia.notifications.schemas import MemberNotification, NotificationPage
from candeia.notifications.unread import emit_unread_counts
from candeia.pagination import PageQuery, paginate_rows
from candeia.realtime.events import emit_after_commit

MAX_EXCERPT_LENGTH = 100


def create_notification(
    recipient_id: UUID,
    notification_type: NotificationType,
    target_path: str,
    *,
    actor: User | None = None,
    data: Mapping[str, str] | None = None,
    deduplication_key: str | None = None,
) -> bool:
    """Store a notification, emit it after commit, and return whether one was created.

    None is created for the recipient's own action, across a block, for a disabled type, or with a
    `deduplication_key` that the recipient already has.
    """
    if actor and (actor.id == recipient_id or is_blocked_between(recipient_id, actor.id)):
        return False
    columns = {
        "target_path": target_path,
        "actor_id": actor.id if actor else None,
        "data": dict(data or {}),
        "deduplication_key": deduplication_key,
    }
    return store_notifications(recipient_id, notification_type, [columns])


def store_notifications(
    recipient_id: UUID, notification_type: NotificationType, items: Sequence[Mapping[str, object]]
) -> bool:
    """Store `items`, which hold columns of `NotificationRow`, unless their type is disabled."""
    if notification_type in load_disabled_types(recipient_id):
        return False
    values = [{**item, "user_id": recipient_id, "type": notification_type} for item in items]
    statement = insert(NotificationRow).values(values).on_conflict_do_nothing()
    rows = db.session.scalars(statement.returning(NotificationRow)).all()
    for row in rows:
        emit_after_commit(recipient_id, "notification:new", _describe_notification(row))
    if rows:
        emit_unread_counts(recipient_id)
    return bool(rows)


def build_excerpt(text: str) -> str:
    line = " ".join(text.split())
    return line if len(line) <= MAX_EXCERPT_LENGTH else line[: MAX_EXCERPT_LENGTH - 1] + "…"


def list_notifications(user_id: UUID, query: PageQuery) -> NotificationPage:
    statement = (
        select(NotificationRow)
        .where(NotificationRow.user_id == user_id)
        .options(joinedload(NotificationRow.actor))
    )
    key_columns = (NotificationRow.created_at, NotificationRow.id)
    rows, next_cursor = paginate_rows(statement, key_columns, query)
    return NotificationPage(items=list(map(_describe_notification, rows)), next_cursor=next_cursor)


def mark_notifications_read(user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    db.session.execute(
        update(NotificationRow)
        .where(NotificationRow.user_id == user_id, ~NotificationRow.is_read, *conditions)
        .values(is_read=True)
    )
    emit_unread_counts(user_id)


def delete_notifications(condition: ColumnElement[bool]) -> None:
    statement = delete(NotificationRow).where(condition).returning(NotificationRow.user_id)
    for user_id in set(db.session.scalars(statement)):
        emit_unread_counts(user_id)


def load_disabled_types(user_id: UUID) -> list[NotificationType]:
    statement = select(DisabledNotificationType.type).filter_by(user_id=user_id)
    return sorted(db.session.scalars(statement))


def set_disabled_types(user_id: UUID, types: Collection[NotificationType]) -> None:
    db.session.execute(delete(DisabledNotificationType).filter_by(user_id=user_id))
    for notification_type in sorted(set(types)):
        statement = insert(DisabledNotificationType).values(user_id=user_id, type=notification_type)
        db.session.execute(statement.on_conflict_do_nothing())


def _describe_notification(row: NotificationRow) -> MemberNotification:
    return MemberNotification(
        id=row.id,
        type=row.type,
        target_path=row.target_path,
        actor=describe_member(row.actor) if row.actor else None,
        data=row.data,
        read=row.is_read,
        created_at=row.created_at,
    )
