from candeia.accounts.access import Access, get_current_user
from candeia.pagination import PageQuery
from candeia.routing import ApiBlueprint
from candeia.schemas import IdPath
from candeia.villas import applications, join_requests, meetings, search, service
from candeia.villas.schemas import (
    ApplicationRejection,
    CoordinatorApplication,
    CoordinatorApplicationPage,
    JoinRequest,
    JoinRequestPage,
    MeetingFields,
    NewCoordinatorApplication,
    NewJoinRequest,
    OwnVillas,
    VillaDetail,
    VillaItemPath,
    VillaSearchPage,
    VillaSearchQuery,
    VillaUpdate,
)

blueprint = ApiBlueprint("villas")


@blueprint.get("/villas")
def search_villas(query: VillaSearchQuery) -> VillaSearchPage:
    """Nearest first. Without `lat` and `lng`, the centre is that of the caller's region."""
    return search.search_villas(get_current_user(), query)


@blueprint.get("/me/villas")
def get_own_villas() -> OwnVillas:
    member = get_current_user()
    return OwnVillas(
        items=search.list_own_villas(member),
        application=applications.find_latest_application(member),
    )


@blueprint.get("/villas/<uuid:id>")
def get_villa(path: IdPath) -> VillaDetail:
    return service.describe_villa(get_current_user(), path.id)


@blueprint.put("/villas/<uuid:id>")
def update_villa(path: IdPath, body: VillaUpdate) -> None:
    service.update_villa(service.lock_coordinated_villa(get_current_user(), path.id), body)


@blueprint.post("/villas/<uuid:id>/close")
def close_villa(path: IdPath) -> None:
    service.close_villa(service.lock_coordinated_villa(get_current_user(), path.id))


@blueprint.put("/villas/<uuid:id>/meetings/<uuid:item_id>")
def put_meeting(path: VillaItemPath, body: MeetingFields) -> None:
    villa = service.lock_coordinated_villa(get_current_user(), path.id)
    meetings.save_meeting(villa, path.item_id, body)


@blueprint.delete("/villas/<uuid:id>/meetings/<uuid:item_id>")
def cancel_meeting(path: VillaItemPath) -> None:
    villa = service.lock_coordinated_villa(get_current_user(), path.id)
    meetings.cancel_meeting(villa, path.item_id)


@blueprint.delete("/villas/<uuid:id>/members/<uuid:item_id>")
def remove_villa_member(path: VillaItemPath) -> None:
    service.remove_member(get_current_user(), path.id, path.item_id)


@blueprint.post("/villas/<uuid:id>/join-requests", status=201)
def create_join_request(path: IdPath, body: NewJoinRequest) -> JoinRequest:
    return join_requests.create_join_request(get_current_user(), path.id, body.introduction)


@blueprint.delete("/villas/<uuid:id>/join-requests")
def withdraw_join_request(path: IdPath) -> None:
    join_requests.withdraw_join_request(get_current_user(), path.id)


@blueprint.get("/villas/<uuid:id>/join-requests")
def list_join_requests(path: IdPath, query: PageQuery) -> JoinRequestPage:
    villa = service.lock_coordinated_villa(get_current_user(), path.id)
    return join_requests.list_pending_requests(villa, query)


@blueprint.post("/villas/<uuid:id>/join-requests/<uuid:item_id>/approve")
def approve_join_request(path: VillaItemPath) -> None:
    villa = service.lock_coordinated_villa(get_current_user(), path.id)
    join_requests.decide_join_request(villa, path.item_id, is_approved=True)


@blueprint.post("/villas/<uuid:id>/join-requests/<uuid:item_id>/decline")
def decline_join_request(path: VillaItemPath) -> None:
    villa = service.lock_coordinated_villa(get_current_user(), path.id)
    join_requests.decide_join_request(villa, path.item_id, is_approved=False)


@blueprint.post("/coordinator-applications", status=201)
def create_coordinator_application(body: NewCoordinatorApplication) -> CoordinatorApplication:
    return applications.create_application(get_current_user(), body)


@blueprint.get("/staff/coordinator-applications", access=Access.STAFF)
def list_coordinator_applications(query: PageQuery) -> CoordinatorApplicationPage:
    return applications.list_pending_applications(query)


@blueprint.post("/staff/coordinator-applications/<uuid:id>/approve", access=Access.STAFF)
def approve_coordinator_application(path: IdPath) -> VillaDetail:
    villa = applications.approve_application(path.id)
    return service.describe_villa(get_current_user(), villa.id)


@blueprint.post("/staff/coordinator-applications/<uuid:id>/reject", access=Access.STAFF)
def reject_coordinator_application(path: IdPath, body: ApplicationRejection) -> None:
    applications.reject_application(path.id, body.reason)
