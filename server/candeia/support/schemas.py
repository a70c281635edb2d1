from datetime import datetime
from uuid import UUID

from pydantic import Field

from candeia.community.members import MemberSummary
from candeia.pagination import Page, PageQuery
from candeia.schemas import ApiModel, Line, RequestModel, Text
from candeia.support.models import TicketSender, TicketStatus, TicketTopic

MAX_MESSAGE_LENGTH = 2000


class NewTicketMessage(RequestModel):
    """The phone generates `id`, so that a retry stores nothing twice."""

    id: UUID
    text: Text = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)


class StaffTicketReply(NewTicketMessage):
    last_message_id: UUID | None = Field(
        None, description="The latest message that the author read. A later one answers 409."
    )


class NewTicket(NewTicketMessage):
    topic: TicketTopic
    app_version: Line = Field(max_length=40)
    unsent_change_count: int = Field(ge=0, le=1_000_000)


class TicketMessage(ApiModel):
    id: UUID
    sender: TicketSender = Field(alias="from")
    text: str
    at: datetime


class Ticket(ApiModel):
    id: UUID
    member: MemberSummary
    topic: TicketTopic
    status: TicketStatus
    excerpt: str
    app_version: str
    unsent_change_count: int
    created_at: datetime


class TicketDetail(Ticket):
    messages: list[TicketMessage]


class TicketPage(Page[Ticket]):
    pass


class TicketQueueQuery(PageQuery):
    status: TicketStatus = TicketStatus.OPEN
    topic: TicketTopic | None = None
