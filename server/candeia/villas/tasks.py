from uuid import UUID

from celery import shared_task

from candeia.accounts.models import User
from candeia.database import db
from candeia.mail import MailContent, send_mail
from candeia.villas.events import VillaEvent
from candeia.villas.wording import DECISION_BODIES, DECISION_SUBJECTS


@shared_task(autoretry_for=(OSError,), retry_backoff=True, max_retries=8)
def send_decision_mail(user_id: str, event: str, villa_name: str, reason: str | None) -> None:
    user = db.session.get(User, UUID(user_id))
    if user is None:
        return
    subject = DECISION_SUBJECTS[user.language][VillaEvent(event)].format(name=villa_name)
    paragraphs = [*([reason] if reason else []), DECISION_BODIES[user.language]]
    send_mail(user.email, user.language, MailContent(subject, paragraphs))
