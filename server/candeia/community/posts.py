from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from candeia.accounts.models import User
from candeia.achievements.models import AchievementKey
from candeia.achievements.service import unlock_achievements
from candeia.community.groups import join_group
from candeia.community.models import PostLike, PostRow
from candeia.community.schemas import NewPost
from candeia.community.visibility import load_visible_post
from candeia.database import db
from candeia.errors import ApiError, FieldError, NotFoundError
from candeia.media.service import retain_owned_paths
from candeia.notifications.models import NotificationRow, NotificationType
from candeia.notifications.service import build_excerpt, create_notification, delete_notifications
from candeia.rate_limits import check_member_rate_limit
from candeia.text import fold_text

POST_LIMIT = "30/minute;300/hour"


def build_post_path(post_id: UUID) -> str:
    return f"/posts/{post_id}"


def create_post(author: User, post: NewPost) -> None:
    """A retry with the same id changes nothing. Asking a question joins its group."""
    if post.photo_path and not retain_owned_paths(author.id, [post.photo_path]):
        raise FieldError("photoPath", "media_not_found", "not an upload of this member")
    if post.group_id:
        join_group(author.id, post.group_id)
    statement = insert(PostRow).values(
        **post.model_dump(),
        author_id=author.id,
        search_text=fold_text(post.text) if post.group_id else None,
    )
    if db.session.scalar(statement.on_conflict_do_nothing().returning(PostRow.id)):
        check_member_rate_limit(author.id, "post", POST_LIMIT)
        unlock_achievements(author.id, [AchievementKey.FIRST_POST])
    elif db.session.get_one(PostRow, post.id).author_id != author.id:
        raise ApiError(409, "id_taken", f"id {post.id} belongs to another member's post")


def delete_own_post(author_id: UUID, post_id: UUID) -> None:
    if load_visible_post(author_id, post_id, lock=True).author_id != author_id:
        raise NotFoundError("post", post_id)
    delete_post(post_id)


def delete_post(post_id: UUID) -> None:
    """Also deletes its likes, its comments, and the notifications that quote them."""
    db.session.execute(delete(PostRow).filter_by(id=post_id))
    delete_notifications(NotificationRow.target_path == build_post_path(post_id))


def like_post(user: User, post_id: UUID) -> None:
    post = load_visible_post(user.id, post_id, lock=True)
    statement = insert(PostLike).values(post_id=post_id, user_id=user.id)
    db.session.execute(statement.on_conflict_do_nothing())
    create_notification(
        post.author_id,
        NotificationType.LIKE,
        build_post_path(post_id),
        actor=user,
        data={"excerpt": build_excerpt(post.text)},
        deduplication_key=f"like:{post_id}:{user.id}",
    )


def unlike_post(user_id: UUID, post_id: UUID) -> None:
    load_visible_post(user_id, post_id)
    db.session.execute(delete(PostLike).filter_by(post_id=post_id, user_id=user_id))
