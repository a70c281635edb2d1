from functools import partial

from tests.support.clients import run_concurrently
from tests.support.entities import (
    build_creation,
    create_entity,
    create_record,
    pull_changes,
    push_mutations,
)


def test_pull_returns_only_changes_after_the_cursor(member):
    create_entity(member, "children", name="Clara")
    cursor = pull_changes(member)["cursor"]
    create_entity(member, "children", name="Bento")

    assert [child["name"] for child in pull_changes(member, cursor)["children"]] == ["Bento"]


def test_pull_holds_nothing_of_another_member(member, other_member):
    create_record(other_member)

    changes = pull_changes(member)

    assert (changes["children"], changes["records"]) == ([], [])


def test_pages_hold_each_row_once(member):
    child_id = create_entity(member, "children")
    for _ in range(6):
        push_mutations(member, *(build_creation("records", childId=child_id) for _ in range(200)))

    first_page = pull_changes(member)
    second_page = pull_changes(member, first_page["cursor"])

    record_ids = [record["id"] for record in first_page["records"] + second_page["records"]]
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert len(record_ids) == len(set(record_ids)) == 1200


def test_concurrent_pushes_each_get_their_own_revision(member):
    run_concurrently([partial(create_entity, member, "children")] * 16)

    changes = pull_changes(member)

    assert (len(changes["children"]), changes["cursor"]) == (16, 16)


def test_command_changes_the_epoch(app, member):
    previous_epoch = pull_changes(member)["syncEpoch"]

    app.test_cli_runner().invoke(args=["sync", "rotate-epoch"])

    assert pull_changes(member)["syncEpoch"] != previous_epoch
