from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from candeia.accounts.models import User
from candeia.community.members import describe_member
from candeia.community.models import CommentRow
from candeia.community.posts import build_post_path
from candeia.community.schemas import CommentPage, NewComment, PostComment
from candeia.community.visibility import (
    is_comment_visible,
    load_visible_comment,
    load_visible_post,
)
from candeia.database import db
from candeia.errors import ApiError, NotFoundError
from candeia.notifications.models import NotificationRow, NotificationType
from candeia.notifications.service import build_excerpt, create_notification, delete_notifications
from candeia.pagination import PageQuery, paginate_rows
from candeia.rate_limits import check_member_rate_limit

COMMENT_LIMIT = "60/minute;600/hour"


def list_comments(viewer_id: UUID, post_id: UUID, query: PageQuery) -> CommentPage:
    """Oldest first. The first page begins with the helpful answer, in addition to `limit`."""
    load_visible_post(viewer_id, post_id)
    comments = select(CommentRow).filter_by(post_id=post_id).where(is_comment_visible(viewer_id))
    key_columns = (CommentRow.created_at, CommentRow.id)
    rows, next_cursor = paginate_rows(
        comments.where(~CommentRow.is_helpful), key_columns, query, descending=False
    )
    if not query.cursor:
        rows = [*db.session.scalars(comments.where(CommentRow.is_helpful)), *rows]
    return CommentPage(items=list(map(_describe_comment, rows)), next_cursor=next_cursor)


def create_comment(author: User, post_id: UUID, comment: NewComment) -> PostComment:
    """A retry with the same id returns the stored comment."""
    post = load_visible_post(author.id, post_id, lock=True)
    statement = insert(CommentRow).values(
        **comment.model_dump(), post_id=post_id, author_id=author.id
    )
    if db.session.scalar(statement.on_conflict_do_nothing().returning(CommentRow.id)):
        check_member_rate_limit(author.id, "comment", COMMENT_LIMIT)
        create_notification(
            post.author_id,
            NotificationType.REPLY if post.group_id else NotificationType.COMMENT,
            build_post_path(post_id),
            actor=author,
            data={"excerpt": build_excerpt(comment.text)},
            deduplication_key=_build_notification_key(comment.id),
        )
    row = db.session.get_one(CommentRow, comment.id)
    if (row.author_id, row.post_id) != (author.id, post_id):
        raise ApiError(409, "id_taken", f"id {comment.id} belongs to another comment")
    return _describe_comment(row)


def delete_own_comment(author_id: UUID, comment_id: UUID) -> None:
    comment = db.session.get(CommentRow, comment_id)
    if comment is None or comment.author_id != author_id:
        raise NotFoundError("comment", comment_id)
    delete_comment(comment_id)


def delete_comment(comment_id: UUID) -> None:
    db.session.execute(delete(CommentRow).filter_by(id=comment_id))
    delete_notifications(NotificationRow.deduplication_key == _build_notification_key(comment_id))


def mark_answer_helpful(asker: User, comment_id: UUID) -> None:
    """Replaces the question's previous helpful answer."""
    answer = _lock_answer_to_own_question(asker.id, comment_id)
    answers = update(CommentRow).filter_by(post_id=answer.post_id)
    db.session.execute(answers.where(CommentRow.is_helpful).values(is_helpful=False))
    db.session.execute(answers.filter_by(id=comment_id).values(is_helpful=True))
    create_notification(
        answer.author_id,
        NotificationType.REPLY,
        build_post_path(answer.post_id),
        actor=asker,
        data={"event": "marked_helpful", "excerpt": build_excerpt(answer.text)},
        deduplication_key=_build_notification_key(comment_id),
    )


def unmark_answer_helpful(asker_id: UUID, comment_id: UUID) -> None:
    _lock_answer_to_own_question(asker_id, comment_id)
    db.session.execute(update(CommentRow).filter_by(id=comment_id).values(is_helpful=False))


def _lock_answer_to_own_question(asker_id: UUID, comment_id: UUID) -> CommentRow:
    answer = load_visible_comment(asker_id, comment_id)
    post = load_visible_post(asker_id, answer.post_id, lock=True)
    if post.author_id != asker_id or post.group_id is None:
        raise NotFoundError("answer to the caller's question", comment_id)
    return answer


def _build_notification_key(comment_id: UUID) -> str:
    return f"comment:{comment_id}"


def _describe_comment(row: CommentRow) -> PostComment:
    return PostComment(
        id=row.id,
        post_id=row.post_id,
        author=describe_member(row.author),
        text=row.text,
        is_helpful=row.is_helpful,
        created_at=row.created_at,
    )
