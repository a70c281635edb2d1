from collections.abc import Callable
from dataclasses import dataclass

from candeia.accounts.access import Access


@dataclass(frozen=True)
class Rule:
    """Who may call one route.

    `build_private_url(owner)` creates a resource that only `owner` may reach through this route
    and returns its URL, which must answer 404 to another member sending `body`. A member route
    with a path parameter needs either that or `shared_because`.
    """

    access: Access
    build_private_url: Callable | None = None
    body: dict | None = None
    shared_because: str | None = None
