from candeia.accounts.access import get_current_user
from candeia.moderation import reports, service
from candeia.moderation.schemas import MemberPage, NewReport, ReportReceipt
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


@blueprint.post("/reports", status=201)
def create_report(body: NewReport) -> ReportReceipt:
    return ReportReceipt.model_validate(reports.create_report(get_current_user().id, body))
