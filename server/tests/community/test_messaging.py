from datetime import UTC, datetime

import pytest
import time_machine
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import update

from candeia.database import db
from candeia.messaging.models import MessageRow
from tests.support.community import (
    connect_socket,
    list_texts,
    open_conversation,
    send_message,
    take_events,
)
from tests.support.notifications import get_unread_counts, list_notifications

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers(-9, 9) | st.text(max_size=5),
    lambda values: (
        st.lists(values, max_size=3)
        | st.dictionaries(st.sampled_from(["id", "conversationId", "text", "x"]), values)
    ),
)


@pytest.fixture
def conversation_id(member, other_member):
    return open_conversation(member, other_member)


def test_a_pair_has_one_conversation(member, other_member, conversation_id):
    assert open_conversation(other_member, member) == conversation_id


def test_message_reaches_its_recipient_and_nobody_else(
    other_member, staff, socket, conversation_id
):
    recipient_socket, staff_socket = connect_socket(other_member), connect_socket(staff)

    acknowledgement = send_message(socket, conversation_id)

    assert take_events(recipient_socket, "message:new") == [acknowledgement["message"]]
    assert staff_socket.get_received() == []


def test_message_updates_the_recipients_unread_counts(other_member, socket, conversation_id):
    recipient_socket = connect_socket(other_member)

    send_message(socket, conversation_id)

    counts = take_events(recipient_socket, "unread:update")[-1]
    assert counts == {"messageCount": 1, "notificationCount": 1}


def test_resend_is_acknowledged_and_stored_once(member, socket, conversation_id):
    first = send_message(socket, conversation_id)

    second = send_message(socket, conversation_id, id=first["message"]["id"])

    assert second == first
    assert list_texts(member, f"/conversations/{conversation_id}/messages") == ["Hello"]


def test_outsider_cannot_send_to_a_conversation(staff, conversation_id):
    assert send_message(connect_socket(staff), conversation_id)["error"]["code"] == "not_found"


def test_messages_of_the_same_instant_keep_their_order(member, socket, conversation_id):
    with time_machine.travel(datetime.now(UTC), tick=False):
        for text in "abcd":
            send_message(socket, conversation_id, text=text)

    assert list_texts(member, f"/conversations/{conversation_id}/messages") == list("dcba")


def test_since_includes_equal_timestamps(app, member, socket, conversation_id):
    messages = [send_message(socket, conversation_id, text=text)["message"] for text in "abc"]
    since = messages[1]["sentAt"]
    with app.app_context():
        db.session.execute(
            update(MessageRow).filter_by(text="c").values(sent_at=datetime.fromisoformat(since))
        )
        db.session.commit()

    texts = list_texts(member, f"/conversations/{conversation_id}/messages", since=since)

    assert sorted(texts) == ["b", "c"]


def test_conversation_lists_its_last_message_and_unread_count(
    other_member, socket, conversation_id
):
    send_message(socket, conversation_id, text="first")
    send_message(socket, conversation_id, text="last")

    [conversation] = other_member.get("/conversations").json["items"]

    assert conversation["member"]["displayName"] == "Ana Souza"
    assert (conversation["lastMessage"]["text"], conversation["unreadCount"]) == ("last", 2)


def test_reading_leaves_later_messages_unread(other_member, socket, conversation_id):
    seen = send_message(socket, conversation_id)["message"]
    send_message(socket, conversation_id)

    other_member.put(f"/conversations/{conversation_id}/read", {"sentAt": seen["sentAt"]})

    assert get_unread_counts(other_member)["messageCount"] == 1


def test_conversation_keeps_one_notification(other_member, socket, conversation_id):
    send_message(socket, conversation_id, text="first")
    send_message(socket, conversation_id, text="last")

    assert [item["data"] for item in list_notifications(other_member)] == [{"excerpt": "last"}]


@pytest.mark.parametrize(("text", "code"), [("  ", "required"), ("a" * 2001, "too_long")])
def test_invalid_text_gets_a_field_error(socket, conversation_id, text, code):
    assert send_message(socket, conversation_id, text=text)["error"]["fieldErrors"] == {
        "text": code
    }


@given(st.lists(JSON_VALUES, max_size=2))
def test_malformed_payload_gets_a_code_and_the_socket_stays_usable(
    socket, conversation_id, arguments
):
    refusal = socket.emit("message:send", *arguments, callback=True)

    assert refusal["error"]["code"] == "validation_failed"
    assert "message" in send_message(socket, conversation_id)


def test_message_past_the_rate_limit_is_refused(monkeypatch, socket, conversation_id):
    monkeypatch.setattr("candeia.messaging.messages.MESSAGE_LIMIT", "1/minute")
    send_message(socket, conversation_id)

    assert send_message(socket, conversation_id)["error"]["code"] == "rate_limited"
