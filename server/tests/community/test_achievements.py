from datetime import date, timedelta

from hypothesis import given
from hypothesis import strategies as st

from candeia.achievements.progress import calculate_longest_streak
from tests.support.community import create_post
from tests.support.entities import (
    build_creation,
    build_deletion,
    create_entity,
    create_plan_item,
    create_record,
    push_mutations,
)
from tests.support.notifications import list_notifications


def get_achievement(client, key):
    """Return its progress, its target and whether it is unlocked."""
    [item] = [item for item in client.get("/achievements").json["items"] if item["key"] == key]
    return item["progress"], item["target"], item["unlockedAt"] is not None


def push_records_on_days(client, days):
    child_id = create_entity(client, "children")
    records = [build_creation("records", childId=child_id, date=f"2026-03-{d:02}") for d in days]
    push_mutations(client, *records)


def test_record_pushed_four_times_counts_once(member):
    record = build_creation("records", childId=create_entity(member, "children"))

    for _ in range(4):
        push_mutations(member, record)

    assert get_achievement(member, "records_10") == (1, 10, False)
    assert [item["data"] for item in list_notifications(member)] == [{"key": "first_record"}]


def test_streak_counts_consecutive_record_dates(member):
    push_records_on_days(member, [1, 8, 9, 9, 10])

    assert get_achievement(member, "streak_7") == (3, 7, False)


def test_one_batch_unlocks_several_achievements(member):
    push_records_on_days(member, range(1, 11))

    keys = {item["data"]["key"] for item in list_notifications(member)}
    assert keys == {"first_record", "records_10", "streak_7"}


def test_achievements_are_evaluated_once_per_batch(member, record_queries):
    child_id = create_entity(member, "children")
    records = [build_creation("records", childId=child_id) for _ in range(5)]

    with record_queries() as statements:
        push_mutations(member, *records)

    assert sum("FROM achievement_unlocks" in statement for statement in statements) == 1


def test_earned_badge_survives_the_deletion_of_its_record(member):
    push_mutations(member, build_deletion("records", create_record(member)))

    assert get_achievement(member, "first_record") == (1, 1, True)
    assert get_achievement(member, "records_10") == (0, 10, False)


def test_first_post_unlocks_its_badge(member):
    create_post(member)

    assert get_achievement(member, "first_post") == (1, 1, True)


def test_week_is_done_when_every_item_from_monday_to_sunday_has_a_record(member):
    child_id = create_entity(member, "children")
    monday_id = create_plan_item(member, child_id, dueDate="2026-03-09")
    sunday_id = create_plan_item(member, child_id, dueDate="2026-03-15")
    create_plan_item(member, child_id, dueDate="2026-03-16")

    create_record(member, childId=child_id, planItemId=monday_id)
    create_record(member, childId=child_id, planItemId=monday_id)
    before_sunday = get_achievement(member, "plan_week_done")
    create_record(member, childId=child_id, planItemId=sunday_id)

    assert before_sunday == (1, 2, False)
    assert get_achievement(member, "plan_week_done") == (1, 1, True)


@given(st.lists(st.booleans(), max_size=40))
def test_longest_streak_is_the_longest_run_of_days(has_record):
    dates = [date(2026, 12, 20) + timedelta(index) for index, has in enumerate(has_record) if has]
    runs = "".join("x" if has else " " for has in has_record).split()

    assert calculate_longest_streak(reversed(dates)) == max(map(len, runs), default=0)
