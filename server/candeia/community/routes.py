from candeia.accounts.access import get_current_user
from candeia.community import comments, feed, groups, posts
from candeia.community.members import MemberSummary, describe_member
from candeia.community.schemas import (
    CommentPage,
    GroupPage,
    NewComment,
    NewPost,
    Post,
    PostComment,
    PostPage,
    PostQuery,
)
from candeia.moderation.blocks import load_unblocked_member
from candeia.pagination import PageQuery
from candeia.routing import ApiBlueprint
from candeia.schemas import IdPath

blueprint = ApiBlueprint("community")


@blueprint.get("/posts")
def list_posts(query: PostQuery) -> PostPage:
    return feed.list_posts(get_current_user().id, query)


@blueprint.post("/posts", status=201)
def create_post(body: NewPost) -> Post:
    posts.create_post(get_current_user(), body)
    return feed.get_post(get_current_user().id, body.id)


@blueprint.get("/posts/<uuid:id>")
def get_post(path: IdPath) -> Post:
    return feed.get_post(get_current_user().id, path.id)


@blueprint.delete("/posts/<uuid:id>")
def delete_post(path: IdPath) -> None:
    posts.delete_own_post(get_current_user().id, path.id)


@blueprint.put("/posts/<uuid:id>/like")
def like_post(path: IdPath) -> None:
    posts.like_post(get_current_user(), path.id)


@blueprint.delete("/posts/<uuid:id>/like")
def unlike_post(path: IdPath) -> None:
    posts.unlike_post(get_current_user().id, path.id)


@blueprint.get("/posts/<uuid:id>/comments")
def list_comments(path: IdPath, query: PageQuery) -> CommentPage:
    return comments.list_comments(get_current_user().id, path.id, query)


@blueprint.post("/posts/<uuid:id>/comments", status=201)
def create_comment(path: IdPath, body: NewComment) -> PostComment:
    return comments.create_comment(get_current_user(), path.id, body)


@blueprint.delete("/comments/<uuid:id>")
def delete_comment(path: IdPath) -> None:
    comments.delete_own_comment(get_current_user().id, path.id)


@blueprint.put("/comments/<uuid:id>/helpful")
def mark_answer_helpful(path: IdPath) -> None:
    comments.mark_answer_helpful(get_current_user(), path.id)


@blueprint.delete("/comments/<uuid:id>/helpful")
def unmark_answer_helpful(path: IdPath) -> None:
    comments.unmark_answer_helpful(get_current_user().id, path.id)


@blueprint.get("/groups")
def list_groups() -> GroupPage:
    return GroupPage(items=groups.list_groups(get_current_user().id), next_cursor=None)


@blueprint.put("/groups/<uuid:id>/membership")
def join_group(path: IdPath) -> None:
    groups.join_group(get_current_user().id, path.id)


@blueprint.delete("/groups/<uuid:id>/membership")
def leave_group(path: IdPath) -> None:
    groups.leave_group(get_current_user().id, path.id)


@blueprint.get("/members/<uuid:id>")
def get_member(path: IdPath) -> MemberSummary:
    return describe_member(load_unblocked_member(get_current_user().id, path.id))
