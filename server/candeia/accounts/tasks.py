from sqlalchemy import select, update

from candeia.accounts.models import PlanStatus, User
from candeia.accounts.password_reset import create_reset_token
from candeia.accounts.signals import access_changed
from candeia.accounts.wording import RESET_WORDING
from candeia.clock import get_publisher_date
from candeia.config import get_settings
from candeia.database import commit_transaction, db
from candeia.jobs import retrying_task
from candeia.mail.messages import MailContent, send_mail


@retrying_task
def send_reset_mail(email: str) -> None:
    """Look the address up here, so the request is the same for known and unknown addresses.

    It bypasses the outbox, which would store the token.
    """
    user = db.session.scalar(select(User).where(User.email == email))
    if user is None:
        return
    token = create_reset_token(user)
    commit_transaction()
    wording = RESET_WORDING[user.language]
    content = MailContent(
        subject=wording["mail_subject"],
        paragraphs=[wording["mail_body"]],
        action_label=wording["mail_action"],
        action_url=f"{get_settings().public_url.rstrip('/')}/auth/new-password?token={token}",
        footer_paragraphs=[wording["mail_footer"]],
    )
    send_mail(user.email, user.language, content)


@retrying_task
def expire_plans() -> None:
    expired_user_ids = db.session.scalars(
        update(User)
        .where(User.plan_status == PlanStatus.ACTIVE, User.plan_ends_at < get_publisher_date())
        .values(plan_status=PlanStatus.EXPIRED)
        .returning(User.id)
    ).all()
    for user_id in expired_user_ids:
        access_changed.send(user_id)
    commit_transaction()
