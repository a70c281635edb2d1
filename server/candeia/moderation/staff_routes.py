from candeia.accounts.access import Access
from candeia.moderation import review
from candeia.moderation.schemas import ReportedTargetPage, TargetPath
from candeia.pagination import PageQuery
from candeia.routing import ApiBlueprint

blueprint = ApiBlueprint("report_review")


@blueprint.get("/staff/reports", access=Access.STAFF)
def list_reported_targets(query: PageQuery) -> ReportedTargetPage:
    return review.list_reported_targets(query)


@blueprint.post("/staff/reports/<target_type>/<uuid:id>/restore", access=Access.STAFF)
def restore_reported_target(path: TargetPath) -> None:
    review.restore_target(path.target_type, path.id)


@blueprint.post("/staff/reports/<target_type>/<uuid:id>/remove", access=Access.STAFF)
def remove_reported_target(path: TargetPath) -> None:
    review.remove_target(path.target_type, path.id)
