from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from candeia.privacy.tasks import follow_up_deletions
from tests.support.clients import PASSWORD, create_member


def request_deletion(member, confirmation="DELETE"):
    return member.post("/me/deletion-request", {"confirmation": confirmation})


def submit_page(anonymous, member, **fields):
    form = {"email": member.email, "password": PASSWORD, "confirmation": "DELETE"} | fields
    return anonymous.post("/auth/delete-account", data=form)


def count_queue(staff):
    return len(staff.get("/staff/deletion-requests").json["items"])


def test_request_is_due_in_30_days(member):
    request = request_deletion(member, " DELETE ").json

    dates = [datetime.fromisoformat(request[name]) for name in ("requestedAt", "dueAt")]
    assert dates[1] - dates[0] == timedelta(days=30)


@pytest.mark.parametrize("confirmation", ["", "delete", "DELET"])
def test_wrong_confirmation_creates_no_request(member, staff, confirmation):
    response = request_deletion(member, confirmation)

    assert response.json["fieldErrors"] == {"confirmation": "confirmation_mismatch"}
    assert count_queue(staff) == 0


def test_second_request_returns_the_first(member):
    assert request_deletion(member).json == request_deletion(member).json


def test_cancelled_request_cannot_be_completed(member, staff):
    request_id = request_deletion(member).json["id"]
    member.delete("/me/deletion-request")

    response = staff.post(f"/staff/deletion-requests/{request_id}/complete")

    assert (response.status_code, member.get("/me").status_code) == (409, 200)


def test_second_completion_answers_409(member, staff):
    url = f"/staff/deletion-requests/{request_deletion(member).json['id']}/complete"

    assert [staff.post(url).status_code for _ in range(2)] == [204, 409]


def test_page_takes_the_request_of_a_suspended_member(app, anonymous, staff):
    response = submit_page(anonymous, create_member(app, suspended_at=datetime.now(UTC)))

    assert "Deletion requested" in response.text
    assert count_queue(staff) == 1


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"password": "wrong password"}, "The email or the password is not right."),
        ({"email": "<b>"}, 'value="&lt;b&gt;"'),
        ({"confirmation": "yes"}, "Type DELETE in capital letters."),
    ],
)
def test_page_refuses_bad_input(anonymous, member, staff, fields, expected_message):
    assert expected_message in submit_page(anonymous, member, **fields).text
    assert count_queue(staff) == 0


def test_staff_are_reminded_once_seven_days_before_the_deadline(member, staff, sent_mail):
    request_deletion(member)
    mail_counts = []

    for day_count in (22, 24, 25):
        with time_machine.travel(datetime.now(UTC) + timedelta(days=day_count)):
            follow_up_deletions.delay()
        mail_counts.append(len(sent_mail))

    assert mail_counts == [0, 1, 1]
