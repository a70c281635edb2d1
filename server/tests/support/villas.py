from datetime import UTC, datetime, timedelta
from uuid import uuid4

from tests.support.clients import create_member

LONDRINA = "4113700"
APPLICATION = {
    "regionId": LONDRINA,
    "proposedName": "Villa Ipê",
    "description": "We meet in the park.",
    "experience": "Four years.",
}
VILLA_UPDATE = {
    "name": "Villa Ipê",
    "description": "We meet in the park.",
    "regionId": LONDRINA,
    "geo": {"lat": -23.31, "lng": -51.16},
    "areaRadiusKm": 3,
}


def build_meeting(**fields):
    starts_at = (datetime.now(UTC) + timedelta(days=3)).isoformat()
    return {"startsAt": starts_at, "title": "Poetry picnic", "address": "Rua Secreta, 12"} | fields


def submit_application(member, **fields):
    return member.post("/coordinator-applications", APPLICATION | fields)


def approve_application(staff, application_id):
    return staff.post(f"/staff/coordinator-applications/{application_id}/approve")


def create_villa(coordinator, staff=None, **application_fields):
    """Return the URL of a new villa."""
    staff = staff or create_member(coordinator.app, role="staff")
    application_id = submit_application(coordinator, **application_fields).json["id"]
    return f"/villas/{approve_application(staff, application_id).json['id']}"


def create_meeting(coordinator, villa_url, **fields):
    meeting_url = f"{villa_url}/meetings/{uuid4()}"
    assert coordinator.put(meeting_url, build_meeting(**fields)).status_code == 204
    return meeting_url


def request_to_join(member, villa_url):
    """Return the URL of the request."""
    return f"{villa_url}/join-requests/{member.post(f'{villa_url}/join-requests', {}).json['id']}"


def join_villa(member, coordinator, villa_url):
    assert coordinator.post(f"{request_to_join(member, villa_url)}/approve").status_code == 204
