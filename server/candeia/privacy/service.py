from uuid import UUID

from sqlalchemy import and_, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from candeia.accounts.administration import describe_staff_member, suspend_user
from candeia.accounts.models import User
from candeia.clock import get_current_time
from candeia.database import db, run_after_commit
from candeia.errors import ApiError
from candeia.pagination import PageQuery, paginate_rows
from candeia.privacy.models import DeletionRequestRow, DeletionStatus
from candeia.privacy.schemas import (
    DeletionRequest,
    QueuedDeletionRequest,
    QueuedDeletionRequestPage,
)
from candeia.privacy.tasks import delete_account

AWAITS_STAFF = and_(
    DeletionRequestRow.status == DeletionStatus.PENDING, DeletionRequestRow.started_at.is_(None)
)


def find_request(user: User) -> DeletionRequest | None:
    request = db.session.scalar(select(DeletionRequestRow).filter_by(user_id=user.id))
    return DeletionRequest.model_validate(request) if request else None


def create_request(user: User) -> DeletionRequest:
    """A second request returns the first, so that its deadline does not move."""
    db.session.execute(insert(DeletionRequestRow).values(user_id=user.id).on_conflict_do_nothing())
    request = db.session.scalars(select(DeletionRequestRow).filter_by(user_id=user.id)).one()
    return DeletionRequest.model_validate(request)


def cancel_request(user: User) -> None:
    db.session.execute(delete(DeletionRequestRow).filter_by(user_id=user.id).where(AWAITS_STAFF))


def list_queue(query: PageQuery) -> QueuedDeletionRequestPage:
    statement = (
        select(DeletionRequestRow).where(AWAITS_STAFF).options(joinedload(DeletionRequestRow.user))
    )
    key_columns = (DeletionRequestRow.requested_at, DeletionRequestRow.id)
    rows, next_cursor = paginate_rows(statement, key_columns, query, descending=False)
    items = [
        QueuedDeletionRequest(
            **dict(DeletionRequest.model_validate(row)), member=describe_staff_member(row.user)
        )
        for row in rows
        if row.user
    ]
    return QueuedDeletionRequestPage(items=items, next_cursor=next_cursor)


def start_deletion(staff: User, request_id: UUID) -> None:
    """Lock the member out at once, so that nothing is added while the job runs."""
    request = db.session.scalar(
        select(DeletionRequestRow).filter_by(id=request_id).where(AWAITS_STAFF).with_for_update()
    )
    if request is None or request.user is None:
        raise ApiError(409, "already_decided", f"deletion request {request_id} is not waiting")
    if request.user.id == staff.id:
        raise ApiError(409, "own_deletion", "another staff member must complete this request")
    request.started_at = get_current_time()
    suspend_user(request.user)
    run_after_commit(lambda: delete_account.delay(str(request_id)))
