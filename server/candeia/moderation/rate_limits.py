"""Limits per member, set well above what a person types."""

from uuid import UUID

from flask_limiter import RateLimitExceeded

from candeia.errors import ApiError
from candeia.rate_limits import limiter

POST_LIMIT = "30/minute;300/hour"
COMMENT_LIMIT = "60/minute;600/hour"
MESSAGE_LIMIT = "120/minute;2000/hour"
REPORT_LIMIT = "30/minute;200/hour"


def check_member_rate_limit(member_id: UUID, action: str, limit: str) -> None:
    """Call it after an insert, which a refusal rolls back, so that a retry is not counted."""
    try:
        with limiter.shared_limit(limit, scope=action, key_func=lambda: str(member_id)):
            return
    except RateLimitExceeded as error:
        raise ApiError(429, "rate_limited", f"{action} limit is {error.description}") from error
