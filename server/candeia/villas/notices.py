"""Notifications about villas. They carry the villa's name, and never a meeting's details."""

from uuid import UUID

from sqlalchemy import select

from candeia.accounts.models import User
from candeia.database import db, run_after_commit
from candeia.notifications.models import NotificationType
from candeia.notifications.service import create_notification
from candeia.villas.events import VillaEvent
from candeia.villas.models import VillaMemberRow, VillaRow
from candeia.villas.tasks import send_decision_mail


def notify_coordinator(villa: VillaRow, applicant: User) -> None:
    create_notification(
        villa.coordinator_id,
        NotificationType.VILLA,
        f"/villas/{villa.id}/panel",
        actor=applicant,
        data={"event": VillaEvent.JOIN_REQUESTED, "villaName": villa.name},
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
        run_after_commit(lambda: send_decision_mail.delay(str(user_id), event, villa_name, reason))
