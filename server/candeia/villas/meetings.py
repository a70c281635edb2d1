from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from candeia.clock import get_current_time
from candeia.database import db
from candeia.errors import NotFoundError
from candeia.rate_limits import check_member_rate_limit
from candeia.villas.events import VillaEvent
from candeia.villas.models import (
    MeetingRow,
    VillaRow,
)
from candeia.villas.notices import notify_members
from candeia.villas.schemas import (
    Meeting,
    MeetingDetails,
    MeetingFields,
)

# A family on its way to a meeting that has begun still needs the address.
MEETING_DISPLAY_DURATION = timedelta(hours=6)
MEETING_LIMIT = "60/hour"


def list_upcoming_meetings(villa_id: UUID, *, is_member: bool) -> list[Meeting]:
    earliest_start = get_current_time() - (MEETING_DISPLAY_DURATION if is_member else timedelta())
    rows = db.session.scalars(
        select(MeetingRow)
        .where(MeetingRow.villa_id == villa_id, MeetingRow.starts_at > earliest_start)
        .order_by(MeetingRow.starts_at, MeetingRow.id)
    )
    return [
        Meeting(
            id=row.id,
            starts_at=row.starts_at,
            details=MeetingDetails.model_validate(row) if is_member else None,
        )
        for row in rows
    ]


def save_meeting(villa: VillaRow, meeting_id: UUID, fields: MeetingFields) -> None:
    check_member_rate_limit(villa.coordinator_id, "meeting", MEETING_LIMIT)
    meeting = db.session.get(MeetingRow, meeting_id)
    if meeting is None:
        db.session.add(MeetingRow(id=meeting_id, villa_id=villa.id, **dict(fields)))
        notify_members(villa, VillaEvent.MEETING_ADDED)
        return
    if meeting.villa_id != villa.id:
        raise NotFoundError("meeting", meeting_id)
    for field_name, value in fields:
        setattr(meeting, field_name, value)
    if db.session.is_modified(meeting):
        notify_members(villa, VillaEvent.MEETING_CHANGED)


def cancel_meeting(villa: VillaRow, meeting_id: UUID) -> None:
    statement = delete(MeetingRow).filter_by(id=meeting_id, villa_id=villa.id)
    if db.session.scalar(statement.returning(MeetingRow.id)):
        notify_members(villa, VillaEvent.MEETING_CANCELLED)
