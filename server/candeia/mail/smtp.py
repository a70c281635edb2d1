import smtplib
import ssl

from flask_mail import Connection, Mail, Message

SMTP_TIMEOUT_SECONDS = 15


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
