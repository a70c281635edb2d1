from candeia.accounts.access import Access
from tests.access.rule import Rule
from tests.support.clients import create_member
from tests.support.villas import (
    VILLA_UPDATE,
    build_meeting,
    create_meeting,
    create_villa,
    request_to_join,
)


def build_meeting_url(owner):
    return create_meeting(owner, create_villa(owner))


def build_decision_rule(decision):
    def build_url(owner):
        return f"{request_to_join(create_member(owner.app), create_villa(owner))}/{decision}"

    return Rule(Access.ACTIVE_PLAN, build_url)


VILLA = "/villas/<uuid:id>"
ITEM = "<uuid:item_id>"

RULES = {
    "GET /villas": Rule(Access.ACTIVE_PLAN),
    "GET /me/villas": Rule(Access.ACTIVE_PLAN),
    f"GET {VILLA}": Rule(Access.ACTIVE_PLAN, shared_because="details are for members only"),
    f"PUT {VILLA}": Rule(Access.ACTIVE_PLAN, create_villa, VILLA_UPDATE),
    f"POST {VILLA}/close": Rule(Access.ACTIVE_PLAN, lambda owner: f"{create_villa(owner)}/close"),
    f"PUT {VILLA}/meetings/{ITEM}": Rule(Access.ACTIVE_PLAN, build_meeting_url, build_meeting()),
    f"DELETE {VILLA}/meetings/{ITEM}": Rule(Access.ACTIVE_PLAN, build_meeting_url),
    f"DELETE {VILLA}/members/{ITEM}": Rule(
        Access.ACTIVE_PLAN, lambda owner: f"{create_villa(owner)}/members/{owner.id}"
    ),
    f"POST {VILLA}/join-requests": Rule(Access.ACTIVE_PLAN, shared_because="anyone may ask"),
    f"DELETE {VILLA}/join-requests": Rule(
        Access.ACTIVE_PLAN, shared_because="it withdraws only the caller's request"
    ),
    f"GET {VILLA}/join-requests": Rule(
        Access.ACTIVE_PLAN, lambda owner: f"{create_villa(owner)}/join-requests"
    ),
    f"POST {VILLA}/join-requests/{ITEM}/approve": build_decision_rule("approve"),
    f"POST {VILLA}/join-requests/{ITEM}/decline": build_decision_rule("decline"),
    "POST /coordinator-applications": Rule(Access.ACTIVE_PLAN),
    "GET /staff/coordinator-applications": Rule(Access.STAFF),
    "POST /staff/coordinator-applications/<uuid:id>/approve": Rule(Access.STAFF),
    "POST /staff/coordinator-applications/<uuid:id>/reject": Rule(Access.STAFF),
}
