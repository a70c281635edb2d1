from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from candeia.community.models import GroupMembership, GroupRow
from candeia.community.schemas import Group
from candeia.database import db
from candeia.errors import NotFoundError


def list_groups(user_id: UUID) -> list[Group]:
    is_in_group = GroupMembership.group_id == GroupRow.id
    statement = select(
        GroupRow.id,
        GroupRow.topic,
        GroupRow.name,
        GroupRow.description,
        GroupRow.member_count,
        exists().where(is_in_group, GroupMembership.user_id == user_id).label("is_member"),
    ).order_by(GroupRow.position)
    return [Group.model_validate(row) for row in db.session.execute(statement)]


def join_group(user_id: UUID, group_id: UUID) -> None:
    if db.session.get(GroupRow, group_id) is None:
        raise NotFoundError("group", group_id)
    statement = insert(GroupMembership).values(group_id=group_id, user_id=user_id)
    db.session.execute(statement.on_conflict_do_nothing())


def leave_group(user_id: UUID, group_id: UUID) -> None:
    db.session.execute(delete(GroupMembership).filter_by(group_id=group_id, user_id=user_id))
