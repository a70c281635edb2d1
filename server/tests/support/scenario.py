"""A small community with one resource of each kind, for tests that call every route."""

from uuid import uuid4

from tests.support import community, entities, library, photos, tickets, villas
from tests.support.clients import create_member


def build_scenario(member, other_member, staff):
    """Return ids by the name of the path segment or field that takes them."""
    applicant, leaver = create_member(member.app), create_member(member.app)
    child_id = entities.create_entity(member, "children")
    unit_id = entities.create_entity(member, "units", childId=child_id)
    lesson_id = entities.create_entity(member, "lessons", unitId=unit_id)
    item_id = entities.create_entity(member, "planItems", childId=child_id, lessonId=lesson_id)
    photo_path = photos.upload_photo(member)
    content = library.import_illustrated_lesson(member)
    member.post("/assistant", {"mode": "question", "text": "How do seeds grow?"})

    post_id = community.create_question(member)
    comment_id = community.create_comment(other_member, post_id)
    community.send_report(other_member, post_id)
    conversation_id = community.open_conversation(member, other_member)
    socket = community.connect_socket(other_member)
    community.send_message(socket, conversation_id)
    socket.disconnect()

    villa_url = villas.create_villa(member, staff)
    villas.join_villa(other_member, member, villa_url)
    deletion = leaver.post("/me/deletion-request", {"confirmation": "DELETE"})
    return {
        "children": child_id,
        "childId": child_id,
        "units": unit_id,
        "unitId": unit_id,
        "lessons": lesson_id,
        "lessonId": lesson_id,
        "plan-items": item_id,
        "planItemId": item_id,
        "records": entities.create_record(member, childId=child_id, photoPath=photo_path),
        "non-school-periods": entities.create_entity(member, "nonSchoolPeriods"),
        "media": photo_path,
        "photoPath": photo_path,
        "items": content["item"]["id"],
        "libraryItemId": content["item"]["id"],
        "files": content["files"][0]["name"],
        "posts": post_id,
        "targetId": post_id,
        "reports": "post",
        "{target_type}": post_id,
        "comments": comment_id,
        "groups": community.get_group(member)["id"],
        "groupId": community.get_group(member)["id"],
        "conversations": conversation_id,
        "members": other_member.id,
        "memberId": other_member.id,
        "authorId": member.id,
        "notifications": member.get("/notifications").json["items"][0]["id"],
        "villas": _get_last_segment(villa_url),
        "join-requests": _get_last_segment(villas.request_to_join(applicant, villa_url)),
        "meetings": _get_last_segment(villas.create_meeting(member, villa_url)),
        "coordinator-applications": villas.submit_application(applicant).json["id"],
        "tickets": _get_last_segment(tickets.create_ticket(member)),
        "deletion-requests": deletion.json["id"],
        "regionId": villas.LONDRINA,
        "email": f"{uuid4().hex}@example.com",
    }


def _get_last_segment(url):
    return url.rsplit("/", 1)[1]
