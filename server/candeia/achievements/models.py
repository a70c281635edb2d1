from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from candeia.database import Base, CreationTime, UserReference


class AchievementKey(StrEnum):
    FIRST_RECORD = "first_record"
    RECORDS_10 = "records_10"
    RECORDS_100 = "records_100"
    STREAK_7 = "streak_7"
    PLAN_WEEK_DONE = "plan_week_done"
    FIRST_POST = "first_post"


class AchievementUnlock(Base):
    """An earned badge, which is never revoked. Progress towards the others is derived."""

    __tablename__ = "achievement_unlocks"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    key: Mapped[AchievementKey] = mapped_column(primary_key=True)
    unlocked_at: Mapped[CreationTime]
