from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from candeia.clock import get_current_time
from candeia.database import commit_transaction, db
from candeia.jobs import retrying_task
from candeia.privacy.erasure import erase_user
from candeia.privacy.models import DELETION_PERIOD, DeletionRequestRow, DeletionStatus
from candeia.staff.alerts import StaffAlert, alert_staff

REMINDER_LEAD_TIME = timedelta(days=7)


@retrying_task
def delete_account(request_id: str) -> None:
    """Safe to repeat, and to run twice at once."""
    request = db.session.get(DeletionRequestRow, UUID(request_id), with_for_update=True)
    if request is None or request.started_at is None or request.user is None:
        return
    erase_user(request.user)
    request.status = DeletionStatus.DONE
    request.completed_at = get_current_time()
    commit_transaction()


@retrying_task
def follow_up_deletions() -> None:
    """Queue each unfinished deletion again, and remind staff once of each near deadline."""
    is_pending = DeletionRequestRow.status == DeletionStatus.PENDING
    started_ids = select(DeletionRequestRow.id).where(DeletionRequestRow.started_at.is_not(None))
    for request_id in db.session.scalars(started_ids.where(is_pending)).all():
        delete_account.delay(str(request_id))

    current_time = get_current_time()
    reminded_ids = db.session.scalars(
        update(DeletionRequestRow)
        .where(
            is_pending,
            DeletionRequestRow.reminded_at.is_(None),
            DeletionRequestRow.requested_at < current_time - DELETION_PERIOD + REMINDER_LEAD_TIME,
        )
        .values(reminded_at=current_time)
        .returning(DeletionRequestRow.id)
    ).all()
    if reminded_ids:
        alert_staff(StaffAlert.DELETION_DUE)
    commit_transaction()
