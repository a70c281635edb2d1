"""What staff do to accounts."""

from uuid import UUID

from sqlalchemy import select

from candeia.accounts.models import Role, User
from candeia.accounts.schemas import MemberSearchQuery, StaffMember, StaffMemberPage
from candeia.accounts.sessions import revoke_all_sessions
from candeia.clock import get_current_time
from candeia.database import db
from candeia.errors import ApiError, NotFoundError
from candeia.pagination import paginate_rows
from candeia.regions.service import get_region_label
from candeia.text import fold_text


def search_members(query: MemberSearchQuery) -> StaffMemberPage:
    """Newest first, so that an account that awaits its plan is at the top."""
    statement = select(User).where(
        *(
            User.search_text.contains(word, autoescape=True)
            for word in fold_text(query.query).split()
        )
    )
    users, next_cursor = paginate_rows(statement, (User.created_at, User.id), query)
    return StaffMemberPage(items=list(map(describe_staff_member, users)), next_cursor=next_cursor)


def set_suspension(user_id: UUID, *, is_suspended: bool) -> None:
    user = db.session.get(User, user_id, with_for_update=True)
    if user is None:
        raise NotFoundError("member", user_id)
    if (user.suspended_at is not None) == is_suspended:
        raise ApiError(409, "already_decided", f"isSuspended is already {is_suspended}")
    if not is_suspended:
        user.suspended_at = None
    elif user.role is Role.STAFF:
        raise ApiError(409, "staff_account", "a staff account cannot be suspended")
    else:
        suspend_user(user)


def suspend_user(user: User) -> None:
    user.suspended_at = get_current_time()
    revoke_all_sessions(user.id)


def describe_staff_member(user: User) -> StaffMember:
    return StaffMember(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        region=get_region_label(user.region_id),
        role=user.role,
        plan_status=user.current_plan_status,
        plan_ends_at=user.plan_ends_at,
        is_suspended=user.suspended_at is not None,
        created_at=user.created_at,
    )
