from datetime import datetime

from candeia.achievements.models import AchievementKey
from candeia.pagination import Page
from candeia.schemas import ApiModel


class Achievement(ApiModel):
    key: AchievementKey
    progress: int
    target: int
    unlocked_at: datetime | None


class AchievementPage(Page[Achievement]):
    pass
