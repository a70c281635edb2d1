from datetime import date, datetime, timedelta
from typing import Annotated

from pydantic import Field, field_validator
from pydantic_core import PydanticCustomError

from candeia.children.models import Stage
from candeia.clock import get_current_time
from candeia.pagination import Page
from candeia.schemas import Line, RequestModel, Text
from candeia.sync.entities import CalendarDate, SyncedEntity

MAX_NAME_LENGTH = 60
MAX_LEARNING_STYLE_LENGTH = 500
MAX_INTEREST_COUNT = 10
MAX_INTEREST_LENGTH = 40
MAX_UTC_OFFSET = timedelta(hours=14)

Interest = Annotated[Line, Field(min_length=1, max_length=MAX_INTEREST_LENGTH)]


class ChildFields(RequestModel):
    name: Line = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    birth_date: CalendarDate
    stage: Stage
    learning_style: Text = Field(default="", max_length=MAX_LEARNING_STYLE_LENGTH)
    interests: list[Interest] = Field(default_factory=list, max_length=MAX_INTEREST_COUNT)

    @field_validator("birth_date")
    @classmethod
    def check_not_in_future(cls, value: date) -> date:
        if value > (get_current_time() + MAX_UTC_OFFSET).date():
            raise PydanticCustomError("date_in_future", "is later than today in every time zone")
        return value


class Child(SyncedEntity):
    name: str
    birth_date: date
    stage: Stage
    learning_style: str
    interests: list[str]
    archived_at: datetime | None


class ChildPage(Page[Child]):
    pass
