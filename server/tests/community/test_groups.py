from functools import partial

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.clients import create_member, run_concurrently
from tests.support.community import (
    create_comment,
    create_post,
    create_question,
    get_group,
    list_texts,
)
from tests.support.notifications import list_notifications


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


def test_member_count_is_exact_under_concurrent_joins(app, member):
    url = f"/groups/{get_group(member)['id']}/membership"

    run_concurrently([partial(create_member(app).put, url) for _ in range(8)] * 2)

    assert get_group(member)["memberCount"] == 8
