import pytest

from tests.support.community import (
    connect_socket,
    create_comment,
    create_post,
    list_texts,
    open_conversation,
    send_message,
)
from tests.support.notifications import get_unread_counts
from tests.support.photos import upload_photo


@pytest.mark.parametrize("is_viewer_the_blocker", [True, False])
def test_block_hides_the_profile_posts_comments_and_photos(
    member, other_member, staff, is_viewer_the_blocker
):
    path = upload_photo(other_member)
    create_post(other_member, photoPath=path)
    third_post_id = create_post(staff, text="third party")
    create_comment(other_member, third_post_id)
    blocker, blocked = (member, other_member) if is_viewer_the_blocker else (other_member, member)

    blocker.put(f"/members/{blocked.id}/block")

    [post] = member.get("/posts").json["items"]
    assert (post["text"], post["commentCount"]) == ("third party", 0)
    assert list_texts(member, f"/posts/{third_post_id}/comments") == []
    assert member.get(f"/members/{other_member.id}").status_code == 404
    assert member.get(f"/media/{path}").status_code == 404


def test_block_closes_the_conversation_to_both(member, other_member):
    conversation_id = open_conversation(member, other_member)
    socket = connect_socket(other_member)
    send_message(socket, conversation_id)

    member.put(f"/members/{other_member.id}/block")

    assert send_message(socket, conversation_id)["error"]["code"] == "not_found"
    assert member.get("/conversations").json["items"] == []
    assert get_unread_counts(member)["messageCount"] == 0


def test_only_the_blocker_can_lift_a_block(member, other_member):
    create_post(other_member, text="back")
    member.put(f"/members/{other_member.id}/block")

    other_member.delete(f"/members/{member.id}/block")
    texts_while_blocked = list_texts(member, "/posts")
    member.delete(f"/members/{other_member.id}/block")

    assert (texts_while_blocked, list_texts(member, "/posts")) == ([], ["back"])
