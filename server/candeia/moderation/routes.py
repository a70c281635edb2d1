from candeia.accounts.access import get_current_user
from candeia.moderation import service
from candeia.moderation.schemas import MemberPage
from candeia.pagination import PageQuery
from candeia.routing import ApiBlueprint
from candeia.schemas import IdPath

blueprint = ApiBlueprint("moderation")


@blueprint.get("/me/blocks")
def list_blocked_members(query: PageQuery) -> MemberPage:
    return service.list_blocked_members(get_current_user().id, query)


@blueprint.put("/members/<uuid:id>/block")
def block_member(path: IdPath) -> None:
    service.block_member(get_current_user().id, path.id)


@blueprint.delete("/members/<uuid:id>/block")
def unblock_member(path: IdPath) -> None:
    service.unblock_member(get_current_user().id, path.id)
