from uuid import UUID

from candeia.accounts.models import User
from candeia.database import db
from candeia.jobs import retrying_task
from candeia.mail import MailContent, send_mail
from candeia.villas.events import VillaEvent
from candeia.villas.wording import DECISION_BODIES, DECISION_SUBJECTS


@retrying_task
def send_decision_mail(user_id: str, event: str, villa_name: str, reason: str | None) -> None:
    user = db.session.get(User, UUID(user_id))
    if user is None:
        return
    subject = DECISION_SUBJECTS[user.language][VillaEvent(event)].format(name=villa_name)
    paragraphs = [*([reason] if reason else []), DECISION_BODIES[user.language]]
    send_mail(user.email, user.language, MailContent(subject, paragraphs))
