from datetime import datetime
from uuid import UUID

from pydantic import Field

from candeia.community.members import MemberSummary
from candeia.notifications.models import NotificationType
from candeia.pagination import Page
from candeia.schemas import ApiModel, RequestModel


class MemberNotification(ApiModel):
    id: UUID
    type: NotificationType
    target_path: str
    actor: MemberSummary | None
    data: dict[str, str]
    read: bool
    created_at: datetime


class NotificationPage(Page[MemberNotification]):
    pass


class UnreadCounts(ApiModel):
    message_count: int
    notification_count: int


class NotificationSettings(RequestModel):
    disabled_types: list[NotificationType] = Field(max_length=100)
