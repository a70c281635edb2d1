from dataclasses import dataclass, field

from flask import render_template
from flask_mail import Message

from candeia.config import get_settings
from candeia.schemas import Language
from candeia.services import get_services


@dataclass(frozen=True)
class MailContent:
    subject: str
    paragraphs: list[str]
    action_label: str | None = None
    action_url: str | None = None
    footer_paragraphs: list[str] = field(default_factory=list)


def send_mail(recipient: str, language: Language, content: MailContent) -> None:
    """Send `content` in the shared layout. Call it from a task, never from a request."""
    context = {"content": content, "language": language}
    message = Message(
        subject=" ".join(content.subject.split()),
        sender=get_settings().mail_sender,
        recipients=[recipient],
        body=render_template("mail.txt", **context),
        html=render_template("mail.html", **context),
    )
    get_services().mailer.send(message)
