"""Reads posts with their authors and counts, in one statement a page."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, func, null, select
from sqlalchemy.orm import Bundle

from candeia.accounts.models import User
from candeia.community.models import CommentRow, PostLike, PostRow
from candeia.community.schemas import Post, PostPage, PostQuery
from candeia.community.visibility import is_comment_visible, is_post_visible
from candeia.database import db
from candeia.errors import NotFoundError
from candeia.pagination import paginate_rows
from candeia.regions.service import get_region_label
from candeia.text import fold_text

_VIEWER_ID = bindparam("viewer_id", type_=Uuid())
_IS_LIKE_OF_POST = PostLike.post_id == PostRow.id
_IS_COMMENT_OF_POST = (CommentRow.post_id == PostRow.id) & is_comment_visible(_VIEWER_ID)


def _select_visible_posts(helpful_comment_id: ColumnElement[Any]) -> Select[Any]:
    post = Bundle[Any](
        "post",
        PostRow.id,
        PostRow.group_id,
        PostRow.text,
        PostRow.photo_path,
        PostRow.created_at,
        PostRow.author_id,
        User.display_name,
        User.region_id,
        User.role,
        PostRow.hidden_at.is_not(None).label("is_hidden"),
        select(func.count()).where(_IS_LIKE_OF_POST).label("like_count"),
        # Not EXISTS, which PostgreSQL plans twice.
        select(PostLike.user_id)
        .where(_IS_LIKE_OF_POST, PostLike.user_id == _VIEWER_ID)
        .scalar_subquery()
        .is_not(None)
        .label("is_liked"),
        select(func.count()).where(_IS_COMMENT_OF_POST).label("comment_count"),
        helpful_comment_id.label("helpful_comment_id"),
    )
    return select(post).join_from(PostRow, User).where(is_post_visible(_VIEWER_ID))


_VISIBLE_POSTS = _select_visible_posts(
    select(CommentRow.id).where(_IS_COMMENT_OF_POST, CommentRow.is_helpful).scalar_subquery()
)
# Only a question has a helpful answer, so the busiest list is spared that subquery.
_FEED_POSTS = _select_visible_posts(null()).where(PostRow.group_id.is_(None))
_FIELD_NAMES = _FEED_POSTS.selected_columns.keys()


def list_posts(viewer_id: UUID, query: PostQuery) -> PostPage:
    filters = _build_filters(query)
    statement = _VISIBLE_POSTS.where(*filters) if filters else _FEED_POSTS
    rows, next_cursor = paginate_rows(
        statement.params(viewer_id=viewer_id), (PostRow.created_at, PostRow.id), query
    )
    items = list(map(_build_post_fields, rows))
    return PostPage.model_validate({"items": items, "nextCursor": next_cursor})


def get_post(viewer_id: UUID, post_id: UUID) -> Post:
    row = db.session.scalar(_VISIBLE_POSTS.where(PostRow.id == post_id), {"viewer_id": viewer_id})
    if row is None:
        raise NotFoundError("post", post_id)
    return Post.model_validate(_build_post_fields(row))


def _build_filters(query: PostQuery) -> list[ColumnElement[bool]]:
    words = fold_text(query.query).split()
    filters = [PostRow.search_text.contains(word, autoescape=True) for word in words]
    if words:
        filters.append(PostRow.group_id.is_not(None))
    if query.group_id:
        filters.append(PostRow.group_id == query.group_id)
    if query.author_id:
        filters.append(PostRow.author_id == query.author_id)
    return filters


def _build_post_fields(row: Any) -> dict[str, Any]:
    values = dict(zip(_FIELD_NAMES, row, strict=True))
    values["author"] = {
        "id": values["author_id"],
        "display_name": values["display_name"],
        "region": get_region_label(values["region_id"]),
        "role": values["role"],
    }
    return values
