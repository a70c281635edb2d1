import smtplib
import ssl
from dataclasses import dataclass, field

from flask import render_template
from flask_mail import Connection, Mail, Message

from candeia.config import get_settings
from candeia.schemas import Language
from candeia.services import get_services

SMTP_TIMEOUT_SECONDS = 15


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


class _VerifiedConnection(Connection):
    """Adds the timeout and the certificate check that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


class SmtpMailer:
    def __init__(
        self, *, host: str, port: int, use_tls: bool, username: str | None, password: str | None
    ) -> None:
        self._mail = Mail().init_mail(
            {
                "MAIL_SERVER": host,
                "MAIL_PORT": port,
                "MAIL_USE_TLS": use_tls,
                "MAIL_USERNAME": username,
                "MAIL_PASSWORD": password,
            }
        )

    def send(self, message: Message) -> None:
        with _VerifiedConnection(self._mail) as connection:  # type: ignore[arg-type]
            connection.send(message)
