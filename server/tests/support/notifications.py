from uuid import UUID

from candeia.accounts.service import get_user
from candeia.database import commit_transaction
from candeia.notifications.models import NotificationType
from candeia.notifications.service import create_notification


def notify(recipient, actor=None):
    with recipient.app.app_context():
        create_notification(
            UUID(recipient.id),
            NotificationType.VILLA,
            "/villas",
            actor=get_user(UUID(actor.id)) if actor else None,
            data={"event": "join_approved", "villaName": "Villa Ipê"},
        )
        commit_transaction()


def list_notifications(client, notification_type=None):
    items = client.get("/notifications").json["items"]
    return [item for item in items if notification_type in (None, item["type"])]


def get_unread_counts(client):
    return client.get("/me/unread-counts").json


def list_events(client, notification_type=None):
    return [item["data"]["event"] for item in list_notifications(client, notification_type)]
