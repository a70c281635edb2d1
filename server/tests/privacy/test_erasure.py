from uuid import uuid4

from sqlalchemy import inspect, text

from candeia.database import db
from candeia.mail.tasks import send_queued_mail
from candeia.privacy import tasks
from tests.support.clients import create_member
from tests.support.community import (
    connect_socket,
    create_comment,
    create_post,
    create_question,
    open_conversation,
    send_message,
    send_report,
)
from tests.support.entities import (
    build_deletion,
    create_entity,
    create_plan_item,
    create_record,
    push_mutations,
)
from tests.support.library import import_illustrated_lesson
from tests.support.notifications import get_unread_counts, list_notifications
from tests.support.outages import simulate_outage
from tests.support.photos import upload_photo
from tests.support.tickets import build_message, create_ticket
from tests.support.villas import create_meeting, create_villa, join_villa

# Tables that hold nothing of any member. Every other table must be filled by `fill_account`.
SHARED_TABLES = {"alembic_version", "library_items", "library_revision", "sync_epoch"}


def dump_tables(app):
    with app.app_context():
        return {
            name: set(db.session.scalars(text(f'SELECT entry::text FROM "{name}" AS entry')))
            for name in inspect(db.engine).get_table_names()
        }


def request_deletion(member):
    return member.post("/me/deletion-request", {"confirmation": "DELETE"}).json["id"]


def delete_account(member, staff):
    response = staff.post(f"/staff/deletion-requests/{request_deletion(member)}/complete")
    assert response.status_code == 204


def fill_account(member, other_member, staff, other_post_id, library_item_id):
    child_id = create_entity(member, "children")
    photo_path = upload_photo(member)
    item_id = create_plan_item(member, child_id)
    create_record(member, childId=child_id, planItemId=item_id, photoPath=photo_path)
    create_entity(member, "nonSchoolPeriods")
    push_mutations(member, build_deletion("records", create_record(member, childId=child_id)))
    member.post("/auth/reset", {"email": member.email})
    member.put("/me/notification-settings", {"disabledTypes": ["like"]})

    staff.put(f"/staff/members/{member.id}/entitlements", {"libraryItemIds": [library_item_id]})
    member.post("/assistant", {"id": str(uuid4()), "mode": "record", "text": "We read a fable."})
    with simulate_outage(send_queued_mail, "delay"):
        staff.post(f"/staff{create_ticket(member)}/messages", build_message())

    post_id = create_post(member, photoPath=photo_path)
    create_question(member)
    create_comment(other_member, post_id)
    create_comment(member, other_post_id)
    member.put(f"/posts/{other_post_id}/like")
    send_report(member, other_post_id)
    send_report(other_member, post_id)
    send_message(connect_socket(member), open_conversation(member, other_member))
    member.put(f"/members/{staff.id}/block")

    villa_url = create_villa(member, staff)
    create_meeting(member, villa_url)
    join_villa(other_member, member, villa_url)
    request_deletion(member)


def test_deletion_leaves_no_row_and_no_file(app, other_member, staff, media_directory):
    library_item_id = import_illustrated_lesson(other_member)["item"]["id"]
    other_post_id = create_post(other_member, photoPath=upload_photo(other_member))
    rows_before, files_before = dump_tables(app), set(media_directory.rglob("*.*"))
    member = create_member(app)
    fill_account(member, other_member, staff, other_post_id, library_item_id)
    unchanged_tables = {
        name for name, rows in dump_tables(app).items() if rows == rows_before[name]
    }
    assert unchanged_tables == SHARED_TABLES

    delete_account(member, staff)

    rows_after = dump_tables(app)
    changed_tables = {name for name, rows in rows_after.items() if rows != rows_before[name]}
    # The other member keeps notices about the villa, and staff keep their log.
    assert changed_tables == {"deletion_requests", "notifications", "staff_actions"}
    assert member.id not in str(rows_after)
    assert {item["type"] for item in list_notifications(other_member)} == {"achievement", "villa"}
    assert set(media_directory.rglob("*.*")) == files_before


def test_other_members_counts_stay_right(member, other_member, staff):
    post_id = create_post(other_member)
    for client in (member, staff):
        client.put(f"/posts/{post_id}/like")
        create_comment(client, post_id)

    delete_account(member, staff)

    post = other_member.get(f"/posts/{post_id}").json
    assert (post["likeCount"], post["commentCount"]) == (1, 1)


def test_coordinated_villa_closes_with_notice(member, other_member, staff):
    join_villa(other_member, member, create_villa(member))

    delete_account(member, staff)

    assert list_notifications(other_member)[0]["data"]["event"] == "villa_closed"


def test_post_is_shown_again_when_all_its_reporters_are_deleted(app, member, staff):
    post_id = create_post(member)
    reporters = [create_member(app) for _ in range(3)]
    for reporter in reporters:
        send_report(reporter, post_id)

    for reporter in reporters:
        delete_account(reporter, staff)

    assert staff.get(f"/posts/{post_id}").status_code == 200


def test_job_is_safe_to_repeat(app, member, staff):
    request_id = request_deletion(member)
    delete_account(member, staff)
    rows = dump_tables(app)

    tasks.delete_account.delay(request_id)

    assert dump_tables(app) == rows


def test_job_that_was_never_queued_is_run_by_the_follow_up(app, member, staff):
    with simulate_outage(tasks.delete_account, "delay"):
        delete_account(member, staff)

    tasks.follow_up_deletions.delay()

    assert member.id not in str(dump_tables(app))


def test_recipient_loses_the_unread_messages(member, other_member, staff):
    send_message(connect_socket(member), open_conversation(member, other_member))

    delete_account(member, staff)

    assert get_unread_counts(other_member)["messageCount"] == 0
