from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from candeia.accounts.models import User
from candeia.database import Base, CreationTime, PrimaryKey, UserReference


class NotificationType(StrEnum):
    LIKE = "like"
    COMMENT = "comment"
    REPLY = "reply"
    MESSAGE = "message"
    VILLA = "villa"
    SUPPORT = "support"
    ACHIEVEMENT = "achievement"


class NotificationRow(Base):
    """Holds data, not a sentence: the app words it in the reader's language."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("deduplication_key", "user_id"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference]
    type: Mapped[NotificationType]
    target_path: Mapped[str] = mapped_column(index=True)
    actor_id: Mapped[UserReference | None] = mapped_column(index=True, nullable=True)
    data: Mapped[dict[str, str]] = mapped_column(JSONB)
    deduplication_key: Mapped[str | None]
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    actor: Mapped[User | None] = relationship(foreign_keys="NotificationRow.actor_id")


class DisabledNotificationType(Base):
    __tablename__ = "disabled_notification_types"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    type: Mapped[NotificationType] = mapped_column(primary_key=True)
