from datetime import date
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from candeia.pagination import Page
from candeia.plans.models import Step
from candeia.records.models import Subject
from candeia.records.schemas import MAX_TITLE_LENGTH
from candeia.schemas import Line, RequestModel
from candeia.sync.entities import CalendarDate, SyncedEntity

MAX_LESSON_ORDER = 1_000_000


class UnitFields(RequestModel):
    child_id: UUID
    title: Line = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    subject: Subject


class Unit(SyncedEntity):
    child_id: UUID
    title: str
    subject: Subject


class UnitPage(Page[Unit]):
    pass


class LessonFields(RequestModel):
    unit_id: UUID
    title: Line = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    order: int = Field(ge=0, le=MAX_LESSON_ORDER)
    library_item_id: UUID | None = None


class Lesson(SyncedEntity):
    unit_id: UUID
    title: str
    order: int
    library_item_id: UUID | None


class LessonPage(Page[Lesson]):
    pass


class PlanItemFields(RequestModel):
    child_id: UUID
    lesson_id: UUID
    step: Step
    due_date: CalendarDate


class PlanItem(SyncedEntity):
    child_id: UUID
    lesson_id: UUID
    step: Step
    due_date: date


class PlanItemPage(Page[PlanItem]):
    pass


class NonSchoolPeriodFields(RequestModel):
    child_id: UUID | None = None
    start_date: CalendarDate
    end_date: CalendarDate

    @field_validator("end_date")
    @classmethod
    def check_not_before_start(cls, value: date, info: ValidationInfo) -> date:
        if value < info.data.get("start_date", value):
            raise PydanticCustomError("end_before_start", "is earlier than startDate")
        return value


class NonSchoolPeriod(SyncedEntity):
    child_id: UUID | None
    start_date: date
    end_date: date


class NonSchoolPeriodPage(Page[NonSchoolPeriod]):
    pass
