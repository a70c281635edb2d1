from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from candeia.accounts.models import User
from candeia.database import Base, CreationTime, PrimaryKey, UserReference


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="not_self"),)

    blocker_id: Mapped[UserReference] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]

    blocked: Mapped[User] = relationship(foreign_keys="Block.blocked_id", lazy="joined")


class ReportTargetType(StrEnum):
    POST = "post"
    COMMENT = "comment"
    MESSAGE = "message"
    ASSISTANT_MESSAGE = "assistant_message"


class ReportStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class ReportRow(Base):
    """Holds a copy of the target, so that its author cannot delete what a reviewer must read."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("target_type", "target_id", "reporter_id"),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[UserReference] = mapped_column(index=True)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    # Null for an assistant reply.
    target_author_id: Mapped[UserReference | None] = mapped_column(index=True, nullable=True)
    target_text: Mapped[str]
    target_photo_path: Mapped[str | None] = mapped_column(index=True)
    reason: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[CreationTime]
    resolved_at: Mapped[datetime | None]
