from candeia.accounts.access import Access
from candeia.moderation import reports, review
from candeia.moderation.models import ReportTargetType
from candeia.moderation.review import ReportedTargetPage
from candeia.pagination import PageQuery
from candeia.routing import ApiBlueprint
from candeia.schemas import IdPath

blueprint = ApiBlueprint("report_review")


class TargetPath(IdPath):
    target_type: ReportTargetType


@blueprint.get("/staff/reports", access=Access.STAFF)
def list_reported_targets(query: PageQuery) -> ReportedTargetPage:
    return review.list_reported_targets(query)


@blueprint.post("/staff/reports/<target_type>/<uuid:id>/restore", access=Access.STAFF)
def restore_reported_target(path: TargetPath) -> None:
    review.lock_open_reports(path.target_type, path.id)
    reports.restore_target(path.target_type, path.id)


@blueprint.post("/staff/reports/<target_type>/<uuid:id>/remove", access=Access.STAFF)
def remove_reported_target(path: TargetPath) -> None:
    review.lock_open_reports(path.target_type, path.id)
    reports.remove_target(path.target_type, path.id)
