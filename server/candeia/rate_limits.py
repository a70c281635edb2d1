from uuid import UUID

from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address

from candeia.errors import ApiError

limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True)


def check_member_rate_limit(member_id: UUID, action: str, limit: str) -> None:
    """Count one `action`, and raise 429 past `limit`, which rolls the transaction back.

    Where a retry is recognised, call it after that check, so that the retry is not counted.
    """
    try:
        with limiter.shared_limit(limit, scope=action, key_func=lambda: str(member_id)):
            return
    except RateLimitExceeded as error:
        raise ApiError(429, "rate_limited", f"{action} limit is {error.description}") from error
