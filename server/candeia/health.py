from sqlalchemy import select

from candeia.accounts.access import Access
from candeia.database import db
from candeia.routing import ApiBlueprint

blueprint = ApiBlueprint("health")


@blueprint.get("/health/live", access=Access.PUBLIC)
def check_liveness() -> None:
    """Answer 204 while the process runs. The app probes this route to detect connectivity."""


@blueprint.get("/health/ready", access=Access.PUBLIC)
def check_readiness() -> None:
    """Answer 503 without the database. Redis and SMTP do not count: records sync without them."""
    db.session.execute(select(1))
