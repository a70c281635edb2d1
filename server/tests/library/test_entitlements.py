from uuid import uuid4

import pytest

from tests.support.library import (
    IMAGE_BYTES,
    build_file_url,
    build_lesson,
    grant_lessons,
    import_files,
    import_illustrated_lesson,
)


@pytest.fixture
def item_ids(app, staff):
    import_files(app, {"a.md": build_lesson(), "b.md": build_lesson(title="Roots", order=2)})
    return [item["id"] for item in staff.get("/staff/library-items").json["items"]]


def set_entitlements(staff, member, item_ids):
    return staff.put(f"/staff/members/{member.id}/entitlements", {"libraryItemIds": item_ids})


def list_owned_ids(member):
    return [item["id"] for item in member.get("/library/items").json["items"]]


def test_entitlements_replace_the_previous_ones(staff, member, item_ids):
    set_entitlements(staff, member, item_ids)

    set_entitlements(staff, member, [item_ids[1], item_ids[1]])

    assert list_owned_ids(member) == [item_ids[1]]


def test_staff_read_current_entitlements(staff, member, item_ids):
    set_entitlements(staff, member, item_ids[:1])

    response = staff.get(f"/staff/members/{member.id}/entitlements")

    assert response.json == {"userId": member.id, "libraryItemIds": item_ids[:1]}


def test_unknown_lesson_is_refused_and_changes_nothing(staff, member, item_ids):
    set_entitlements(staff, member, item_ids)

    response = set_entitlements(staff, member, [str(uuid4())])

    assert response.json["fieldErrors"] == {"libraryItemIds": "unknown_library_item"}
    assert list_owned_ids(member) == item_ids


def test_list_is_paged(member, item_ids):
    grant_lessons(member)
    first_page = member.get("/library/items?limit=1").json

    second_page = member.get(f"/library/items?limit=1&cursor={first_page['nextCursor']}").json

    assert [page["items"][0]["id"] for page in (first_page, second_page)] == item_ids


def test_owner_gets_a_lesson_file(member):
    response = member.get(build_file_url(import_illustrated_lesson(member), 0))

    assert (response.mimetype, response.data) == ("image/jpeg", IMAGE_BYTES)


def test_revoked_lesson_and_its_files_are_not_served(staff, member):
    content = import_illustrated_lesson(member)

    set_entitlements(staff, member, [])

    assert member.get(content["item"]["contentPath"]).status_code == 404
    assert member.get(build_file_url(content, 1)).status_code == 404


def test_file_is_not_served_through_another_owned_lesson(app, member):
    content = import_illustrated_lesson(member)
    import_files(app, {"b.md": build_lesson(title="Roots")})
    [owned_item] = grant_lessons(member, "Roots")

    response = member.get(build_file_url(content | {"item": owned_item}, 0))

    assert response.status_code == 404
