from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from candeia.accounts.models import User
from candeia.database import Base, CreationTime, PrimaryKey, UserReference

DEFAULT_AREA_RADIUS_KM = 3

VillaReference = Annotated[UUID, mapped_column(ForeignKey("villas.id", ondelete="CASCADE"))]


class VillaStatus(StrEnum):
    ACTIVE = "active"
    CLOSED = "closed"


class JoinRequestStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"


class ApplicationStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class VillaRow(Base):
    """`lat` and `lng` are the centre of the meeting area, rounded to two decimals."""

    __tablename__ = "villas"
    __table_args__ = (Index(None, "lat", "lng"),)

    id: Mapped[PrimaryKey]
    coordinator_id: Mapped[UserReference] = mapped_column(index=True)
    name: Mapped[str]
    description: Mapped[str]
    region_id: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    area_radius_km: Mapped[int] = mapped_column(default=DEFAULT_AREA_RADIUS_KM)
    status: Mapped[VillaStatus] = mapped_column(default=VillaStatus.ACTIVE)

    coordinator: Mapped[User] = relationship()


class VillaMemberRow(Base):
    """The coordinator has a row too."""

    __tablename__ = "villa_members"

    villa_id: Mapped[VillaReference] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    joined_at: Mapped[CreationTime]


class MeetingRow(Base):
    __tablename__ = "villa_meetings"
    __table_args__ = (Index(None, "villa_id", "starts_at"),)

    id: Mapped[PrimaryKey]
    villa_id: Mapped[VillaReference]
    starts_at: Mapped[datetime]
    title: Mapped[str]
    address: Mapped[str]
    notes: Mapped[str]


class JoinRequestRow(Base):
    """A member's latest request to a villa: a new request replaces a decided one."""

    __tablename__ = "villa_join_requests"
    __table_args__ = (Index(None, "villa_id", "user_id", unique=True),)

    id: Mapped[PrimaryKey]
    villa_id: Mapped[VillaReference]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    introduction: Mapped[str]
    status: Mapped[JoinRequestStatus] = mapped_column(default=JoinRequestStatus.PENDING)
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship()


class ApplicationRow(Base):
    __tablename__ = "coordinator_applications"
    __table_args__ = (
        Index(
            "uq_coordinator_applications_pending",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    region_id: Mapped[str]
    proposed_name: Mapped[str]
    description: Mapped[str]
    experience: Mapped[str]
    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.PENDING)
    rejection_reason: Mapped[str | None]
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship()
