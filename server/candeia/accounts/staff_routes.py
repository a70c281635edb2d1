from candeia.accounts import administration, service
from candeia.accounts.access import Access
from candeia.accounts.schemas import MemberSearchQuery, PlanUpdate, StaffMember, StaffMemberPage
from candeia.routing import ApiBlueprint
from candeia.schemas import IdPath

blueprint = ApiBlueprint("account_administration")


@blueprint.get("/staff/members", access=Access.STAFF)
def search_members(query: MemberSearchQuery) -> StaffMemberPage:
    return administration.search_members(query)


@blueprint.get("/staff/members/<uuid:id>", access=Access.STAFF)
def get_staff_member(path: IdPath) -> StaffMember:
    return administration.describe_staff_member(service.get_user(path.id))


@blueprint.put("/staff/members/<uuid:id>/plan", access=Access.STAFF)
def set_member_plan(path: IdPath, body: PlanUpdate) -> StaffMember:
    member = service.get_user(path.id)
    service.set_plan(member, body.plan_status, body.plan_ends_at)
    return administration.describe_staff_member(member)


@blueprint.put("/staff/members/<uuid:id>/suspension", access=Access.STAFF)
def suspend_member(path: IdPath) -> None:
    administration.set_suspension(path.id, is_suspended=True)


@blueprint.delete("/staff/members/<uuid:id>/suspension", access=Access.STAFF)
def reinstate_member(path: IdPath) -> None:
    administration.set_suspension(path.id, is_suspended=False)
