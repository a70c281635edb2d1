from datetime import timedelta
from uuid import UUID

from celery import shared_task
from flask import current_app
from sqlalchemy import delete, select

from candeia.clock import get_current_time
from candeia.database import commit_transaction, db
from candeia.mail.messages import MailContent, send_mail
from candeia.mail.models import QueuedMail

# Ends the attempts for an address that SMTP always refuses.
MAX_QUEUED_DURATION = timedelta(days=7)


@shared_task
def send_queued_mail(mail_id: str) -> None:
    """A failure leaves the row for `drain_outbox`. The row lock prevents a concurrent send."""
    mail = db.session.get(QueuedMail, UUID(mail_id), with_for_update={"skip_locked": True})
    if mail is None:
        return
    send_mail(mail.recipient.email, mail.recipient.language, MailContent(**mail.content))
    db.session.delete(mail)
    commit_transaction()


@shared_task
def drain_outbox() -> None:
    is_expired = QueuedMail.created_at < get_current_time() - MAX_QUEUED_DURATION
    for mail_id in db.session.scalars(
        delete(QueuedMail).where(is_expired).returning(QueuedMail.id)
    ):
        current_app.logger.error("mail %s was not accepted in %s", mail_id, MAX_QUEUED_DURATION)
    queued_ids = db.session.scalars(select(QueuedMail.id).order_by(QueuedMail.created_at)).all()
    commit_transaction()
    for mail_id in queued_ids:
        send_queued_mail.delay(str(mail_id))
