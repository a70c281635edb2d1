from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from candeia.community.members import MemberSummary
from candeia.pagination import Page, PageQuery
from candeia.schemas import ApiModel, RequestModel, Text

MAX_MESSAGE_LENGTH = 2000


class NewMessage(RequestModel):
    """The payload of `message:send`."""

    id: UUID
    conversation_id: UUID
    text: Text = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)


class Message(ApiModel):
    id: UUID
    conversation_id: UUID
    sender_id: UUID
    text: str
    sent_at: datetime


class MessagePage(Page[Message]):
    pass


class MessageQuery(PageQuery):
    """`since` is inclusive, so a message with the same `sentAt` as the last known one is listed."""

    since: AwareDatetime | None = None


class NewConversation(RequestModel):
    member_id: UUID


class Conversation(ApiModel):
    """`member` is the other member."""

    id: UUID
    member: MemberSummary
    last_message: Message | None
    unread_count: int


class ConversationPage(Page[Conversation]):
    pass


class ReadPosition(RequestModel):
    """The `sentAt` of the newest message that the member has seen."""

    sent_at: AwareDatetime
