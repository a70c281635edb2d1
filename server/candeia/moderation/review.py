"""The staff queue of reports: one entry per target, showing the copy that its reports hold."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select, tuple_
from sqlalchemy.orm import aliased

from candeia.accounts.administration import describe_staff_member
from candeia.accounts.models import User
from candeia.accounts.schemas import StaffMember
from candeia.community.models import PostRow
from candeia.database import db
from candeia.errors import ApiError
from candeia.moderation.models import ReportRow, ReportStatus, ReportTargetType
from candeia.pagination import Page, PageQuery, paginate_rows
from candeia.schemas import ApiModel


class ReportedTarget(ApiModel):
    target_type: ReportTargetType
    target_id: UUID
    author: StaffMember | None
    text: str
    photo_path: str | None
    is_hidden: bool
    reasons: list[str]
    first_reported_at: datetime


class ReportedTargetPage(Page[ReportedTarget]):
    pass


_IS_OPEN = ReportRow.status == ReportStatus.OPEN
_EARLIER = aliased(ReportRow)
_FIRST_OPEN_REPORTS = select(ReportRow).where(
    _IS_OPEN,
    ~exists().where(
        _EARLIER.status == ReportStatus.OPEN,
        _EARLIER.target_type == ReportRow.target_type,
        _EARLIER.target_id == ReportRow.target_id,
        tuple_(_EARLIER.created_at, _EARLIER.id) < tuple_(ReportRow.created_at, ReportRow.id),
    ),
)


def list_reported_targets(query: PageQuery) -> ReportedTargetPage:
    key_columns = (ReportRow.created_at, ReportRow.id)
    reports, next_cursor = paginate_rows(_FIRST_OPEN_REPORTS, key_columns, query, descending=False)
    target_ids = [report.target_id for report in reports]
    reason_rows = db.session.execute(
        select(ReportRow.target_id, func.array_agg(ReportRow.reason))
        .where(_IS_OPEN, ReportRow.target_id.in_(target_ids))
        .group_by(ReportRow.target_id)
    )
    reasons = {target_id: sorted(target_reasons) for target_id, target_reasons in reason_rows}
    hidden_posts = select(PostRow.id).where(PostRow.hidden_at.is_not(None))
    hidden_ids = set(db.session.scalars(hidden_posts.where(PostRow.id.in_(target_ids))))
    users = select(User).where(User.id.in_([report.target_author_id for report in reports]))
    authors = {user.id: describe_staff_member(user) for user in db.session.scalars(users)}
    items = [
        ReportedTarget(
            target_type=report.target_type,
            target_id=report.target_id,
            author=authors.get(report.target_author_id) if report.target_author_id else None,
            text=report.target_text,
            photo_path=report.target_photo_path,
            is_hidden=report.target_id in hidden_ids,
            reasons=reasons.get(report.target_id, []),
            first_reported_at=report.created_at,
        )
        for report in reports
    ]
    return ReportedTargetPage(items=items, next_cursor=next_cursor)


def lock_open_reports(target_type: ReportTargetType, target_id: UUID) -> None:
    """Of two concurrent decisions, the second finds no open report and gets 409."""
    statement = select(ReportRow.id).filter_by(target_type=target_type, target_id=target_id)
    if not db.session.scalars(
        statement.where(_IS_OPEN).order_by(ReportRow.id).with_for_update()
    ).all():
        raise ApiError(409, "already_decided", f"{target_type} {target_id} has no open report")
