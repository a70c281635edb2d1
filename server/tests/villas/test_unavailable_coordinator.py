import pytest

from tests.support.villas import request_to_join


@pytest.fixture(params=["suspended", "blocks the member", "is blocked by the member"])
def unavailable_villa_url(request, member, coordinator, staff, villa_url):
    if request.param == "suspended":
        staff.put(f"/staff/members/{coordinator.id}/suspension")
    elif request.param == "blocks the member":
        coordinator.put(f"/members/{member.id}/block")
    else:
        member.put(f"/members/{coordinator.id}/block")
    return villa_url


def test_search_omits_the_villa(member, unavailable_villa_url):
    assert member.get("/villas?lat=-23.31&lng=-51.16").json["items"] == []


def test_request_to_join_is_refused(member, unavailable_villa_url):
    assert member.post(f"{unavailable_villa_url}/join-requests", {}).status_code == 404


def test_villa_is_listed_again_when_the_suspension_ends(member, coordinator, staff, villa_url):
    staff.put(f"/staff/members/{coordinator.id}/suspension")

    staff.delete(f"/staff/members/{coordinator.id}/suspension")

    assert len(member.get("/villas?lat=-23.31&lng=-51.16").json["items"]) == 1


def test_block_hides_a_pending_request(member, coordinator, villa_url):
    request_to_join(member, villa_url)

    coordinator.put(f"/members/{member.id}/block")

    assert coordinator.get(f"{villa_url}/join-requests").json["items"] == []
