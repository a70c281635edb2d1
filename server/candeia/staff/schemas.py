from datetime import datetime
from uuid import UUID

from candeia.pagination import Page
from candeia.schemas import ApiModel


class QueueCounts(ApiModel):
    tickets: int
    applications: int
    reports: int
    deletions: int


class StaffAction(ApiModel):
    id: UUID
    action: str
    staff_email: str | None
    target_id: UUID | None
    target_email: str | None
    created_at: datetime


class StaffActionPage(Page[StaffAction]):
    pass
