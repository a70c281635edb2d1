from candeia.accounts.access import Access
from tests.access.rule import Rule

RULES = {
    "GET /static/<path:filename>": Rule(Access.PUBLIC),
    "GET /health/live": Rule(Access.PUBLIC),
    "GET /health/ready": Rule(Access.PUBLIC),
    "GET /auth/publisher": Rule(Access.PUBLIC),
    "POST /auth/signup": Rule(Access.PUBLIC),
    "POST /auth/signin": Rule(Access.PUBLIC),
    "POST /auth/refresh": Rule(Access.SIGNED_IN),
    "POST /auth/signout": Rule(Access.SIGNED_IN),
    "POST /auth/reset": Rule(Access.PUBLIC),
    "GET /auth/new-password": Rule(Access.PUBLIC),
    "POST /auth/new-password": Rule(Access.PUBLIC),
    "GET /me": Rule(Access.SIGNED_IN),
    "PATCH /me": Rule(Access.ACTIVE_PLAN),
    "GET /regions": Rule(Access.ACTIVE_PLAN),
    "PUT /staff/members/<uuid:id>/plan": Rule(Access.STAFF),
}
