from sqlalchemy import distinct, func, select

from candeia.database import db
from candeia.moderation.models import ReportRow, ReportStatus
from candeia.pagination import PageQuery, paginate_rows
from candeia.privacy.service import AWAITS_STAFF
from candeia.staff.models import StaffActionRow
from candeia.staff.schemas import QueueCounts, StaffAction, StaffActionPage
from candeia.support.models import TicketRow, TicketStatus
from candeia.villas.models import ApplicationRow, ApplicationStatus

_COUNTS = {
    "tickets": select(func.count()).where(TicketRow.status == TicketStatus.OPEN),
    "applications": select(func.count()).where(ApplicationRow.status == ApplicationStatus.PENDING),
    "reports": select(func.count(distinct(ReportRow.target_id))).where(
        ReportRow.status == ReportStatus.OPEN
    ),
    "deletions": select(func.count()).where(AWAITS_STAFF),
}
_COUNTS_STATEMENT = select(
    *(count.scalar_subquery().label(name) for name, count in _COUNTS.items())
)


def count_queues() -> QueueCounts:
    return QueueCounts.model_validate(db.session.execute(_COUNTS_STATEMENT).one())


def list_actions(query: PageQuery) -> StaffActionPage:
    key_columns = (StaffActionRow.created_at, StaffActionRow.id)
    rows, next_cursor = paginate_rows(select(StaffActionRow), key_columns, query)
    items = [
        StaffAction(
            id=row.id,
            action=row.action,
            staff_email=row.staff.email if row.staff else None,
            target_id=row.target_id,
            target_email=row.target_member.email if row.target_member else None,
            created_at=row.created_at,
        )
        for row in rows
    ]
    return StaffActionPage(items=items, next_cursor=next_cursor)
