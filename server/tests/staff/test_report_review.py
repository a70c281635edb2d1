from functools import partial

import pytest

from tests.support.assistant import ask_question, describe_day
from tests.support.clients import create_member, run_concurrently
from tests.support.community import (
    connect_socket,
    create_post,
    list_texts,
    open_conversation,
    send_message,
    send_report,
)


@pytest.fixture
def hidden_post_id(app, member, staff):
    post_id = create_post(member, text="Selling workbooks.")
    for reason in ("spam", "spam", "other"):
        send_report(create_member(app), post_id, reason=reason)
    return post_id


def test_reports_are_grouped_by_target(staff, hidden_post_id):
    [target] = staff.get("/staff/reports").json["items"]

    expected = {
        "text": "Selling workbooks.",
        "isHidden": True,
        "reasons": ["other", "spam", "spam"],
    }
    assert expected.items() <= target.items()


def test_queue_counts_targets(staff, hidden_post_id):
    counts = staff.get("/staff/queue-counts").json

    assert counts == {"tickets": 0, "applications": 0, "reports": 1, "deletions": 0}


def test_staff_are_mailed_once_about_a_hidden_post(staff, hidden_post_id, sent_mail):
    assert [(mail.recipients, mail.subject) for mail in sent_mail] == [
        ([staff.email], "A post was hidden and needs review")
    ]


def test_restored_post_is_in_the_feed_again(staff, other_member, hidden_post_id):
    staff.post(f"/staff/reports/post/{hidden_post_id}/restore")

    assert list_texts(other_member, "/posts") == ["Selling workbooks."]


def test_removed_post_is_gone_for_its_author(staff, member, hidden_post_id):
    staff.post(f"/staff/reports/post/{hidden_post_id}/remove")

    assert list_texts(member, "/posts") == []


def test_only_one_of_concurrent_decisions_succeeds(staff, hidden_post_id):
    urls = [f"/staff/reports/post/{hidden_post_id}/{name}" for name in ("restore", "remove") * 3]

    responses = run_concurrently([partial(staff.post, url) for url in urls])

    assert sorted(response.status_code for response in responses) == [204] + [409] * 5


def test_only_the_reported_message_is_shown(member, other_member, staff):
    conversation_id = open_conversation(member, other_member)
    socket = connect_socket(member)
    for text in ("Private", "Rude"):
        send_message(socket, conversation_id, text=text)
    messages = other_member.get(f"/conversations/{conversation_id}/messages").json["items"]
    [rude_id] = [message["id"] for message in messages if message["text"] == "Rude"]

    send_report(other_member, rude_id, "message")

    assert list_texts(staff, "/staff/reports") == ["Rude"]


def test_reported_draft_is_shown_with_its_reply(member, staff):
    reply = describe_day(member, "we studied fractions").json
    send_report(member, reply["messageId"], "assistant_message")

    [text] = list_texts(staff, "/staff/reports")

    assert text.endswith("Fractions\n\nWe studied fractions.")


def test_request_of_a_removed_assistant_reply_can_be_sent_again(member, staff):
    reply = ask_question(member, "Why?").json
    send_report(member, reply["messageId"], "assistant_message")
    staff.post(f"/staff/reports/assistant_message/{reply['messageId']}/remove")

    assert ask_question(member, "Why?", id=reply["requestId"]).status_code == 200
