from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.dialects.postgresql import insert

from candeia.assistant.models import AssistantMessage, AssistantRole
from candeia.clock import get_current_time
from candeia.community.models import PostRow
from candeia.community.posts import build_post_path
from candeia.community.visibility import load_visible_comment, load_visible_post
from candeia.database import db
from candeia.errors import ApiError, NotFoundError
from candeia.messaging.models import MessageRow
from candeia.moderation.models import ReportRow, ReportStatus, ReportTargetType
from candeia.moderation.schemas import NewReport
from candeia.notifications.models import NotificationType
from candeia.notifications.service import create_notification
from candeia.rate_limits import check_member_rate_limit
from candeia.staff.alerts import StaffAlert, alert_staff

REPORT_LIMIT = "30/minute;200/hour"
HIDING_REPORT_COUNT = 3


@dataclass(frozen=True)
class Target:
    author_id: UUID | None
    text: str
    photo_path: str | None = None


def create_report(reporter_id: UUID, report: NewReport) -> ReportRow:
    """A member reports a target once; a second report returns the first."""
    target = _load_target(reporter_id, report.target_type, report.target_id)
    if target.author_id == reporter_id:
        raise ApiError(422, "own_content", "a member cannot report their own content")
    statement = insert(ReportRow).values(
        **report.model_dump(),
        reporter_id=reporter_id,
        target_author_id=target.author_id,
        target_text=target.text,
        target_photo_path=target.photo_path,
    )
    if db.session.scalar(statement.on_conflict_do_nothing().returning(ReportRow.id)):
        check_member_rate_limit(reporter_id, "report", REPORT_LIMIT)
        if report.target_type is ReportTargetType.POST:
            _hide_post_if_reported_enough(report.target_id)
    return db.session.scalars(
        select(ReportRow).filter_by(
            reporter_id=reporter_id, target_type=report.target_type, target_id=report.target_id
        )
    ).one()


def _load_target(reporter_id: UUID, target_type: ReportTargetType, target_id: UUID) -> Target:
    """A member can report only what they can see."""
    match target_type:
        case ReportTargetType.POST:
            post = load_visible_post(reporter_id, target_id, lock=True)
            return Target(post.author_id, post.text, post.photo_path)
        case ReportTargetType.COMMENT:
            comment = load_visible_comment(reporter_id, target_id)
            return Target(comment.author_id, comment.text)
        case ReportTargetType.MESSAGE:
            message = db.session.get(MessageRow, target_id)
            if message and reporter_id in (message.sender_id, message.recipient_id):
                return Target(message.sender_id, message.text)
        case ReportTargetType.ASSISTANT_MESSAGE:
            reply = db.session.get(AssistantMessage, target_id)
            if reply and reply.owner_id == reporter_id and reply.role is AssistantRole.ASSISTANT:
                draft_texts = [reply.draft["title"], reply.draft["body"]] if reply.draft else []
                return Target(None, "\n\n".join([reply.text, *draft_texts]))
    raise NotFoundError(target_type, target_id)


def is_open_report(target_type: ReportTargetType, target_id: UUID) -> ColumnElement[bool]:
    return and_(
        ReportRow.target_type == target_type,
        ReportRow.target_id == target_id,
        ReportRow.status == ReportStatus.OPEN,
    )


def _hide_post_if_reported_enough(post_id: UUID) -> None:
    """The caller holds the post's row lock, so concurrent reports are counted in turn."""
    open_reports = select(func.count()).where(is_open_report(ReportTargetType.POST, post_id))
    if db.session.scalars(open_reports).one() >= HIDING_REPORT_COUNT:
        post = db.session.get_one(PostRow, post_id)
        post.hidden_at = get_current_time()
        notify_author(post.author_id, "post_hidden", build_post_path(post_id))
        alert_staff(StaffAlert.POST_HIDDEN)


def notify_author(author_id: UUID, event: str, target_path: str) -> None:
    create_notification(author_id, NotificationType.SUPPORT, target_path, data={"event": event})
