from candeia.accounts.access import Access
from tests.access.rule import Rule
from tests.support.notifications import list_notifications, notify

MEMBER = Rule(Access.ACTIVE_PLAN)
ANY_MEMBER = Rule(Access.ACTIVE_PLAN, shared_because="members see each other's profiles")


def build_notification_url(owner):
    notify(owner)
    return f"/notifications/{list_notifications(owner)[0]['id']}/read"


RULES = {
    "GET /notifications": MEMBER,
    "PUT /notifications/read": MEMBER,
    "PUT /notifications/<uuid:id>/read": Rule(Access.ACTIVE_PLAN, build_notification_url),
    "GET /me/unread-counts": MEMBER,
    "GET /me/notification-settings": MEMBER,
    "PUT /me/notification-settings": MEMBER,
    "GET /me/blocks": MEMBER,
    "PUT /members/<uuid:id>/block": ANY_MEMBER,
    "DELETE /members/<uuid:id>/block": ANY_MEMBER,
}
