from candeia.accounts.access import get_current_user
from candeia.database import db
from candeia.errors import NotFoundError
from candeia.notifications import service
from candeia.notifications.models import NotificationRow
from candeia.notifications.schemas import NotificationPage, NotificationSettings, UnreadCounts
from candeia.notifications.unread import count_unread
from candeia.pagination import PageQuery
from candeia.routing import ApiBlueprint
from candeia.schemas import IdPath

blueprint = ApiBlueprint("notifications")


@blueprint.get("/notifications")
def list_notifications(query: PageQuery) -> NotificationPage:
    return service.list_notifications(get_current_user().id, query)


@blueprint.put("/notifications/read")
def mark_all_notifications_read() -> None:
    service.mark_notifications_read(get_current_user().id)


@blueprint.put("/notifications/<uuid:id>/read")
def mark_notification_read(path: IdPath) -> None:
    notification = db.session.get(NotificationRow, path.id)
    if notification is None or notification.user_id != get_current_user().id:
        raise NotFoundError("notification", path.id)
    service.mark_notifications_read(notification.user_id, NotificationRow.id == path.id)


@blueprint.get("/me/unread-counts")
def get_unread_counts() -> UnreadCounts:
    return count_unread(get_current_user().id)


@blueprint.get("/me/notification-settings")
def get_notification_settings() -> NotificationSettings:
    return NotificationSettings(disabled_types=service.load_disabled_types(get_current_user().id))


@blueprint.put("/me/notification-settings")
def set_notification_settings(body: NotificationSettings) -> NotificationSettings:
    service.set_disabled_types(get_current_user().id, body.disabled_types)
    return get_notification_settings()
