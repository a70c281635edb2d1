from candeia.accounts.access import Access, get_current_user
from candeia.pagination import PageQuery
from candeia.routing import ApiBlueprint
from candeia.schemas import IdPath
from candeia.support import service
from candeia.support.schemas import (
    NewTicket,
    NewTicketMessage,
    StaffTicketReply,
    TicketDetail,
    TicketPage,
    TicketQueueQuery,
)

blueprint = ApiBlueprint("support")


@blueprint.get("/tickets")
def list_tickets(query: PageQuery) -> TicketPage:
    return service.list_own_tickets(get_current_user(), query)


@blueprint.post("/tickets", status=201)
def create_ticket(body: NewTicket) -> TicketDetail:
    return service.describe_ticket_detail(service.create_ticket(get_current_user(), body))


@blueprint.get("/tickets/<uuid:id>")
def get_ticket(path: IdPath) -> TicketDetail:
    return service.describe_ticket_detail(service.load_ticket(path.id, get_current_user()))


@blueprint.post("/tickets/<uuid:id>/messages")
def add_ticket_message(path: IdPath, body: NewTicketMessage) -> None:
    service.add_member_message(service.load_ticket(path.id, get_current_user(), lock=True), body)


@blueprint.post("/tickets/<uuid:id>/close")
def close_ticket(path: IdPath) -> None:
    service.close_ticket(service.load_ticket(path.id, get_current_user(), lock=True))


@blueprint.get("/staff/tickets", access=Access.STAFF)
def list_ticket_queue(query: TicketQueueQuery) -> TicketPage:
    return service.list_ticket_queue(query)


@blueprint.get("/staff/tickets/<uuid:id>", access=Access.STAFF)
def get_member_ticket(path: IdPath) -> TicketDetail:
    return service.describe_ticket_detail(service.load_ticket(path.id, owner=None))


@blueprint.post("/staff/tickets/<uuid:id>/messages", access=Access.STAFF)
def reply_to_member_ticket(path: IdPath, body: StaffTicketReply) -> None:
    service.add_staff_reply(service.load_ticket(path.id, owner=None, lock=True), body)


@blueprint.post("/staff/tickets/<uuid:id>/close", access=Access.STAFF)
def close_member_ticket(path: IdPath) -> None:
    service.close_ticket(service.load_ticket(path.id, owner=None, lock=True))
