"""Who sees a post or a comment. Every read goes through these conditions."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, or_, select

from candeia.community.models import CommentRow, PostRow
from candeia.database import db
from candeia.errors import NotFoundError
from candeia.moderation.blocks import select_blocked_ids

ViewerId = UUID | BindParameter[UUID]


def is_post_visible(viewer_id: ViewerId) -> ColumnElement[bool]:
    return and_(
        or_(PostRow.hidden_at.is_(None), PostRow.author_id == viewer_id),
        PostRow.author_id.not_in(select_blocked_ids(viewer_id)),
    )


def is_comment_visible(viewer_id: ViewerId) -> ColumnElement[bool]:
    """For a comment on a post that is visible."""
    return CommentRow.author_id.not_in(select_blocked_ids(viewer_id))


def load_visible_post(viewer_id: UUID, post_id: UUID, *, lock: bool = False) -> PostRow:
    """`lock` serialises the writes to one post, its deletion included."""
    statement = select(PostRow).where(PostRow.id == post_id, is_post_visible(viewer_id))
    post = db.session.scalar(statement.with_for_update(of=PostRow) if lock else statement)
    if post is None:
        raise NotFoundError("post", post_id)
    return post


def load_visible_comment(viewer_id: UUID, comment_id: UUID) -> CommentRow:
    comment = db.session.scalar(
        select(CommentRow)
        .join(PostRow)
        .where(CommentRow.id == comment_id)
        .where(is_comment_visible(viewer_id), is_post_visible(viewer_id))
    )
    if comment is None:
        raise NotFoundError("comment", comment_id)
    return comment
