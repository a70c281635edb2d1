from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from candeia.database import Base, CreationTime, PrimaryKey, UserReference


class AssistantMode(StrEnum):
    RECORD = "record"
    QUESTION = "question"


class AssistantRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class AssistantMessage(Base):
    """A request and its reply are two rows with the same `request_id`, stored together."""

    __tablename__ = "assistant_messages"
    __table_args__ = (
        UniqueConstraint("owner_id", "request_id", "role"),
        Index(None, "owner_id", "mode", "created_at"),
    )

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserReference]
    request_id: Mapped[UUID]
    mode: Mapped[AssistantMode]
    role: Mapped[AssistantRole]
    text: Mapped[str]
    draft: Mapped[dict[str, str] | None] = mapped_column(JSONB(none_as_null=True))
    cited_item_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    created_at: Mapped[CreationTime]
