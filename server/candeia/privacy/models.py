from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from candeia.accounts.models import User
from candeia.database import Base, CreationTime, PrimaryKey

DELETION_PERIOD = timedelta(days=30)


class DeletionStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"


class DeletionRequestRow(Base):
    """Outlives its account, with only its dates and status."""

    __tablename__ = "deletion_requests"
    __table_args__ = (Index(None, "status", "requested_at", "id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    status: Mapped[DeletionStatus] = mapped_column(default=DeletionStatus.PENDING)
    requested_at: Mapped[CreationTime]
    reminded_at: Mapped[datetime | None]
    # Set when staff complete the request; `completed_at` is set when the job ends.
    started_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]

    user: Mapped[User | None] = relationship()

    @property
    def due_at(self) -> datetime:
        return self.requested_at + DELETION_PERIOD
