from datetime import UTC, datetime
from functools import partial
from uuid import uuid4

import pytest
import time_machine
from hypothesis import given
from hypothesis import strategies as st

from tests.support.clients import create_member, run_concurrently
from tests.support.community import (
    create_comment,
    create_post,
    create_question,
    get_group,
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


def test_five_groups_are_named_in_both_languages(member):
    names = [group["name"] for group in member.get("/groups").json["items"]]

    assert len(names) == 5
    assert names[0] == {"en": "Literacy", "pt-BR": "Alfabetização"}


def test_joining_twice_and_leaving_keep_the_member_count(member, other_member):
    url = f"/groups/{get_group(member)['id']}/membership"

    member.put(url)
    member.put(url)
    other_member.put(url)
    other_member.delete(url)

    assert (get_group(member)["memberCount"], get_group(member)["isMember"]) == (1, True)


def test_latest_helpful_answer_is_listed_first(member, other_member):
    question_id = create_question(member)
    answer_ids = [create_comment(other_member, question_id, text=text) for text in "abc"]

    member.put(f"/comments/{answer_ids[1]}/helpful")
    member.put(f"/comments/{answer_ids[2]}/helpful")

    assert list_texts(member, f"/posts/{question_id}/comments") == ["c", "a", "b"]
    assert member.get(f"/posts/{question_id}").json["helpfulCommentId"] == answer_ids[2]


def test_answer_notifies_the_asker_as_a_reply(member, other_member):
    question_id = create_question(member)

    create_comment(other_member, question_id, text="Try a\nsand tray")

    [notification] = list_notifications(member, "reply")
    assert notification["targetPath"] == f"/posts/{question_id}"
    assert notification["data"] == {"excerpt": "Try a sand tray"}


@pytest.mark.parametrize(
    ("query", "match_count"), [("licao", 1), ("FRAÇÕES  lição", 1), ("%", 0), ("licao verbos", 0)]
)
def test_search_matches_every_word_of_a_question(member, query, match_count):
    create_question(member, "Qual lição de frações?", group_index=2)
    create_post(member, text="Uma lição de frações no feed")

    assert len(list_texts(member, "/posts", query=query)) == match_count


@given(st.text(max_size=110))
def test_any_search_is_answered_or_refused_with_a_code(member, query):
    assert member.get("/posts", query_string={"query": query}).status_code in (200, 422)


def test_profile_holds_only_public_fields(member, other_member):
    profile = member.get(f"/members/{other_member.id}").json

    assert set(profile) == {"id", "displayName", "region", "role"}


def test_profile_posts_are_that_members_posts_and_questions(member, other_member):
    create_post(member, text="mine")
    create_post(other_member, text="post")
    create_question(other_member, "question")

    assert list_texts(member, "/posts", authorId=other_member.id) == ["question", "post"]
