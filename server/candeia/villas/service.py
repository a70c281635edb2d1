from uuid import UUID

from sqlalchemy import delete, exists, select

from candeia.accounts.models import Role, User
from candeia.community.members import describe_member
from candeia.database import db
from candeia.errors import ApiError, NotFoundError
from candeia.villas.events import VillaEvent
from candeia.villas.meetings import list_upcoming_meetings
from candeia.villas.models import (
    JoinRequestRow,
    JoinRequestStatus,
    MeetingRow,
    VillaMemberRow,
    VillaRow,
    VillaStatus,
)
from candeia.villas.notices import notify_decision, notify_members
from candeia.villas.schemas import (
    VillaDetail,
    VillaRelation,
    VillaUpdate,
)
from candeia.villas.search import get_summary


def describe_villa(viewer: User, villa_id: UUID) -> VillaDetail:
    summary = get_summary(viewer, villa_id)
    villa = db.session.get_one(VillaRow, villa_id)
    is_member = summary.relation in (VillaRelation.MEMBER, VillaRelation.COORDINATOR)
    members_statement = (
        select(User)
        .join(VillaMemberRow)
        .where(VillaMemberRow.villa_id == villa_id)
        .order_by(VillaMemberRow.joined_at)
    )
    return VillaDetail(
        **dict(summary),
        region_id=villa.region_id,
        description=villa.description,
        status=villa.status,
        coordinator=describe_member(villa.coordinator),
        meetings=list_upcoming_meetings(villa_id, is_member=is_member),
        members=(
            list(map(describe_member, db.session.scalars(members_statement))) if is_member else None
        ),
    )


def lock_active_villa(villa_id: UUID) -> VillaRow:
    """The lock serialises requests, decisions and closing."""
    villa = db.session.get(VillaRow, villa_id, with_for_update=True)
    if villa is None or villa.status is VillaStatus.CLOSED:
        raise NotFoundError("villa", villa_id)
    return villa


def lock_coordinated_villa(coordinator: User, villa_id: UUID) -> VillaRow:
    villa = lock_active_villa(villa_id)
    if villa.coordinator_id != coordinator.id:
        raise NotFoundError("villa", villa_id)
    return villa


def update_villa(villa: VillaRow, update: VillaUpdate) -> None:
    villa.name = update.name
    villa.description = update.description
    villa.region_id = update.region_id
    villa.lat = update.geo.lat
    villa.lng = update.geo.lng
    villa.area_radius_km = update.area_radius_km


def close_villa(villa: VillaRow) -> None:
    """Tell members and applicants, then delete the meetings, the member list and the requests."""
    notify_members(villa, VillaEvent.VILLA_CLOSED)
    pending_requests = select(JoinRequestRow.user_id).filter_by(
        villa_id=villa.id, status=JoinRequestStatus.PENDING
    )
    for user_id in db.session.scalars(pending_requests).all():
        notify_decision(user_id, VillaEvent.VILLA_CLOSED, villa.name, f"/villas/{villa.id}")
    for model in (MeetingRow, VillaMemberRow, JoinRequestRow):
        db.session.execute(delete(model).filter_by(villa_id=villa.id))
    villa.status = VillaStatus.CLOSED

    has_active_villa = exists().where(
        VillaRow.coordinator_id == villa.coordinator_id, VillaRow.status == VillaStatus.ACTIVE
    )
    if villa.coordinator.role is Role.COORDINATOR and not db.session.scalar(
        select(has_active_villa)
    ):
        villa.coordinator.role = Role.MEMBER


def remove_member(caller: User, villa_id: UUID, member_id: UUID) -> None:
    """A member leaves, or the coordinator removes one."""
    is_leaving = member_id == caller.id
    villa = lock_active_villa(villa_id) if is_leaving else lock_coordinated_villa(caller, villa_id)
    if member_id == villa.coordinator_id:
        raise ApiError(409, "own_villa", "the coordinator cannot leave; close the villa instead")
    key = {"villa_id": villa_id, "user_id": member_id}
    statement = delete(VillaMemberRow).filter_by(**key).returning(VillaMemberRow.user_id)
    if db.session.scalar(statement) and not is_leaving:
        notify_decision(member_id, VillaEvent.MEMBER_REMOVED, villa.name, f"/villas/{villa.id}")
