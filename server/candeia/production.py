"""The production entry point. It refuses to start while a required variable is missing."""

from pydantic import SecretStr

from candeia.app import create_app
from candeia.config import Settings
from candeia.mail import SmtpMailer
from candeia.services import Services


class ProductionSettings(Settings):
    redis_url: str
    smtp_host: str
    smtp_port: int = 587
    smtp_use_tls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None


settings = ProductionSettings()
app = create_app(
    settings,
    Services(
        mailer=SmtpMailer(
            host=settings.smtp_host,
            port=settings.smtp_port,
            use_tls=settings.smtp_use_tls,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        ),
        celery_config={"broker_url": settings.redis_url},
        rate_limit_storage_url=settings.redis_url,
        socket_message_queue_url=settings.redis_url,
    ),
)
celery = app.extensions["celery"]
