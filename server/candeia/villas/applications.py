from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from candeia.accounts.models import Role, User
from candeia.community.members import describe_member
from candeia.database import db
from candeia.errors import ApiError, NotFoundError
from candeia.pagination import PageQuery, paginate_rows
from candeia.regions.service import get_region, get_region_label
from candeia.villas.events import VillaEvent
from candeia.villas.models import ApplicationRow, ApplicationStatus, VillaMemberRow, VillaRow
from candeia.villas.notices import notify_decision
from candeia.villas.schemas import (
    CoordinatorApplication,
    CoordinatorApplicationPage,
    NewCoordinatorApplication,
    round_coordinate,
)


def create_application(member: User, fields: NewCoordinatorApplication) -> CoordinatorApplication:
    statement = insert(ApplicationRow).values(user_id=member.id, **dict(fields))
    application = db.session.scalar(statement.on_conflict_do_nothing().returning(ApplicationRow))
    if application is None:
        raise ApiError(409, "application_pending", "the caller has a pending application")
    return _describe_application(application)


def find_latest_application(member: User) -> CoordinatorApplication | None:
    application = db.session.scalar(
        select(ApplicationRow)
        .filter_by(user_id=member.id)
        .order_by(ApplicationRow.created_at.desc())
        .limit(1)
    )
    return _describe_application(application) if application else None


def list_pending_applications(query: PageQuery) -> CoordinatorApplicationPage:
    statement = (
        select(ApplicationRow)
        .filter_by(status=ApplicationStatus.PENDING)
        .options(joinedload(ApplicationRow.user))
    )
    key_columns = (ApplicationRow.created_at, ApplicationRow.id)
    rows, next_cursor = paginate_rows(statement, key_columns, query, descending=False)
    items = list(map(_describe_application, rows))
    return CoordinatorApplicationPage(items=items, next_cursor=next_cursor)


def approve_application(application_id: UUID) -> VillaRow:
    application = _lock_pending_application(application_id)
    application.status = ApplicationStatus.APPROVED
    if application.user.role is Role.MEMBER:
        application.user.role = Role.COORDINATOR
    center = get_region(application.region_id).geo
    villa = VillaRow(
        coordinator_id=application.user_id,
        name=application.proposed_name,
        description=application.description,
        region_id=application.region_id,
        lat=round_coordinate(center.lat),
        lng=round_coordinate(center.lng),
    )
    db.session.add(villa)
    db.session.flush()
    db.session.add(VillaMemberRow(villa_id=villa.id, user_id=application.user_id))
    notify_decision(
        application.user_id, VillaEvent.APPLICATION_APPROVED, villa.name, f"/villas/{villa.id}"
    )
    return villa


def reject_application(application_id: UUID, reason: str) -> None:
    application = _lock_pending_application(application_id)
    application.status = ApplicationStatus.REJECTED
    application.rejection_reason = reason
    notify_decision(
        application.user_id,
        VillaEvent.APPLICATION_REJECTED,
        application.proposed_name,
        "/coordinator-application",
        reason,
    )


def _lock_pending_application(application_id: UUID) -> ApplicationRow:
    application = db.session.get(ApplicationRow, application_id, with_for_update=True)
    if application is None:
        raise NotFoundError("coordinator application", application_id)
    if application.status is not ApplicationStatus.PENDING:
        message = f"coordinator application {application_id} is {application.status}"
        raise ApiError(409, "already_decided", message)
    return application


def _describe_application(application: ApplicationRow) -> CoordinatorApplication:
    return CoordinatorApplication(
        id=application.id,
        applicant=describe_member(application.user),
        region_id=application.region_id,
        region=get_region_label(application.region_id),
        proposed_name=application.proposed_name,
        description=application.description,
        experience=application.experience,
        status=application.status,
        rejection_reason=application.rejection_reason,
        created_at=application.created_at,
    )
