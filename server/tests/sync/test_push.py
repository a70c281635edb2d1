import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.entities import (
    build_creation,
    build_edit,
    create_entity,
    create_record,
    pull_changes,
    push_mutations,
)
from tests.support.photos import upload_photo

MONDAY, TUESDAY, WEDNESDAY = (f"2026-03-0{day}T12:00:00Z" for day in (2, 3, 4))


def get_only_record(client):
    [record] = pull_changes(client)["records"]
    return record


def test_batch_can_create_a_parent_and_its_dependant(member):
    child = build_creation("children")
    record = build_creation("records", childId=child["entityId"])

    assert push_mutations(member, child, record) == [None, None]


def test_replay_is_applied_and_changes_nothing(member):
    child = build_creation("children")
    push_mutations(member, child)
    snapshot = pull_changes(member)

    assert push_mutations(member, child, child) == [None, None]
    assert pull_changes(member) == snapshot


def test_edits_of_different_fields_both_survive(member):
    record_id = create_record(member, MONDAY)

    push_mutations(member, build_edit("records", record_id, WEDNESDAY, title="New title"))
    push_mutations(member, build_edit("records", record_id, TUESDAY, body="New body"))

    assert {"title": "New title", "body": "New body"}.items() <= get_only_record(member).items()


def test_older_edit_of_a_field_loses_though_it_arrives_later(member):
    record_id = create_record(member, MONDAY)

    push_mutations(member, build_edit("records", record_id, WEDNESDAY, title="Newer"))
    push_mutations(member, build_edit("records", record_id, TUESDAY, title="Older"))

    assert get_only_record(member)["title"] == "Newer"


def test_later_arrival_wins_a_tie(member):
    record_id = create_record(member, MONDAY)

    push_mutations(member, build_edit("records", record_id, MONDAY, title="Second"))

    assert get_only_record(member)["title"] == "Second"


def test_future_timestamp_does_not_block_later_edits(member):
    record_id = create_record(member, "9999-12-31T23:59:59-12:00")

    push_mutations(member, build_edit("records", record_id, title="Edited now"))

    assert get_only_record(member)["title"] == "Edited now"


def test_partial_upsert_of_an_unknown_id_is_rejected(member):
    edit = build_edit("records", build_creation("records")["entityId"], title="Title")

    assert push_mutations(member, edit) == ["entity_not_found"]


def test_rejected_mutation_does_not_stop_the_others(member):
    invalid_child = build_creation("children", name="")

    codes = push_mutations(member, invalid_child, build_creation("children"))

    assert codes == ["validation_failed", None]


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"birthDate": "2199-01-01"}, {"birthDate": "date_in_future"}),
        ({"name": "a\x00"}, {"name": "invalid_character"}),
        ({"learningStyle": "x" * 501}, {"learningStyle": "too_long"}),
        ({"interests": list("abcdefghijk")}, {"interests": "too_long"}),
        ({"archivedAt": MONDAY}, {"archivedAt": "unknown_field"}),
    ],
)
def test_rejection_names_the_invalid_field(member, fields, expected_errors):
    response = member.post("/sync", {"mutations": [build_creation("children", **fields)]})

    assert response.json["results"][0]["fieldErrors"] == expected_errors


def test_text_is_stored_composed_trimmed_and_with_lf_line_ends(member):
    create_record(member, body=" Lic\u0327a\u0303o\r\n<b>2</b> 🌱 ")

    assert get_only_record(member)["body"] == "Lição\n<b>2</b> 🌱"


def test_record_cannot_use_another_members_child(member, other_member):
    record = build_creation("records", childId=create_entity(other_member, "children"))

    assert push_mutations(member, record) == ["parent_not_found"]


def test_record_cannot_use_another_members_photo(member, other_member):
    edit = build_edit("records", create_record(member), photoPath=upload_photo(other_member))

    assert push_mutations(member, edit) == ["media_not_found"]


def test_more_than_200_mutations_are_refused(member):
    response = member.post("/sync", {"mutations": [build_creation("children")] * 201})

    assert response.json["fieldErrors"] == {"mutations": "too_long"}


def test_query_count_does_not_grow_with_the_batch(member, record_queries):
    child_id = create_entity(member, "children")
    query_counts = []
    for size in (2, 200):
        mutations = [build_creation("records", childId=child_id) for _ in range(size)]
        with record_queries() as statements:
            push_mutations(member, *mutations)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]


JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.text(st.characters(exclude_categories=())),
    lambda values: st.lists(values, max_size=2),
    max_leaves=3,
)
FIELD_NAMES = st.sampled_from(["childId", "date", "title", "body", "photoPath", "planItemId", "\0"])


@given(fields=st.dictionaries(FIELD_NAMES, JSON_VALUES, max_size=3))
def test_arbitrary_fields_are_applied_or_rejected_with_a_code(member, fields):
    [code] = push_mutations(member, build_edit("records", create_record(member), **fields))

    assert code in (None, "validation_failed", "media_not_found")
