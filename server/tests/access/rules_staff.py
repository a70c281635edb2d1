from candeia.accounts.access import Access
from tests.access.rule import Rule
from tests.support.tickets import build_message, create_ticket

STAFF_ROUTES = (
    "GET /staff/queue-counts",
    "GET /staff/actions",
    "GET /staff/members",
    "GET /staff/members/<uuid:id>",
    "PUT /staff/members/<uuid:id>/suspension",
    "DELETE /staff/members/<uuid:id>/suspension",
    "GET /staff/tickets",
    "GET /staff/tickets/<uuid:id>",
    "POST /staff/tickets/<uuid:id>/messages",
    "POST /staff/tickets/<uuid:id>/close",
    "GET /staff/reports",
    "POST /staff/reports/<target_type>/<uuid:id>/restore",
    "POST /staff/reports/<target_type>/<uuid:id>/remove",
    "GET /staff/deletion-requests",
    "POST /staff/deletion-requests/<uuid:id>/complete",
)

RULES = {
    **dict.fromkeys(STAFF_ROUTES, Rule(Access.STAFF)),
    "PUT /me/password": Rule(Access.ACTIVE_PLAN),
    "GET /me/deletion-request": Rule(Access.SIGNED_IN),
    "POST /me/deletion-request": Rule(Access.SIGNED_IN),
    "DELETE /me/deletion-request": Rule(Access.SIGNED_IN),
    "GET /auth/delete-account": Rule(Access.PUBLIC),
    "POST /auth/delete-account": Rule(Access.PUBLIC),
    "GET /tickets": Rule(Access.ACTIVE_PLAN),
    "POST /tickets": Rule(Access.ACTIVE_PLAN),
    "GET /tickets/<uuid:id>": Rule(Access.ACTIVE_PLAN, create_ticket),
    "POST /tickets/<uuid:id>/messages": Rule(
        Access.ACTIVE_PLAN, lambda owner: f"{create_ticket(owner)}/messages", build_message()
    ),
    "POST /tickets/<uuid:id>/close": Rule(
        Access.ACTIVE_PLAN, lambda owner: f"{create_ticket(owner)}/close"
    ),
}
