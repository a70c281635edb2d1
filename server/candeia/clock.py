from datetime import UTC, date, datetime

from candeia.config import get_settings


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_publisher_date() -> date:
    return datetime.now(get_settings().publisher_time_zone).date()
