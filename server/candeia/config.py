from pathlib import Path
from zoneinfo import ZoneInfo

from flask import current_app
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    public_url: str
    mail_sender: str
    support_email: str
    terms_url: str
    privacy_url: str
    publisher_time_zone: ZoneInfo = ZoneInfo("America/Sao_Paulo")
    auth_address_rate_limit: str = "60/minute;600/hour"


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
