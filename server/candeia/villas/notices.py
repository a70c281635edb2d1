"""Notifications about villas. They carry the villa's name, and never a meeting's details."""

from uuid import UUID

from sqlalchemy import select

from candeia.accounts.models import User
from candeia.database import db
from candeia.mail.messages import MailContent
from candeia.mail.outbox import queue_mail
from candeia.notifications.models import NotificationRow, NotificationType
from candeia.notifications.service import create_notification, delete_notifications
from candeia.villas.events import VillaEvent
from candeia.villas.models import VillaMemberRow, VillaRow
from candeia.villas.wording import DECISION_BODIES, DECISION_SUBJECTS


def notify_coordinator(villa: VillaRow, applicant: User) -> None:
    create_notification(
        villa.coordinator_id,
        NotificationType.VILLA,
        _build_panel_path(villa.id),
        actor=applicant,
        data={"event": VillaEvent.JOIN_REQUESTED, "villaName": villa.name},
    )


def delete_coordinator_notification(villa_id: UUID, applicant_id: UUID) -> None:
    delete_notifications(
        (NotificationRow.target_path == _build_panel_path(villa_id))
        & (NotificationRow.actor_id == applicant_id)
    )


def notify_members(villa: VillaRow, event: VillaEvent) -> None:
    statement = select(VillaMemberRow.user_id).where(
        VillaMemberRow.villa_id == villa.id, VillaMemberRow.user_id != villa.coordinator_id
    )
    data = {"event": event, "villaName": villa.name}
    for user_id in db.session.scalars(statement).all():
        create_notification(user_id, NotificationType.VILLA, f"/villas/{villa.id}", data=data)


def notify_decision(
    user_id: UUID, event: VillaEvent, villa_name: str, target_path: str, reason: str | None = None
) -> None:
    """A decision is mailed too, since nothing reaches a closed app."""
    data = {"event": event, "villaName": villa_name}
    if create_notification(user_id, NotificationType.VILLA, target_path, data=data):
        user = db.session.get_one(User, user_id)
        subject = DECISION_SUBJECTS[user.language][event].format(name=villa_name)
        body = DECISION_BODIES[user.language]
        queue_mail(user, MailContent(subject, [reason, body] if reason else [body]))


def _build_panel_path(villa_id: UUID) -> str:
    return f"/villas/{villa_id}/panel"
