from candeia.accounts.access import Access, get_current_user
from candeia.pagination import PageQuery
from candeia.privacy import service
from candeia.privacy.schemas import (
    DeletionConfirmation,
    DeletionRequest,
    OwnDeletionRequest,
    QueuedDeletionRequestPage,
)
from candeia.routing import ApiBlueprint
from candeia.schemas import IdPath

blueprint = ApiBlueprint("privacy")


@blueprint.get("/me/deletion-request", access=Access.SIGNED_IN)
def get_deletion_request() -> OwnDeletionRequest:
    return OwnDeletionRequest(request=service.find_request(get_current_user()))


@blueprint.post("/me/deletion-request", access=Access.SIGNED_IN, status=201)
def create_deletion_request(body: DeletionConfirmation) -> DeletionRequest:
    return service.create_request(get_current_user())


@blueprint.delete("/me/deletion-request", access=Access.SIGNED_IN)
def cancel_deletion_request() -> None:
    service.cancel_request(get_current_user())


@blueprint.get("/staff/deletion-requests", access=Access.STAFF)
def list_deletion_queue(query: PageQuery) -> QueuedDeletionRequestPage:
    return service.list_queue(query)


@blueprint.post("/staff/deletion-requests/<uuid:id>/complete", access=Access.STAFF)
def complete_deletion_request(path: IdPath) -> None:
    service.start_deletion(get_current_user(), path.id)
