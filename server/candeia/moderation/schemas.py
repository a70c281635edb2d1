from datetime import datetime
from uuid import UUID

from pydantic import Field

from candeia.accounts.schemas import StaffMember
from candeia.community.members import MemberSummary
from candeia.moderation.models import ReportStatus, ReportTargetType
from candeia.pagination import Page
from candeia.schemas import ApiModel, IdPath, RequestModel, Text

MAX_REASON_LENGTH = 600


class MemberPage(Page[MemberSummary]):
    pass


class NewReport(RequestModel):
    target_type: ReportTargetType
    target_id: UUID
    reason: Text = Field(min_length=1, max_length=MAX_REASON_LENGTH)


class ReportReceipt(ApiModel):
    id: UUID
    status: ReportStatus


class ReportedTarget(ApiModel):
    target_type: ReportTargetType
    target_id: UUID
    author: StaffMember | None
    text: str
    photo_path: str | None
    is_hidden: bool
    reasons: list[str]
    first_reported_at: datetime


class ReportedTargetPage(Page[ReportedTarget]):
    pass


class TargetPath(IdPath):
    target_type: ReportTargetType
