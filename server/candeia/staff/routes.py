from candeia.accounts.access import Access
from candeia.pagination import PageQuery
from candeia.routing import ApiBlueprint
from candeia.staff import service
from candeia.staff.schemas import QueueCounts, StaffActionPage

blueprint = ApiBlueprint("staff")


@blueprint.get("/staff/queue-counts", access=Access.STAFF)
def get_queue_counts() -> QueueCounts:
    return service.count_queues()


@blueprint.get("/staff/actions", access=Access.STAFF)
def list_staff_actions(query: PageQuery) -> StaffActionPage:
    return service.list_actions(query)
