from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from candeia.accounts.models import User
from candeia.community.members import describe_member
from candeia.database import db
from candeia.errors import ApiError, NotFoundError
from candeia.moderation.blocks import is_blocked_between, select_blocked_ids
from candeia.pagination import PageQuery, paginate_rows
from candeia.rate_limits import check_member_rate_limit
from candeia.villas.events import VillaEvent
from candeia.villas.models import JoinRequestRow, JoinRequestStatus, VillaMemberRow, VillaRow
from candeia.villas.notices import (
    delete_coordinator_notification,
    notify_coordinator,
    notify_decision,
)
from candeia.villas.schemas import JoinRequest, JoinRequestPage
from candeia.villas.service import lock_active_villa

JOIN_REQUEST_LIMIT = "30/day"


def create_join_request(member: User, villa_id: UUID, introduction: str) -> JoinRequest:
    villa = lock_active_villa(villa_id)
    if villa.coordinator.suspended_at or is_blocked_between(member.id, villa.coordinator_id):
        raise NotFoundError("villa", villa_id)
    key = {"villa_id": villa_id, "user_id": member.id}
    if villa.coordinator_id == member.id:
        raise ApiError(409, "own_villa", "a coordinator cannot request their own villa")
    if db.session.get(VillaMemberRow, key):
        raise ApiError(409, "already_member", f"the caller is a member of villa {villa_id}")
    previous_status = db.session.scalar(select(JoinRequestRow.status).filter_by(**key))
    if previous_status is JoinRequestStatus.PENDING:
        raise ApiError(409, "request_pending", f"a request to villa {villa_id} is pending")

    check_member_rate_limit(member.id, "join-request", JOIN_REQUEST_LIMIT)
    db.session.execute(delete(JoinRequestRow).filter_by(**key))
    request = JoinRequestRow(villa_id=villa_id, user=member, introduction=introduction)
    db.session.add(request)
    db.session.flush()
    notify_coordinator(villa, member)
    return _describe_request(request)


def withdraw_join_request(member: User, villa_id: UUID) -> None:
    db.session.execute(
        delete(JoinRequestRow).filter_by(
            villa_id=villa_id, user_id=member.id, status=JoinRequestStatus.PENDING
        )
    )
    delete_coordinator_notification(villa_id, member.id)


def list_pending_requests(villa: VillaRow, query: PageQuery) -> JoinRequestPage:
    statement = (
        select(JoinRequestRow)
        .filter_by(villa_id=villa.id, status=JoinRequestStatus.PENDING)
        .where(JoinRequestRow.user_id.not_in(select_blocked_ids(villa.coordinator_id)))
        .options(joinedload(JoinRequestRow.user))
    )
    key_columns = (JoinRequestRow.created_at, JoinRequestRow.id)
    rows, next_cursor = paginate_rows(statement, key_columns, query, descending=False)
    return JoinRequestPage(items=list(map(_describe_request, rows)), next_cursor=next_cursor)


def decide_join_request(villa: VillaRow, request_id: UUID, *, is_approved: bool) -> None:
    request = db.session.scalar(
        select(JoinRequestRow)
        .filter_by(id=request_id, villa_id=villa.id, status=JoinRequestStatus.PENDING)
        .with_for_update()
    )
    if request is None:
        raise ApiError(409, "request_not_pending", f"join request {request_id} is not pending")
    request.status = JoinRequestStatus.APPROVED if is_approved else JoinRequestStatus.DECLINED
    if is_approved:
        db.session.add(VillaMemberRow(villa_id=villa.id, user_id=request.user_id))
    event = VillaEvent.JOIN_APPROVED if is_approved else VillaEvent.JOIN_DECLINED
    notify_decision(request.user_id, event, villa.name, f"/villas/{villa.id}")


def _describe_request(request: JoinRequestRow) -> JoinRequest:
    return JoinRequest(
        id=request.id,
        member=describe_member(request.user),
        introduction=request.introduction,
        status=request.status,
        created_at=request.created_at,
    )
