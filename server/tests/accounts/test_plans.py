from datetime import UTC, date, datetime

import pytest
import time_machine
from sqlalchemy import select

from candeia.accounts.models import User
from candeia.accounts.tasks import expire_plans
from candeia.database import db
from tests.support.clients import create_member


@pytest.mark.parametrize(
    ("current_time", "expected_status"),
    [(datetime(2027, 3, 11, 2, 59, tzinfo=UTC), 200), (datetime(2027, 3, 11, 3, tzinfo=UTC), 403)],
)
def test_plan_lasts_through_its_end_date_in_sao_paulo(app, current_time, expected_status):
    with time_machine.travel(current_time):
        member = create_member(app, plan_ends_at=date(2027, 3, 10))

        assert member.get("/sync").status_code == expected_status


@time_machine.travel(datetime(2027, 3, 11, 12, tzinfo=UTC))
def test_job_expires_only_plans_past_their_end_date(app):
    for end_date in (date(2027, 3, 10), date(2027, 3, 11), None):
        create_member(app, plan_ends_at=end_date)

    expire_plans.delay()

    with app.app_context():
        statuses = db.session.scalars(select(User.plan_status).order_by(User.plan_ends_at)).all()
    assert statuses == ["expired", "active", "active"]


def test_staff_activate_a_plan(app, staff):
    member = create_member(app, plan_status="none")

    plan = {"planStatus": "active", "planEndsAt": "2099-12-31"}
    staff.put(f"/staff/members/{member.id}/plan", plan)

    assert plan.items() <= member.get("/me").json.items()


def test_active_plan_cannot_end_in_the_past(member, staff):
    plan = {"planStatus": "active", "planEndsAt": "2020-01-01"}

    response = staff.put(f"/staff/members/{member.id}/plan", plan)

    assert response.json["fieldErrors"] == {"planEndsAt": "date_in_past"}
