from candeia.accounts.access import Access
from tests.access.rule import Rule
from tests.support.library import build_file_url, import_illustrated_lesson

RULES = {
    "GET /library/items": Rule(Access.ACTIVE_PLAN),
    "GET /library/search": Rule(Access.ACTIVE_PLAN),
    "GET /library/items/<uuid:id>/content": Rule(
        Access.ACTIVE_PLAN, lambda owner: import_illustrated_lesson(owner)["item"]["contentPath"]
    ),
    "GET /library/items/<uuid:id>/files/<name>": Rule(
        Access.ACTIVE_PLAN, lambda owner: build_file_url(import_illustrated_lesson(owner), 0)
    ),
    "GET /staff/library-items": Rule(Access.STAFF),
    "GET /staff/members/<uuid:id>/entitlements": Rule(Access.STAFF),
    "PUT /staff/members/<uuid:id>/entitlements": Rule(Access.STAFF),
    "POST /assistant": Rule(Access.ACTIVE_PLAN),
    "GET /assistant/history": Rule(Access.ACTIVE_PLAN),
    "DELETE /assistant/history": Rule(Access.ACTIVE_PLAN),
}
