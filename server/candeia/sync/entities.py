"""Base schemas of the synced collections."""

import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from candeia.schemas import ApiModel

CalendarDate = Annotated[
    datetime.date, Field(ge=datetime.date(1900, 1, 1), le=datetime.date(2199, 12, 31))
]


class SyncedEntity(ApiModel):
    id: UUID
    created_at: datetime.datetime
    updated_at: datetime.datetime
