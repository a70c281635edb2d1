from candeia.accounts.access import Access
from tests.access.rule import Rule
from tests.support.clients import create_member
from tests.support.community import create_comment, create_post, create_question, open_conversation
from tests.support.notifications import list_notifications, notify

MEMBER = Rule(Access.ACTIVE_PLAN)
ANY_MEMBER = Rule(Access.ACTIVE_PLAN, shared_because="members see each other's profiles")
ANY_POST = Rule(Access.ACTIVE_PLAN, shared_because="members see each other's posts")
ANY_GROUP = Rule(Access.ACTIVE_PLAN, shared_because="groups are open to every member")


def build_answer_url(owner):
    return f"/comments/{create_comment(owner, create_question(owner))}"


def build_conversation_rule(suffix="", body=None):
    return Rule(
        Access.ACTIVE_PLAN,
        lambda owner: (
            f"/conversations/{open_conversation(owner, create_member(owner.app))}{suffix}"
        ),
        body,
    )


def build_notification_url(owner):
    notify(owner)
    return f"/notifications/{list_notifications(owner)[0]['id']}/read"


ASKER = Rule(Access.ACTIVE_PLAN, lambda owner: f"{build_answer_url(owner)}/helpful")

RULES = {
    "GET /posts": MEMBER,
    "POST /posts": MEMBER,
    "GET /posts/<uuid:id>": ANY_POST,
    "DELETE /posts/<uuid:id>": Rule(
        Access.ACTIVE_PLAN, lambda owner: f"/posts/{create_post(owner)}"
    ),
    "PUT /posts/<uuid:id>/like": ANY_POST,
    "DELETE /posts/<uuid:id>/like": ANY_POST,
    "GET /posts/<uuid:id>/comments": ANY_POST,
    "POST /posts/<uuid:id>/comments": ANY_POST,
    "DELETE /comments/<uuid:id>": Rule(Access.ACTIVE_PLAN, build_answer_url),
    "PUT /comments/<uuid:id>/helpful": ASKER,
    "DELETE /comments/<uuid:id>/helpful": ASKER,
    "GET /groups": MEMBER,
    "PUT /groups/<uuid:id>/membership": ANY_GROUP,
    "DELETE /groups/<uuid:id>/membership": ANY_GROUP,
    "GET /members/<uuid:id>": ANY_MEMBER,
    "GET /conversations": MEMBER,
    "POST /conversations": MEMBER,
    "GET /conversations/<uuid:id>": build_conversation_rule(),
    "GET /conversations/<uuid:id>/messages": build_conversation_rule("/messages"),
    "PUT /conversations/<uuid:id>/read": build_conversation_rule(
        "/read", {"sentAt": "2027-03-10T12:00:00Z"}
    ),
    "POST /reports": MEMBER,
    "GET /achievements": MEMBER,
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
