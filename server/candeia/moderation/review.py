"""Staff review: a queue with one entry per reported target, and the decisions on a target."""

from uuid import UUID

from sqlalchemy import exists, func, select, tuple_, update
from sqlalchemy.orm import aliased

from candeia.accounts.administration import describe_staff_member
from candeia.accounts.models import User
from candeia.assistant.service import delete_exchange
from candeia.clock import get_current_time
from candeia.community.comments import delete_comment
from candeia.community.models import PostRow
from candeia.community.posts import build_post_path, delete_post
from candeia.database import db
from candeia.errors import ApiError
from candeia.messaging.messages import delete_message
from candeia.moderation.models import ReportRow, ReportStatus, ReportTargetType
from candeia.moderation.reports import is_open_report, notify_author
from candeia.moderation.schemas import ReportedTarget, ReportedTargetPage
from candeia.pagination import PageQuery, paginate_rows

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


def restore_target(target_type: ReportTargetType, target_id: UUID) -> None:
    """Resolve the open reports, and show a hidden post again."""
    _lock_open_reports(target_type, target_id)
    if target_type is ReportTargetType.POST:
        post = db.session.get(PostRow, target_id, with_for_update=True)
        if post is not None and post.hidden_at is not None:
            post.hidden_at = None
            notify_author(post.author_id, "post_restored", build_post_path(post.id))
    _resolve_reports(target_type, target_id)


def remove_target(target_type: ReportTargetType, target_id: UUID) -> None:
    """Delete the target, resolve its open reports and notify its author."""
    _lock_open_reports(target_type, target_id)
    match target_type:
        case ReportTargetType.POST:
            delete_post(target_id)
        case ReportTargetType.COMMENT:
            delete_comment(target_id)
        case ReportTargetType.MESSAGE:
            delete_message(target_id)
        case ReportTargetType.ASSISTANT_MESSAGE:
            delete_exchange(target_id)
    author_id = _resolve_reports(target_type, target_id)
    if author_id is not None:
        notify_author(author_id, "content_removed", "/notifications")


def _lock_open_reports(target_type: ReportTargetType, target_id: UUID) -> None:
    """Of two concurrent decisions, the second finds no open report and gets 409."""
    statement = select(ReportRow.id).where(is_open_report(target_type, target_id))
    if not db.session.scalars(statement.order_by(ReportRow.id).with_for_update()).all():
        raise ApiError(409, "already_decided", f"{target_type} {target_id} has no open report")


def _resolve_reports(target_type: ReportTargetType, target_id: UUID) -> UUID | None:
    """Return the target's author, or None for an assistant reply."""
    return db.session.scalar(
        update(ReportRow)
        .where(is_open_report(target_type, target_id))
        .values(status=ReportStatus.RESOLVED, resolved_at=get_current_time())
        .returning(ReportRow.target_author_id)
    )
