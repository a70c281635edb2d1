from functools import partial
from uuid import UUID, uuid4

import pytest

from candeia.assistant.models import AssistantMessage
from candeia.database import commit_transaction, db
from candeia.moderation.models import ReportTargetType
from candeia.moderation.review import remove_target, restore_target
from tests.support.clients import create_member, run_concurrently
from tests.support.community import (
    connect_socket,
    create_comment,
    create_post,
    list_texts,
    open_conversation,
    send_message,
    send_report,
)
from tests.support.notifications import get_unread_counts, list_events
from tests.support.photos import upload_photo


def report_as_new_members(app, post_id, member_count=3):
    reporters = [create_member(app) for _ in range(member_count)]
    run_concurrently([partial(send_report, reporter, post_id) for reporter in reporters])
    return reporters


def apply_decision(app, decision, target_id, target_type=ReportTargetType.POST):
    with app.app_context():
        decision(target_type, UUID(target_id))
        commit_transaction()


def test_repeated_reports_of_two_members_do_not_hide_a_post(app, member, other_member):
    post_id = create_post(member)

    for reporter in report_as_new_members(app, post_id, 2):
        send_report(reporter, post_id)

    assert other_member.get(f"/posts/{post_id}").status_code == 200


@pytest.mark.parametrize("member_count", [3, 8])
def test_concurrent_reports_hide_a_post_and_tell_its_author_once(
    app, member, other_member, member_count
):
    post_id = create_post(member)

    report_as_new_members(app, post_id, member_count)

    assert list_texts(other_member, "/posts") == []
    assert member.get(f"/posts/{post_id}").json["isHidden"] is True
    assert list_events(member, "support") == ["post_hidden"]


def test_photo_of_a_hidden_post_is_readable_by_staff_alone(app, member, other_member, staff):
    path = upload_photo(member)

    report_as_new_members(app, create_post(member, photoPath=path))

    assert other_member.get(f"/media/{path}").status_code == 404
    assert staff.get(f"/media/{path}").status_code == 200


def test_staff_cannot_read_a_photo_that_was_never_posted(member, staff):
    assert staff.get(f"/media/{upload_photo(member)}").status_code == 404


def test_restored_post_is_not_hidden_again_by_the_same_members(app, member, other_member):
    post_id = create_post(member)
    reporters = report_as_new_members(app, post_id)

    apply_decision(app, restore_target, post_id)
    for reporter in reporters:
        send_report(reporter, post_id)

    assert other_member.get(f"/posts/{post_id}").status_code == 200
    assert list_events(member, "support") == ["post_restored", "post_hidden"]


def test_removed_comment_is_deleted_and_its_author_is_told(app, member, other_member):
    post_id = create_post(member)
    comment_id = create_comment(other_member, post_id)
    send_report(member, comment_id, "comment")

    apply_decision(app, remove_target, comment_id, ReportTargetType.COMMENT)

    assert list_texts(member, f"/posts/{post_id}/comments") == []
    assert list_events(other_member, "support") == ["content_removed"]


def test_removed_post_is_gone_for_its_author_and_its_photo_for_staff(app, member, staff):
    path = upload_photo(member)
    post_id = create_post(member, photoPath=path)
    report_as_new_members(app, post_id)

    apply_decision(app, remove_target, post_id)

    assert member.get(f"/posts/{post_id}").status_code == 404
    assert staff.get(f"/media/{path}").status_code == 404


def test_removed_message_leaves_the_history_and_the_unread_counts(app, member, other_member):
    conversation_id = open_conversation(member, other_member)
    message_id = send_message(connect_socket(member), conversation_id)["message"]["id"]
    send_report(other_member, message_id, "message")

    apply_decision(app, remove_target, message_id, ReportTargetType.MESSAGE)

    assert list_texts(other_member, f"/conversations/{conversation_id}/messages") == []
    assert get_unread_counts(other_member) == {"messageCount": 0, "notificationCount": 0}


def test_own_post_cannot_be_reported(member):
    assert send_report(member, create_post(member)).json["code"] == "own_content"


@pytest.mark.parametrize("target_type", list(ReportTargetType))
def test_report_of_a_missing_target_is_not_found(member, target_type):
    assert send_report(member, str(uuid4()), target_type).status_code == 404


def test_only_its_recipient_can_report_a_message(member, other_member, staff):
    conversation_id = open_conversation(member, other_member)
    message_id = send_message(connect_socket(member), conversation_id)["message"]["id"]

    assert send_report(other_member, message_id, "message").status_code == 201
    assert send_report(staff, message_id, "message").status_code == 404


def test_only_its_owner_can_report_an_assistant_reply(app, member, other_member):
    reply = AssistantMessage(
        owner_id=member.id, request_id=uuid4(), mode="question", role="assistant", text="Try sand."
    )
    with app.app_context():
        db.session.add(reply)
        db.session.commit()

    assert send_report(member, str(reply.id), "assistant_message").status_code == 201
    assert send_report(other_member, str(reply.id), "assistant_message").status_code == 404
