import re
from pathlib import Path
from zoneinfo import ZoneInfo

from flask import current_app
from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    database_statement_timeout_seconds: int = Field(default=20, ge=1)
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    public_url: str
    mail_sender: str
    support_email: str
    terms_url: str
    privacy_url: str
    publisher_time_zone: ZoneInfo = ZoneInfo("America/Sao_Paulo")
    auth_address_rate_limit: str = "60/minute;600/hour"
    home_method_module_pattern: re.Pattern[str] = re.compile(
        r"home method|metodo (do lar|de casa|da casa|em casa|caseiro|domestico|domiciliar)"
    )
    """Searched for in each module's name, in lower case and without accents."""
    assistant_model_url: HttpUrl | None = None
    assistant_model_name: str = "default"
    assistant_model_api_key: SecretStr | None = None
    # The upper bound is below the app's timeout, so that the app outwaits a slow model.
    assistant_model_timeout_seconds: float = Field(default=30, gt=0, le=50)


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
