from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from candeia.accounts.models import User
from candeia.database import Base, CreationTime, PrimaryKey, UserReference


class TicketTopic(StrEnum):
    ACCOUNT = "account"
    PLAN = "plan"
    MATERIALS = "materials"
    APP_PROBLEM = "app_problem"
    OTHER = "other"


class TicketStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class TicketSender(StrEnum):
    USER = "user"
    STAFF = "staff"


class TicketRow(Base):
    __tablename__ = "tickets"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference]
    topic: Mapped[TicketTopic]
    status: Mapped[TicketStatus] = mapped_column(default=TicketStatus.OPEN)
    excerpt: Mapped[str]
    app_version: Mapped[str]
    unsent_change_count: Mapped[int]
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class TicketMessageRow(Base):
    __tablename__ = "ticket_messages"

    id: Mapped[PrimaryKey]
    ticket_id: Mapped[UUID] = mapped_column(
        ForeignKey("tickets.id", ondelete="CASCADE"), index=True
    )
    sender: Mapped[TicketSender]
    text: Mapped[str]
    created_at: Mapped[CreationTime]
