from candeia.config import get_settings
from candeia.rate_limits import limiter

SIGN_IN_LIMIT = "10/minute;50/hour"
RESET_LIMIT = "5/hour"


def check_auth_rate_limits(action: str, email: str, email_limit: str) -> None:
    """Count one attempt against the client's address and against `email`; raise 429 past either."""
    with (
        limiter.shared_limit(get_settings().auth_address_rate_limit, scope=f"{action}-address"),
        limiter.shared_limit(email_limit, scope=f"{action}-email", key_func=lambda: email),
    ):
        return
