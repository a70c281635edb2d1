"""The daily limit. A request is deducted first and refunded if it fails, so none can exceed it."""

from flask import g
from flask_limiter import RateLimitExceeded, RequestLimit

from candeia.accounts.access import get_current_user
from candeia.clock import get_publisher_date
from candeia.errors import ApiError
from candeia.rate_limits import limiter

DAILY_REQUEST_LIMIT = 50


def deduct_request() -> RequestLimit:
    counter = _apply_cost(1)
    if counter.breached:
        refund_request(counter)
        message = f"Daily limit reached: {DAILY_REQUEST_LIMIT} requests a day"
        raise ApiError(429, "daily_limit_reached", message)
    return counter


def refund_request(counter: RequestLimit) -> None:
    limiter.limiter.hit(counter.limit, *counter.request_args, cost=-1)


def count_remaining_requests() -> int:
    return _apply_cost(0).remaining


def _apply_cost(cost: int) -> RequestLimit:
    # The limiter registers a limit per call site, shared by all requests, so `g` holds the cost.
    g.assistant_request_cost = cost
    try:
        with limiter.shared_limit(
            f"{DAILY_REQUEST_LIMIT}/day",
            scope="assistant",
            key_func=_build_quota_key,
            cost=lambda: g.assistant_request_cost,
        ):
            return limiter.current_limits[-1]
    except RateLimitExceeded:
        return limiter.current_limits[-1]


def _build_quota_key() -> str:
    """A limiter's day starts at its first request; the date in the key makes it a calendar day."""
    return f"{get_current_user().id}/{get_publisher_date()}"
