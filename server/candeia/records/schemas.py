import datetime
from uuid import UUID

from pydantic import Field

from candeia.media.schemas import PhotoPath
from candeia.pagination import Page
from candeia.records.models import Subject
from candeia.schemas import Line, RequestModel, Text
from candeia.sync.entities import CalendarDate, SyncedEntity

MAX_TITLE_LENGTH = 120
MAX_BODY_LENGTH = 5000


class LearningRecordFields(RequestModel):
    child_id: UUID
    date: CalendarDate
    title: Line = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    subject: Subject
    body: Text = Field(min_length=1, max_length=MAX_BODY_LENGTH)
    photo_path: PhotoPath | None = None
    plan_item_id: UUID | None = None


class LearningRecord(SyncedEntity):
    child_id: UUID
    date: datetime.date
    title: str
    subject: Subject
    body: str
    photo_path: str | None
    plan_item_id: UUID | None


class LearningRecordPage(Page[LearningRecord]):
    pass
