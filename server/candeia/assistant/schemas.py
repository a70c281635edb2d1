from datetime import datetime
from uuid import UUID

from pydantic import Field

from candeia.assistant.models import AssistantMode
from candeia.children.models import Stage
from candeia.pagination import Page, PageQuery
from candeia.records.models import Subject
from candeia.records.schemas import MAX_BODY_LENGTH, MAX_TITLE_LENGTH
from candeia.schemas import ApiModel, Line, QueryModel, RequestModel, Text

MAX_MESSAGE_LENGTH = 2000


class AssistantRequest(RequestModel):
    mode: AssistantMode
    text: Text = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)
    id: UUID | None = Field(default=None, description="Repeat it to retry without being counted.")


class AssistantDraft(ApiModel):
    title: Line = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    subject: Subject
    body: Text = Field(min_length=1, max_length=MAX_BODY_LENGTH)


class Citation(ApiModel):
    library_item_id: UUID
    lesson_title: str
    stage: Stage
    subject: Subject
    module: str


class AssistantExchange(ApiModel):
    """A request with its reply."""

    message_id: UUID = Field(description="The id of the stored reply.")
    request_id: UUID
    mode: AssistantMode
    request_text: str
    text: str
    draft: AssistantDraft | None
    citations: list[Citation]
    created_at: datetime


class AssistantReply(AssistantExchange):
    remaining_request_count: int


class AssistantHistoryQuery(PageQuery):
    mode: AssistantMode | None = None


class AssistantModeQuery(QueryModel):
    mode: AssistantMode


class AssistantHistoryPage(Page[AssistantExchange]):
    remaining_request_count: int
