from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from candeia.database import Base, PrimaryKey, UserReference


class ConversationRow(Base):
    """One per pair of members, with the lower id first. Its row lock serialises its messages."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("first_member_id", "second_member_id"),
        CheckConstraint("first_member_id < second_member_id", name="member_order"),
    )

    id: Mapped[PrimaryKey]
    first_member_id: Mapped[UserReference]
    second_member_id: Mapped[UserReference] = mapped_column(index=True)
    last_message_at: Mapped[datetime | None]

    def get_other_member_id(self, member_id: UUID) -> UUID:
        return self.second_member_id if member_id == self.first_member_id else self.first_member_id


class MessageRow(Base):
    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "conversation_id", "sent_at", "id"),
        Index(
            "ix_messages_unread",
            "recipient_id",
            "conversation_id",
            postgresql_where=text("NOT is_read"),
        ),
    )

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    sender_id: Mapped[UserReference] = mapped_column(index=True)
    recipient_id: Mapped[UserReference] = mapped_column(index=True)
    text: Mapped[str]
    is_read: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[datetime]
