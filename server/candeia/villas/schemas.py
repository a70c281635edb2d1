from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel, Field, field_validator
from pydantic_core import PydanticCustomError

from candeia.clock import get_current_time
from candeia.community.members import MemberSummary
from candeia.pagination import Page, PageQuery
from candeia.regions.schemas import GeoPoint
from candeia.regions.service import RegionId
from candeia.schemas import ApiModel, Line, OptionalRequestModel, RequestModel, Text
from candeia.villas.models import ApplicationStatus, JoinRequestStatus, VillaStatus

DEFAULT_SEARCH_RADIUS_KM = 50
MAX_SEARCH_RADIUS_KM = 200
MAX_AREA_RADIUS_KM = 20
MAX_NAME_LENGTH = 60
MAX_DESCRIPTION_LENGTH = 1000
MAX_NOTE_LENGTH = 500
MAX_ADDRESS_LENGTH = 200


def round_coordinate(degrees: float) -> float:
    """Two decimals are about one kilometre, which identifies no home."""
    return round(degrees, 2)


Latitude = Annotated[
    float, Field(ge=-90, le=90, allow_inf_nan=False), AfterValidator(round_coordinate)
]
Longitude = Annotated[
    float, Field(ge=-180, le=180, allow_inf_nan=False), AfterValidator(round_coordinate)
]
Name = Annotated[Line, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
Description = Annotated[Text, Field(min_length=1, max_length=MAX_DESCRIPTION_LENGTH)]


class VillaItemPath(BaseModel):
    id: UUID
    item_id: UUID


class VillaSearchQuery(PageQuery):
    lat: Latitude | None = None
    lng: Longitude | None = None
    radius: float = Field(DEFAULT_SEARCH_RADIUS_KM, gt=0, le=MAX_SEARCH_RADIUS_KM)


class VillaRelation(StrEnum):
    """The caller's standing in a villa."""

    NONE = "none"
    PENDING = "pending"
    DECLINED = "declined"
    MEMBER = "member"
    COORDINATOR = "coordinator"


class Villa(ApiModel):
    id: UUID
    name: str
    region: str | None
    geo: GeoPoint
    area_radius_km: int
    member_count: int
    next_meeting_at: datetime | None
    relation: VillaRelation
    distance_km: float | None


class VillaSearchPage(Page[Villa]):
    center: GeoPoint


class MeetingDetails(ApiModel):
    title: str
    address: str
    notes: str


class Meeting(ApiModel):
    """`details` is null for anyone who is not a member."""

    id: UUID
    starts_at: datetime
    details: MeetingDetails | None


class VillaDetail(Villa):
    """`members` is null for anyone who is not a member."""

    region_id: str
    description: str
    status: VillaStatus
    coordinator: MemberSummary
    meetings: list[Meeting]
    members: list[MemberSummary] | None


class AreaCenter(RequestModel):
    lat: Latitude
    lng: Longitude


class VillaUpdate(RequestModel):
    name: Name
    description: Description
    region_id: RegionId
    geo: AreaCenter
    area_radius_km: int = Field(ge=1, le=MAX_AREA_RADIUS_KM)


class MeetingFields(RequestModel):
    starts_at: AwareDatetime = Field(le=datetime(2200, 1, 1, tzinfo=UTC))
    title: Name
    address: Line = Field(min_length=1, max_length=MAX_ADDRESS_LENGTH)
    notes: Text = Field(default="", max_length=MAX_NOTE_LENGTH)

    @field_validator("starts_at")
    @classmethod
    def check_in_future(cls, value: datetime) -> datetime:
        if value <= get_current_time():
            raise PydanticCustomError("date_in_past", "must be later than the current time")
        return value


class NewJoinRequest(OptionalRequestModel):
    introduction: Text = Field(default="", max_length=MAX_NOTE_LENGTH)


class JoinRequest(ApiModel):
    id: UUID
    member: MemberSummary
    introduction: str
    status: JoinRequestStatus
    created_at: datetime


class JoinRequestPage(Page[JoinRequest]):
    pass


class NewCoordinatorApplication(RequestModel):
    region_id: RegionId
    proposed_name: Name
    description: Description
    experience: Description


class ApplicationRejection(RequestModel):
    reason: Text = Field(min_length=1, max_length=MAX_NOTE_LENGTH)


class CoordinatorApplication(ApiModel):
    id: UUID
    applicant: MemberSummary
    region_id: str
    region: str | None
    proposed_name: str
    description: str
    experience: str
    status: ApplicationStatus
    rejection_reason: str | None
    created_at: datetime


class CoordinatorApplicationPage(Page[CoordinatorApplication]):
    pass


class OwnVillas(ApiModel):
    """The villas that the caller belongs to or has asked to join, and their latest application."""

    items: list[Villa]
    application: CoordinatorApplication | None
