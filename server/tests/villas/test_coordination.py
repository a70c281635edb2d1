from functools import partial
from uuid import uuid4

from tests.support.clients import run_concurrently
from tests.support.notifications import list_events
from tests.support.villas import (
    VILLA_UPDATE,
    approve_application,
    build_meeting,
    create_meeting,
    create_villa,
    join_villa,
    submit_application,
)


def test_concurrent_applications_leave_one(member):
    responses = run_concurrently([partial(submit_application, member)] * 8)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7


def test_concurrent_approvals_create_one_villa(member, staff):
    approve = partial(approve_application, staff, submit_application(member).json["id"])

    responses = run_concurrently([approve] * 8)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7
    assert [villa["relation"] for villa in member.get("/me/villas").json["items"]] == [
        "coordinator"
    ]


def test_approval_sets_the_role(coordinator, villa_url):
    assert coordinator.get("/me").json["role"] == "coordinator"


def test_staff_account_keeps_its_role(staff):
    create_villa(staff)

    assert staff.get("/me").json["role"] == "staff"


def test_applicant_reads_the_reason_for_a_rejection(member, staff):
    url = f"/staff/coordinator-applications/{submit_application(member).json['id']}/reject"

    staff.post(url, {"reason": "A villa opens there next month."})

    application = member.get("/me/villas").json["application"]
    assert application["rejectionReason"] == "A villa opens there next month."


def test_position_is_rounded_before_it_is_stored(coordinator, villa_url):
    coordinator.put(villa_url, VILLA_UPDATE | {"geo": {"lat": -23.304567, "lng": -51.169876}})

    assert coordinator.get(villa_url).json["geo"] == {"lat": -23.3, "lng": -51.17}


def test_meeting_in_the_past_is_a_field_error(coordinator, villa_url):
    meeting = build_meeting(startsAt="2020-01-01T10:00:00Z")

    response = coordinator.put(f"{villa_url}/meetings/{uuid4()}", meeting)

    assert response.json["fieldErrors"] == {"startsAt": "date_in_past"}


def test_each_meeting_change_notifies_members_once(member, coordinator, villa_url):
    join_villa(member, coordinator, villa_url)
    meeting_url = create_meeting(coordinator, villa_url)
    changed_meeting = build_meeting(address="The lake")

    for _ in range(2):
        coordinator.put(meeting_url, changed_meeting)
    for _ in range(2):
        coordinator.delete(meeting_url)

    expected_events = ["meeting_cancelled", "meeting_changed", "meeting_added", "join_approved"]
    assert list_events(member) == expected_events


def test_coordinator_cannot_take_over_a_meeting_of_another_villa(member, coordinator, villa_url):
    meeting_id = create_meeting(coordinator, villa_url).rsplit("/", 1)[1]

    response = member.put(f"{create_villa(member)}/meetings/{meeting_id}", build_meeting())

    assert response.status_code == 404


def test_closed_villa_notifies_members_and_leaves_every_list(member, coordinator, villa_url):
    join_villa(member, coordinator, villa_url)

    coordinator.post(f"{villa_url}/close")

    assert list_events(member)[0] == "villa_closed"
    assert member.get("/villas").json["items"] == member.get("/me/villas").json["items"] == []


def test_closing_the_last_villa_ends_the_role(coordinator, villa_url):
    coordinator.post(f"{villa_url}/close")

    assert coordinator.get("/me").json["role"] == "member"


def test_meeting_past_the_rate_limit_is_refused(monkeypatch, coordinator, villa_url):
    monkeypatch.setattr("candeia.villas.meetings.MEETING_LIMIT", "1/hour")
    create_meeting(coordinator, villa_url)

    response = coordinator.put(f"{villa_url}/meetings/{uuid4()}", build_meeting())

    assert response.json["code"] == "rate_limited"
