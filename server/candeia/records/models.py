import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from candeia.sync.models import SyncedRow, declare_reference


class Subject(StrEnum):
    PORTUGUESE = "portuguese"
    MATH = "math"
    SCIENCE = "science"
    HISTORY = "history"
    GEOGRAPHY = "geography"
    ART = "art"
    OTHER = "other"


class RecordRow(SyncedRow):
    __tablename__ = "records"

    child_id: Mapped[UUID] = declare_reference("children")
    date: Mapped[datetime.date]
    title: Mapped[str]
    subject: Mapped[Subject]
    body: Mapped[str]
    photo_path: Mapped[str | None]
    plan_item_id: Mapped[UUID | None] = declare_reference("plan_items")


Index(None, RecordRow.photo_path, postgresql_where=RecordRow.photo_path.is_not(None))
