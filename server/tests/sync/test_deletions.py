import pytest

from tests.support.entities import (
    build_creation,
    build_deletion,
    build_edit,
    create_entity,
    create_plan_item,
    create_record,
    pull_changes,
    push_mutations,
)
from tests.support.photos import upload_photo


@pytest.fixture
def child_id(member):
    return create_entity(member, "children")


def test_deletion_leaves_a_tombstone_without_content(member):
    record_id = create_record(member)

    push_mutations(member, build_deletion("records", record_id))

    changes = pull_changes(member)
    assert changes["records"] == []
    assert changes["deletions"] == [{"collection": "records", "entityId": record_id}]


def test_edit_after_deletion_is_rejected(member):
    record_id = create_record(member)
    push_mutations(member, build_deletion("records", record_id))

    codes = push_mutations(member, build_edit("records", record_id, title="Late"))

    assert codes == ["entity_deleted"]


def test_row_created_and_deleted_in_one_batch_is_gone(member):
    child = build_creation("children")

    push_mutations(member, child, build_deletion("children", child["entityId"]))

    assert pull_changes(member)["children"] == []


def test_deleting_a_child_removes_its_plan(member, child_id):
    create_plan_item(member, child_id)
    create_entity(member, "nonSchoolPeriods", childId=child_id)

    push_mutations(member, build_deletion("children", child_id))

    deleted = sorted(deletion["collection"] for deletion in pull_changes(member)["deletions"])
    assert deleted == ["children", "lessons", "nonSchoolPeriods", "planItems", "units"]


def test_child_with_records_is_archived_and_keeps_them(member, child_id):
    create_record(member, childId=child_id)

    push_mutations(member, build_deletion("children", child_id))

    changes = pull_changes(member)
    assert changes["children"][0]["archivedAt"] is not None
    assert len(changes["records"]) == 1


def test_record_of_an_archived_child_can_be_edited(member, child_id):
    record_id = create_record(member, childId=child_id)
    push_mutations(member, build_deletion("children", child_id))

    edit = build_edit("records", record_id, childId=child_id, title="Edited")

    assert push_mutations(member, edit) == [None]


def test_archived_child_goes_with_its_last_record(member, child_id):
    record_id = create_record(member, childId=child_id)
    push_mutations(member, build_deletion("children", child_id))

    push_mutations(member, build_deletion("records", record_id))

    assert pull_changes(member)["children"] == []


def test_new_record_for_a_deleted_child_is_rejected(member, child_id):
    push_mutations(member, build_deletion("children", child_id))

    codes = push_mutations(member, build_creation("records", childId=child_id))

    assert codes == ["parent_deleted"]


def test_deleting_a_plan_item_unlinks_its_record(member, child_id):
    item_id = create_plan_item(member, child_id)
    create_record(member, childId=child_id, planItemId=item_id)

    push_mutations(member, build_deletion("planItems", item_id))

    assert pull_changes(member)["records"][0]["planItemId"] is None


def test_new_link_to_a_deleted_plan_item_becomes_null(member, child_id):
    item_id = create_plan_item(member, child_id)
    push_mutations(member, build_deletion("planItems", item_id))

    create_record(member, childId=child_id, planItemId=item_id)

    assert pull_changes(member)["records"][0]["planItemId"] is None


def test_sibling_keeps_a_shared_photo_when_a_child_is_deleted_with_its_records(member, child_id):
    path = upload_photo(member)
    record_id = create_record(member, childId=child_id, photoPath=path)
    create_record(member, photoPath=path)

    push_mutations(
        member, build_deletion("records", record_id), build_deletion("children", child_id)
    )

    assert [record["photoPath"] for record in pull_changes(member)["records"]] == [path]
    assert member.get(f"/media/{path}").status_code == 200
