"""A block works both ways: neither member sees or reaches the other."""

from uuid import UUID

from sqlalchemy import BindParameter, CompoundSelect, literal, select, union_all

from candeia.accounts.models import User
from candeia.accounts.service import get_user
from candeia.database import db
from candeia.errors import NotFoundError
from candeia.moderation.models import Block


def select_blocked_ids(user_id: UUID | BindParameter[UUID]) -> CompoundSelect[UUID]:
    """The members whom `user_id` has blocked, and those who have blocked `user_id`."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == user_id),
        select(Block.blocker_id).where(Block.blocked_id == user_id),
    )


def is_blocked_between(first_id: UUID, second_id: UUID) -> bool:
    return bool(db.session.scalar(select(literal(second_id).in_(select_blocked_ids(first_id)))))


def load_unblocked_member(viewer_id: UUID, member_id: UUID) -> User:
    """Across a block, a member is not found, so that the block is not revealed."""
    if is_blocked_between(viewer_id, member_id):
        raise NotFoundError("member", member_id)
    return get_user(member_id)
