from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from candeia.children.models import Stage
from candeia.database import Base, PrimaryKey, UserReference
from candeia.records.models import Subject
from candeia.schemas import Language


class LibraryItemRow(Base):
    __tablename__ = "library_items"

    id: Mapped[PrimaryKey]
    language: Mapped[Language]
    stage: Mapped[Stage]
    subject: Mapped[Subject]
    module: Mapped[str]
    lesson_title: Mapped[str]
    order: Mapped[int]
    source_path: Mapped[str]
    """Relative to the imported directory."""
    version: Mapped[str]
    """A digest of the lesson and its files, which tells a phone that its copy is outdated."""
    markdown: Mapped[str] = mapped_column(deferred=True)
    files: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred=True)
    """Serialised `LessonFile` values."""

    @property
    def content_path(self) -> str:
        return f"/library/items/{self.id}/content"


class Entitlement(Base):
    __tablename__ = "entitlements"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    library_item_id: Mapped[UUID] = mapped_column(
        ForeignKey("library_items.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class LibraryRevision(Base):
    """One row, replaced by each import that changes a lesson, so that processes reindex."""

    __tablename__ = "library_revision"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    value: Mapped[UUID]
