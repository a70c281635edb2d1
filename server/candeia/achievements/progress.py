"""Progress towards each achievement, derived from a member's current rows."""

from collections.abc import Collection, Iterable
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Date, cast, distinct, func, select

from candeia.achievements.models import AchievementKey
from candeia.clock import get_publisher_date
from candeia.database import db
from candeia.plans.models import PlanItemRow
from candeia.records.models import RecordRow

TARGETS = {
    AchievementKey.FIRST_RECORD: 1,
    AchievementKey.RECORDS_10: 10,
    AchievementKey.RECORDS_100: 100,
    AchievementKey.STREAK_7: 7,
    AchievementKey.PLAN_WEEK_DONE: 1,
    AchievementKey.FIRST_POST: 1,
}
_RECORD_COUNT_KEYS = {
    AchievementKey.FIRST_RECORD,
    AchievementKey.RECORDS_10,
    AchievementKey.RECORDS_100,
}


class Progress(NamedTuple):
    value: int
    target: int


def calculate_progress(
    user_id: UUID, keys: Collection[AchievementKey]
) -> dict[AchievementKey, Progress]:
    """Runs only the queries that `keys` need. `first_post` is 0 until a post unlocks it."""
    progress = {key: Progress(0, TARGETS[key]) for key in keys}
    count_keys = _RECORD_COUNT_KEYS.intersection(keys)
    if count_keys or AchievementKey.STREAK_7 in keys:
        record_count, dates = db.session.execute(
            select(func.count(), func.array_agg(distinct(RecordRow.date))).where(
                RecordRow.owner_id == user_id
            )
        ).one()
        values = dict.fromkeys(count_keys, record_count)
        values[AchievementKey.STREAK_7] = calculate_longest_streak(dates or [])
        progress = {key: Progress(values.get(key, 0), TARGETS[key]) for key in keys}
    if AchievementKey.PLAN_WEEK_DONE in keys:
        progress[AchievementKey.PLAN_WEEK_DONE] = _calculate_week_progress(user_id)
    return progress


def calculate_longest_streak(dates: Iterable[date]) -> int:
    streak_lengths: dict[int, int] = {}
    for day_number in sorted(day.toordinal() for day in dates):
        streak_lengths[day_number] = streak_lengths.get(day_number - 1, 0) + 1
    return max(streak_lengths.values(), default=0)


def _calculate_week_progress(user_id: UUID) -> Progress:
    """A finished week if there is one; otherwise this week, or else the week closest to done."""
    monday = cast(func.date_trunc("week", PlanItemRow.due_date), Date).label("monday")
    rows = db.session.execute(
        select(
            monday,
            func.count(distinct(RecordRow.plan_item_id)),
            func.count(distinct(PlanItemRow.id)),
        )
        .outerjoin_from(PlanItemRow, RecordRow, RecordRow.plan_item_id == PlanItemRow.id)
        .where(PlanItemRow.owner_id == user_id)
        .group_by("monday")
    )
    weeks = {start: Progress(done_count, item_count) for start, done_count, item_count in rows}
    best = max(weeks.values(), key=lambda week: week.value / week.target, default=Progress(0, 1))
    if best.value == best.target:
        return best
    today = get_publisher_date()
    return weeks.get(today - timedelta(days=today.weekday()), best)
