from uuid import uuid4

import pytest

from tests.support.entities import DEFAULT_FIELDS, create_entity, create_record, pull_changes


def test_put_is_visible_to_sync(member):
    member.put(f"/children/{uuid4()}", DEFAULT_FIELDS["children"])

    assert [child["name"] for child in pull_changes(member)["children"]] == ["Bento"]


def test_delete_removes_the_record_from_the_list(member):
    member.delete(f"/records/{create_record(member)}")

    assert member.get("/records").json["items"] == []


def test_list_pages_through_rows_with_equal_timestamps(member):
    child_ids = {create_entity(member, "children", "2026-03-02T12:00:00Z") for _ in range(3)}

    first_page = member.get("/children?limit=2").json
    second_page = member.get("/children", query_string={"cursor": first_page["nextCursor"]}).json

    assert {child["id"] for child in first_page["items"] + second_page["items"]} == child_ids
    assert (len(second_page["items"]), second_page["nextCursor"]) == (1, None)


@pytest.mark.parametrize("cursor", ["x", "W10=", "é"])
def test_malformed_cursor_is_a_field_error(member, cursor):
    response = member.get("/records", query_string={"cursor": cursor})

    assert response.json["fieldErrors"] == {"cursor": "invalid"}


def test_period_cannot_end_before_it_starts(member):
    period = {"startDate": "2027-04-21", "endDate": "2027-04-20"}

    response = member.put(f"/non-school-periods/{uuid4()}", period)

    assert response.json["fieldErrors"] == {"endDate": "end_before_start"}
