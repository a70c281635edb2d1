from dataclasses import asdict
from uuid import uuid4

from candeia.accounts.models import User
from candeia.database import db, run_after_commit
from candeia.mail.messages import MailContent
from candeia.mail.models import QueuedMail
from candeia.mail.tasks import send_queued_mail


def queue_mail(recipient: User, content: MailContent) -> None:
    """Store the mail in the caller's transaction, so that it survives a Redis or SMTP outage."""
    mail = QueuedMail(id=uuid4(), recipient_id=recipient.id, content=asdict(content))
    db.session.add(mail)
    run_after_commit(lambda: send_queued_mail.delay(str(mail.id)))
