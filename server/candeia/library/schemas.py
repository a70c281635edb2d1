from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel, Field

from candeia.children.models import Stage
from candeia.pagination import Page, PageQuery
from candeia.records.models import Subject
from candeia.schemas import ApiModel, Language, Line, QueryModel, RequestModel

MAX_LIBRARY_PAGE_SIZE = 1000
MAX_SEARCH_QUERY_LENGTH = 100
MAX_ENTITLEMENT_COUNT = 20_000


class LibraryItem(ApiModel):
    id: UUID
    language: Language
    stage: Stage
    subject: Subject
    module: str
    lesson_title: str
    order: int
    content_path: str
    version: str


class LibraryItemPage(Page[LibraryItem]):
    pass


class LibraryPageQuery(PageQuery):
    limit: int = Field(default=MAX_LIBRARY_PAGE_SIZE, ge=1, le=MAX_LIBRARY_PAGE_SIZE)


class LessonFileKind(StrEnum):
    IMAGE = "image"
    ATTACHMENT = "attachment"


class LessonFile(ApiModel):
    kind: LessonFileKind
    reference: str = Field(description="The destination as written in the lesson's Markdown.")
    name: str = Field(description="Unique to the file's content.")
    title: str
    media_type: str
    byte_count: int
    aspect_ratio: float | None


class LessonContent(ApiModel):
    item: LibraryItem
    markdown: str
    files: list[LessonFile]


class LessonFilePath(BaseModel):
    id: UUID
    name: str


class LibrarySearchQuery(QueryModel):
    query: Line = Field(min_length=1, max_length=MAX_SEARCH_QUERY_LENGTH)


class LibraryMatch(ApiModel):
    item: LibraryItem
    excerpt: str


class LibraryMatchPage(Page[LibraryMatch]):
    pass


class EntitlementUpdate(RequestModel):
    library_item_ids: list[UUID] = Field(max_length=MAX_ENTITLEMENT_COUNT)


class MemberEntitlements(ApiModel):
    user_id: UUID
    library_item_ids: list[UUID]
