from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine

from tests.support.assistant import ask_question, describe_day, get_history
from tests.support.clients import create_member, run_concurrently


def test_history_holds_exchanges_newest_first(member):
    first_reply = ask_question(member, "What is a noun?").json
    ask_question(member, "What is a verb?")

    items = get_history(member)["items"]

    assert [item["requestText"] for item in items] == ["What is a verb?", "What is a noun?"]
    assert items[1]["messageId"] == first_reply["messageId"]


def test_history_is_private(member, other_member):
    ask_question(member, "What is a noun?")

    assert get_history(other_member)["items"] == []


def test_clearing_one_mode_keeps_the_other_and_the_count(member):
    ask_question(member, "What is a noun?")
    describe_day(member, "We read a fable")

    member.delete("/assistant/history?mode=question")

    history = get_history(member)
    assert [item["mode"] for item in history["items"]] == ["record"]
    assert history["remainingRequestCount"] == 48


@pytest.mark.parametrize(("text", "code"), [("a" * 2001, "too_long"), (" \n", "required")])
def test_invalid_text_is_refused_and_not_counted(member, text, code):
    response = ask_question(member, text)

    assert response.json["fieldErrors"] == {"text": code}
    assert get_history(member)["remainingRequestCount"] == 50


def test_concurrent_retries_store_and_count_one_request(member):
    request_id = str(uuid4())

    responses = run_concurrently([lambda: ask_question(member, "Why?", id=request_id)] * 8)

    assert len({response.json["messageId"] for response in responses}) == 1
    history = get_history(member)
    assert (len(history["items"]), history["remainingRequestCount"]) == (1, 49)


def test_request_id_of_another_member_reveals_nothing(member, other_member):
    request_id = str(uuid4())
    ask_question(member, "A private question", id=request_id)

    reply = ask_question(other_member, "My own question", id=request_id).json

    assert reply["requestText"] == "My own question"


def test_exactly_50_concurrent_requests_are_answered(member):
    responses = run_concurrently([lambda: ask_question(member, "Why?")] * 80)

    statuses = [response.status_code for response in responses]
    assert (statuses.count(200), statuses.count(429)) == (50, 30)
    assert ask_question(member, "Why?").json["code"] == "daily_limit_reached"


def test_retry_is_answered_after_the_limit(member):
    replies = [ask_question(member, "Why?", id=str(uuid4())).json for _ in range(50)]

    reply = ask_question(member, "Why?", id=replies[-1]["requestId"]).json

    assert (reply["messageId"], reply["remainingRequestCount"]) == (replies[-1]["messageId"], 0)


def test_limit_is_per_member(member, other_member):
    ask_question(member, "Why?")

    assert ask_question(other_member, "Why?").json["remainingRequestCount"] == 49


def test_count_restarts_at_midnight_in_the_publisher_time_zone(app):
    with time_machine.travel(datetime(2027, 3, 11, 2, 59, tzinfo=UTC)) as traveller:
        member = create_member(app)
        ask_question(member, "Why?")

        traveller.shift(120)

        assert get_history(member)["remainingRequestCount"] == 50
