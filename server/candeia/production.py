"""The production entry point. It refuses to start while a required variable is missing."""

from pydantic import Field, SecretStr
from pydantic_settings import SettingsConfigDict

from candeia.app import create_app
from candeia.config import Settings
from candeia.logs import configure_logging, init_request_logs
from candeia.mail.smtp import SmtpMailer
from candeia.proxy import init_proxy
from candeia.services import REDIS_TIMEOUTS, Services


class ProductionSettings(Settings):
    # Without `hide_input_in_errors`, the error for a missing variable prints the others' values.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    public_url: str = Field(pattern="^https://")
    trusted_proxy_count: int = Field(ge=0)
    redis_url: str = Field(pattern="^rediss?://")
    smtp_host: str
    smtp_port: int = 587
    smtp_use_tls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None


settings = ProductionSettings()
configure_logging()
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
        celery_config={
            "broker_url": settings.redis_url,
            # A request publishes tasks, so it must not wait for a broker that is down.
            "broker_transport_options": {"max_retries": 0, **REDIS_TIMEOUTS},
            "task_publish_retry_policy": {"max_retries": 1},
            "broker_connection_max_retries": None,
        },
        rate_limit_storage_url=settings.redis_url,
        socket_message_queue_url=settings.redis_url,
    ),
)
init_request_logs(app)
init_proxy(app, settings.trusted_proxy_count)
celery = app.extensions["celery"]
