from datetime import UTC, datetime
from functools import partial
from uuid import uuid4

import pytest
import time_machine

from tests.support.clients import create_member, run_concurrently
from tests.support.community import (
    create_comment,
    create_post,
    create_question,
    list_texts,
    send_comment,
    send_post,
)
from tests.support.notifications import list_notifications
from tests.support.photos import upload_photo


def test_feed_is_newest_first_and_leaves_out_questions(member):
    create_post(member, text="first")
    create_question(member)
    create_post(member, text="second")

    assert list_texts(member, "/posts") == ["second", "first"]


def test_pages_hold_each_post_once_when_timestamps_are_equal(member):
    with time_machine.travel(datetime.now(UTC), tick=False):
        post_ids = {create_post(member) for _ in range(5)}

    first_page = member.get("/posts?limit=3").json
    second_page = member.get("/posts", query_string={"cursor": first_page["nextCursor"]}).json

    listed_ids = [post["id"] for post in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(post_ids)


def test_concurrent_retries_create_one_post(member):
    responses = run_concurrently([partial(send_post, member, id=str(uuid4()))] * 6)

    assert {response.status_code for response in responses} == {201}
    assert len(list_texts(member, "/posts")) == 1


def test_id_of_another_members_post_is_refused(member, other_member):
    response = send_post(other_member, id=create_post(member))

    assert (response.status_code, response.json["code"]) == (409, "id_taken")


@pytest.mark.parametrize(
    ("text", "code"), [(" \n ", "required"), ("a" * 2001, "too_long"), ("a\0", "invalid_character")]
)
def test_invalid_post_text_gets_a_field_error(member, text, code):
    assert send_post(member, text=text).json["fieldErrors"] == {"text": code}


def test_comment_over_1000_characters_is_refused(member):
    response = send_comment(member, create_post(member), text="a" * 1001)

    assert response.json["fieldErrors"] == {"text": "too_long"}


def test_photo_of_another_member_cannot_be_posted(member, other_member):
    response = send_post(member, photoPath=upload_photo(other_member))

    assert response.json["fieldErrors"] == {"photoPath": "media_not_found"}


def test_photo_is_readable_by_others_only_while_its_post_exists(member, other_member):
    path = upload_photo(member)
    statuses = [other_member.get(f"/media/{path}").status_code]

    post_id = create_post(member, photoPath=path)
    statuses.append(other_member.get(f"/media/{path}").status_code)
    member.delete(f"/posts/{post_id}")
    statuses.append(other_member.get(f"/media/{path}").status_code)

    assert statuses == [404, 200, 404]


def test_liking_again_after_an_unlike_notifies_once(member, other_member):
    like_url = f"/posts/{create_post(member)}/like"

    for method in ("PUT", "PUT", "DELETE", "PUT"):
        other_member.request(method, like_url)

    assert len(list_notifications(member, "like")) == 1


def test_is_liked_is_per_viewer(member, other_member):
    post_url = f"/posts/{create_post(member)}"

    other_member.put(f"{post_url}/like")

    assert other_member.get(post_url).json["isLiked"] is True
    assert member.get(post_url).json["isLiked"] is False


def test_counts_are_exact_under_concurrent_likes_and_retried_comments(app, member):
    post_id = create_post(member)
    calls = []
    for client in [create_member(app) for _ in range(8)]:
        calls += [partial(client.put, f"/posts/{post_id}/like")] * 2
        calls += [partial(send_comment, client, post_id, id=str(uuid4()))] * 2

    run_concurrently(calls)

    post = member.get(f"/posts/{post_id}").json
    assert (post["likeCount"], post["commentCount"]) == (8, 8)
    assert len(list_notifications(member, "comment")) == 8


def test_deleted_comment_leaves_the_count_and_the_notifications(member, other_member):
    post_id = create_post(member)

    other_member.delete(f"/comments/{create_comment(other_member, post_id)}")

    assert member.get(f"/posts/{post_id}").json["commentCount"] == 0
    assert list_notifications(member, "comment") == []


def test_comment_on_a_deleted_post_is_not_found(member, other_member):
    post_id = create_post(member)
    member.delete(f"/posts/{post_id}")

    assert send_comment(other_member, post_id).json["code"] == "not_found"


def test_post_past_the_rate_limit_is_refused_and_not_stored(member):
    for _ in range(30):
        create_post(member)

    response = send_post(member, text="one too many")

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert "one too many" not in list_texts(member, "/posts")


def test_profile_holds_only_public_fields(member, other_member):
    profile = member.get(f"/members/{other_member.id}").json

    assert set(profile) == {"id", "displayName", "region", "role"}


def test_profile_posts_are_that_members_posts_and_questions(member, other_member):
    create_post(member, text="mine")
    create_post(other_member, text="post")
    create_question(other_member, "question")

    assert list_texts(member, "/posts", authorId=other_member.id) == ["question", "post"]
