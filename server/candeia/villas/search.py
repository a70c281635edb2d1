"""Villa summaries: nearby, the caller's own, or one by id."""

import math
from typing import Any
from uuid import UUID

from sqlalchemy import Float, bindparam, case, exists, func, select, union
from sqlalchemy.orm import Bundle

from candeia.accounts.models import User
from candeia.clock import get_current_time
from candeia.database import db
from candeia.errors import FieldError, NotFoundError
from candeia.moderation.blocks import select_blocked_ids
from candeia.pagination import paginate_rows
from candeia.regions.schemas import GeoPoint
from candeia.regions.service import find_region, get_region_label
from candeia.villas.models import (
    JoinRequestRow,
    JoinRequestStatus,
    MeetingRow,
    VillaMemberRow,
    VillaRow,
    VillaStatus,
)
from candeia.villas.schemas import Villa, VillaRelation, VillaSearchPage, VillaSearchQuery

EARTH_RADIUS_KM = 6371.0088

_VIEWER_ID = bindparam("viewer_id", type_=VillaRow.id.type)
_CENTER_LAT = bindparam("center_lat", type_=Float)
_CENTER_LNG = bindparam("center_lng", type_=Float)

_HAVERSINE = func.power(func.sind((VillaRow.lat - _CENTER_LAT) * 0.5), 2) + (
    func.cosd(VillaRow.lat)
    * func.cosd(_CENTER_LAT)
    * func.power(func.sind((VillaRow.lng - _CENTER_LNG) * 0.5), 2)
)
_DISTANCE_KM = (func.asin(func.sqrt(_HAVERSINE), type_=Float) * (2 * EARTH_RADIUS_KM)).label(
    "distance_km"
)

_HAS_VILLA = VillaMemberRow.villa_id == VillaRow.id
_RELATION = case(
    (VillaRow.coordinator_id == _VIEWER_ID, VillaRelation.COORDINATOR.value),
    (exists().where(_HAS_VILLA, VillaMemberRow.user_id == _VIEWER_ID), VillaRelation.MEMBER.value),
    else_=select(JoinRequestRow.status)
    .where(
        JoinRequestRow.villa_id == VillaRow.id,
        JoinRequestRow.user_id == _VIEWER_ID,
        JoinRequestRow.status != JoinRequestStatus.APPROVED,
    )
    .scalar_subquery(),
)
_SUMMARY_COLUMNS = (
    VillaRow.id,
    VillaRow.name,
    VillaRow.region_id,
    VillaRow.lat,
    VillaRow.lng,
    VillaRow.area_radius_km,
    select(func.count()).where(_HAS_VILLA).scalar_subquery().label("member_count"),
    select(func.min(MeetingRow.starts_at))
    .where(MeetingRow.villa_id == VillaRow.id, MeetingRow.starts_at > bindparam("current_time"))
    .scalar_subquery()
    .label("next_meeting_at"),
    _RELATION.label("relation"),
)
_SUMMARIES = select(Bundle[Any]("villa", *_SUMMARY_COLUMNS))
_NEARBY_SUMMARIES = select(Bundle[Any]("villa", *_SUMMARY_COLUMNS, _DISTANCE_KM)).where(
    VillaRow.status == VillaStatus.ACTIVE,
    VillaRow.coordinator_id.not_in(select_blocked_ids(_VIEWER_ID)),
    VillaRow.coordinator_id.not_in(select(User.id).where(User.suspended_at.is_not(None))),
    VillaRow.lat.between(bindparam("south"), bindparam("north")),
    VillaRow.lng.between(bindparam("west"), bindparam("east")),
    bindparam("radius_km") >= _DISTANCE_KM,
)


def calculate_bounding_box(center: GeoPoint, radius_km: float) -> dict[str, float]:
    """A box that contains the circle. Across a pole or the antimeridian it spans all longitudes."""
    angle = radius_km / EARTH_RADIUS_KM
    lat_margin = math.degrees(angle)
    box = {"south": center.lat - lat_margin, "north": center.lat + lat_margin}
    if abs(center.lat) + lat_margin < 90:
        lng_margin = math.degrees(math.asin(math.sin(angle) / math.cos(math.radians(center.lat))))
        if abs(center.lng) + lng_margin <= 180:
            return box | {"west": center.lng - lng_margin, "east": center.lng + lng_margin}
    return box | {"west": -180.0, "east": 180.0}


def search_villas(viewer: User, query: VillaSearchQuery) -> VillaSearchPage:
    center = _resolve_center(viewer, query)
    statement = _NEARBY_SUMMARIES.params(
        **_build_viewer_parameters(viewer),
        **calculate_bounding_box(center, query.radius),
        center_lat=center.lat,
        center_lng=center.lng,
        radius_km=query.radius,
    )
    rows, next_cursor = paginate_rows(
        statement, (_DISTANCE_KM, VillaRow.id), query, descending=False
    )
    items = [_describe_summary(row, round(row.distance_km, 1)) for row in rows]
    return VillaSearchPage(items=items, next_cursor=next_cursor, center=center)


def list_own_villas(viewer: User) -> list[Villa]:
    villa_ids = union(
        select(VillaMemberRow.villa_id).filter_by(user_id=viewer.id),
        select(JoinRequestRow.villa_id).filter_by(
            user_id=viewer.id, status=JoinRequestStatus.PENDING
        ),
    )
    statement = _SUMMARIES.where(VillaRow.id.in_(villa_ids)).order_by(VillaRow.name, VillaRow.id)
    rows = db.session.scalars(statement, _build_viewer_parameters(viewer))
    return [_describe_summary(row, distance_km=None) for row in rows]


def get_summary(viewer: User, villa_id: UUID) -> Villa:
    statement = _SUMMARIES.where(VillaRow.id == villa_id)
    row = db.session.scalar(statement, _build_viewer_parameters(viewer))
    if row is None:
        raise NotFoundError("villa", villa_id)
    return _describe_summary(row, distance_km=None)


def _resolve_center(viewer: User, query: VillaSearchQuery) -> GeoPoint:
    if query.lat is not None and query.lng is not None:
        return GeoPoint(lat=query.lat, lng=query.lng)
    if query.lat is not None or query.lng is not None:
        raise FieldError("lat" if query.lat is None else "lng", "required", "send both lat and lng")
    region = find_region(viewer.region_id)
    if region is None:
        raise FieldError("lat", "region_required", "required while the member has no region")
    return region.geo


def _build_viewer_parameters(viewer: User) -> dict[str, Any]:
    return {"viewer_id": viewer.id, "current_time": get_current_time()}


def _describe_summary(row: Any, distance_km: float | None) -> Villa:
    return Villa(
        id=row.id,
        name=row.name,
        region=get_region_label(row.region_id),
        geo=GeoPoint(lat=row.lat, lng=row.lng),
        area_radius_km=row.area_radius_km,
        member_count=row.member_count,
        next_meeting_at=row.next_meeting_at,
        relation=row.relation or VillaRelation.NONE,
        distance_km=distance_km,
    )
