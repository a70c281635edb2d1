from candeia.accounts.access import get_current_user
from candeia.achievements import service
from candeia.achievements.schemas import AchievementPage
from candeia.routing import ApiBlueprint

blueprint = ApiBlueprint("achievements")


@blueprint.get("/achievements")
def list_achievements() -> AchievementPage:
    return AchievementPage(items=service.list_achievements(get_current_user().id), next_cursor=None)
