from candeia.accounts.access import Access
from candeia.routing import ApiBlueprint

blueprint = ApiBlueprint("health")


@blueprint.get("/health/live", access=Access.PUBLIC)
def check_liveness() -> None:
    """Answer 204 while the process runs. The app probes this route to detect connectivity."""
