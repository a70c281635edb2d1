from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from candeia.achievements.models import AchievementKey, AchievementUnlock
from candeia.achievements.progress import TARGETS, Progress, calculate_progress
from candeia.achievements.schemas import Achievement
from candeia.database import db
from candeia.notifications.models import NotificationType
from candeia.notifications.service import store_notifications
from candeia.sync.models import CollectionName
from candeia.sync.signals import batch_applied


def list_achievements(user_id: UUID) -> list[Achievement]:
    unlock_times = _load_unlock_times(user_id)
    progress = calculate_progress(user_id, set(AchievementKey) - set(unlock_times))
    achievements = []
    for key in AchievementKey:
        value, target = progress.get(key, Progress(TARGETS[key], TARGETS[key]))
        achievements.append(
            Achievement(
                key=key,
                progress=min(value, target),
                target=target,
                unlocked_at=unlock_times.get(key),
            )
        )
    return achievements


def unlock_achievements(user_id: UUID, keys: Collection[AchievementKey]) -> None:
    """Notify the member of those `keys` that were still locked."""
    values = [{"user_id": user_id, "key": key} for key in keys]
    statement = insert(AchievementUnlock).values(values).on_conflict_do_nothing()
    new_keys = db.session.scalars(statement.returning(AchievementUnlock.key))
    items = [{"target_path": "/achievements", "data": {"key": key}} for key in new_keys]
    if items:
        store_notifications(user_id, NotificationType.ACHIEVEMENT, items)


@batch_applied.connect
def evaluate_achievements(owner_id: UUID, *, collections: set[CollectionName], **_: object) -> None:
    # Deleting a child, a unit or a lesson deletes plan items, which can complete a week.
    if collections == {CollectionName.NON_SCHOOL_PERIODS}:
        return
    unlock_times = _load_unlock_times(owner_id)
    locked_keys = [key for key in AchievementKey if key not in unlock_times]
    progress = calculate_progress(owner_id, locked_keys)
    earned_keys = [key for key, (value, target) in progress.items() if value >= target]
    if earned_keys:
        unlock_achievements(owner_id, earned_keys)


def _load_unlock_times(user_id: UUID) -> dict[AchievementKey, datetime]:
    unlocks = db.session.scalars(select(AchievementUnlock).filter_by(user_id=user_id))
    return {unlock.key: unlock.unlocked_at for unlock in unlocks}
