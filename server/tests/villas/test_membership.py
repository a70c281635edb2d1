import re
from functools import partial

import pytest

from tests.support.clients import create_member, run_concurrently
from tests.support.notifications import list_events
from tests.support.villas import create_meeting, join_villa, request_to_join


def get_relation(member, villa_url):
    return member.get(villa_url).json["relation"]


def test_concurrent_requests_leave_one(member, coordinator, villa_url):
    responses = run_concurrently([partial(member.post, f"{villa_url}/join-requests", {})] * 8)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7
    assert len(coordinator.get(f"{villa_url}/join-requests").json["items"]) == 1


def test_concurrent_approvals_add_one_member(member, coordinator, villa_url):
    approve = partial(coordinator.post, f"{request_to_join(member, villa_url)}/approve")

    responses = run_concurrently([approve] * 8)

    assert sorted(response.status_code for response in responses) == [204] + [409] * 7
    assert member.get(villa_url).json["memberCount"] == 2


def test_coordinator_cannot_request_their_own_villa(coordinator, villa_url):
    assert coordinator.post(f"{villa_url}/join-requests", {}).json["code"] == "own_villa"


def test_member_cannot_request_again(member, coordinator, villa_url):
    join_villa(member, coordinator, villa_url)

    assert member.post(f"{villa_url}/join-requests", {}).json["code"] == "already_member"


def test_withdrawn_request_cannot_be_approved(member, coordinator, villa_url):
    request_url = request_to_join(member, villa_url)

    member.delete(f"{villa_url}/join-requests")

    assert coordinator.post(f"{request_url}/approve").status_code == 409
    assert get_relation(member, villa_url) == "none"


def test_declined_member_sees_the_state_and_can_ask_again(member, coordinator, villa_url):
    coordinator.post(f"{request_to_join(member, villa_url)}/decline")
    declined_relation = get_relation(member, villa_url)

    request_to_join(member, villa_url)

    assert (declined_relation, get_relation(member, villa_url)) == ("declined", "pending")


def test_request_notifies_the_coordinator(member, coordinator, villa_url):
    request_to_join(member, villa_url)

    assert list_events(coordinator)[0] == "join_requested"


def test_approval_is_notified_and_mailed(member, coordinator, villa_url, sent_mail):
    join_villa(member, coordinator, villa_url)

    assert list_events(member) == ["join_approved"]
    assert (sent_mail[-1].recipients, sent_mail[-1].subject) == (
        [member.email],
        "Welcome to Villa Ipê",
    )


def test_member_reads_the_meeting_details(member, coordinator, villa_url):
    create_meeting(coordinator, villa_url)
    join_villa(member, coordinator, villa_url)

    assert member.get(villa_url).json["meetings"][0]["details"]["address"] == "Rua Secreta, 12"


@pytest.mark.parametrize("history", ["stranger", "pending", "declined", "left", "removed", "staff"])
def test_no_response_to_a_non_member_holds_details(app, coordinator, villa_url, history):
    viewer = create_member(app, role="staff" if history == "staff" else "member")
    insider = create_member(app, display_name="Insider")
    join_villa(insider, coordinator, villa_url)
    request_url = request_to_join(viewer, villa_url) if history not in ("stranger", "staff") else ""
    if history in ("declined", "left", "removed"):
        coordinator.post(f"{request_url}/{'decline' if history == 'declined' else 'approve'}")
    create_meeting(coordinator, villa_url)
    if history in ("left", "removed"):
        (viewer if history == "left" else coordinator).delete(f"{villa_url}/members/{viewer.id}")

    urls = [villa_url, "/villas", "/me/villas", "/notifications", f"{villa_url}/join-requests"]
    text = "".join(viewer.get(url).text for url in urls)

    assert re.findall("Secreta|Poetry picnic|Insider", text) == []


def test_no_response_holds_another_members_coordinates(app, coordinator, villa_url):
    join_villa(create_member(app, region_id="2611606"), coordinator, villa_url)
    request_to_join(create_member(app, region_id="2611606"), villa_url)

    members = coordinator.get(villa_url).json["members"]
    [request] = coordinator.get(f"{villa_url}/join-requests").json["items"]

    fields = {field for member in [*members, request["member"]] for field in member}
    assert fields == {"id", "displayName", "region", "role"}


def test_coordinator_cannot_leave(coordinator, villa_url):
    assert coordinator.delete(f"{villa_url}/members/{coordinator.id}").json["code"] == "own_villa"


def test_request_needs_no_body(member, villa_url):
    assert member.post(f"{villa_url}/join-requests").status_code == 201


def test_request_with_malformed_json_is_refused(member, villa_url):
    response = member.post(f"{villa_url}/join-requests", data="{", content_type="application/json")

    assert response.status_code == 422


def test_withdrawal_deletes_the_coordinators_notification(member, coordinator, villa_url):
    request_to_join(member, villa_url)

    member.delete(f"{villa_url}/join-requests")

    assert list_events(coordinator) == ["application_approved"]


def test_request_past_the_rate_limit_is_refused(monkeypatch, member, villa_url):
    monkeypatch.setattr("candeia.villas.join_requests.JOIN_REQUEST_LIMIT", "1/day")
    request_to_join(member, villa_url)
    member.delete(f"{villa_url}/join-requests")

    assert member.post(f"{villa_url}/join-requests").json["code"] == "rate_limited"
