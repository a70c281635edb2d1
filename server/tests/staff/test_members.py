import pytest

from tests.support.clients import PASSWORD, create_member


@pytest.mark.parametrize("query", ["julia", " JÚLIA  ramos", "ramos júlia", "JR@example"])
def test_search_matches_name_or_email_in_any_case_and_accent(app, staff, member, query):
    julia = create_member(app, display_name="Júlia Ramos", email="jr@example.com")

    items = staff.get("/staff/members", query_string={"query": query}).json["items"]

    assert [item["id"] for item in items] == [julia.id]


def test_percent_sign_is_not_a_wildcard(staff):
    assert staff.get("/staff/members?query=%25").json["items"] == []


def test_suspension_revokes_tokens(member, staff):
    staff.put(f"/staff/members/{member.id}/suspension")

    assert member.get("/me").status_code == 401


def test_reinstated_member_can_sign_in(anonymous, member, staff):
    staff.put(f"/staff/members/{member.id}/suspension")

    staff.delete(f"/staff/members/{member.id}/suspension")

    credentials = {"email": member.email, "password": PASSWORD}
    assert anonymous.post("/auth/signin", credentials).status_code == 200


def test_second_suspension_answers_409(member, staff):
    url = f"/staff/members/{member.id}/suspension"

    assert [staff.put(url).status_code for _ in range(2)] == [204, 409]


def test_staff_cannot_be_suspended(staff):
    assert staff.put(f"/staff/members/{staff.id}/suspension").json["code"] == "staff_account"


def test_only_successful_writes_are_logged_with_who_acted(member, staff):
    staff.get("/staff/members")
    for _ in range(2):
        staff.put(f"/staff/members/{member.id}/suspension")

    [entry] = staff.get("/staff/actions").json["items"]

    expected = {"action": "suspendMember", "staffEmail": staff.email, "targetEmail": member.email}
    assert expected.items() <= entry.items()
