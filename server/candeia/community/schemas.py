from datetime import datetime
from uuid import UUID

from pydantic import Field

from candeia.community.members import MemberSummary
from candeia.community.models import GroupTopic
from candeia.media.schemas import PhotoPath
from candeia.pagination import Page, PageQuery
from candeia.schemas import ApiModel, Line, RequestModel, Text

MAX_POST_LENGTH = 2000
MAX_COMMENT_LENGTH = 1000
MAX_QUERY_LENGTH = 100


class NewPost(RequestModel):
    id: UUID
    text: Text = Field(min_length=1, max_length=MAX_POST_LENGTH)
    photo_path: PhotoPath | None = None
    group_id: UUID | None = None


class Post(ApiModel):
    """`isHidden` is true only for the author of a post that awaits review."""

    id: UUID
    author: MemberSummary
    group_id: UUID | None
    text: str
    photo_path: str | None
    like_count: int
    comment_count: int
    is_liked: bool
    is_hidden: bool
    helpful_comment_id: UUID | None
    created_at: datetime


class PostPage(Page[Post]):
    pass


class PostQuery(PageQuery):
    """With no filter, the main feed. `query` matches the questions that hold all of its words."""

    group_id: UUID | None = None
    author_id: UUID | None = None
    query: Line = Field(default="", max_length=MAX_QUERY_LENGTH)


class NewComment(RequestModel):
    id: UUID
    text: Text = Field(min_length=1, max_length=MAX_COMMENT_LENGTH)


class PostComment(ApiModel):
    id: UUID
    post_id: UUID
    author: MemberSummary
    text: str
    is_helpful: bool
    created_at: datetime


class CommentPage(Page[PostComment]):
    pass


class LocalizedText(ApiModel):
    english: str = Field(alias="en")
    portuguese: str = Field(alias="pt-BR")


class Group(ApiModel):
    id: UUID
    topic: GroupTopic
    name: LocalizedText
    description: LocalizedText
    member_count: int
    is_member: bool


class GroupPage(Page[Group]):
    pass
