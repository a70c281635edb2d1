from uuid import UUID

from sqlalchemy import delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from candeia.accounts.service import get_user
from candeia.community.members import describe_member
from candeia.database import db
from candeia.errors import ApiError
from candeia.moderation.models import Block
from candeia.moderation.schemas import MemberPage
from candeia.notifications.models import NotificationRow
from candeia.notifications.service import delete_notifications
from candeia.notifications.unread import emit_unread_counts
from candeia.pagination import PageQuery, paginate_rows


def block_member(blocker_id: UUID, blocked_id: UUID) -> None:
    if blocked_id == blocker_id:
        raise ApiError(422, "own_account", "a member cannot block their own account")
    statement = insert(Block).values(blocker_id=blocker_id, blocked_id=get_user(blocked_id).id)
    db.session.execute(statement.on_conflict_do_nothing())
    recipient_and_actor = tuple_(NotificationRow.user_id, NotificationRow.actor_id)
    delete_notifications(
        recipient_and_actor.in_([(blocker_id, blocked_id), (blocked_id, blocker_id)])
    )
    emit_unread_counts(blocker_id)


def unblock_member(blocker_id: UUID, blocked_id: UUID) -> None:
    db.session.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))
    emit_unread_counts(blocker_id)


def list_blocked_members(blocker_id: UUID, query: PageQuery) -> MemberPage:
    statement = select(Block).filter_by(blocker_id=blocker_id)
    blocks, next_cursor = paginate_rows(statement, (Block.created_at, Block.blocked_id), query)
    members = [describe_member(block.blocked) for block in blocks]
    return MemberPage(items=members, next_cursor=next_cursor)
