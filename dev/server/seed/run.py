from sqlalchemy import select

from candeia.accounts.models import User
from candeia.clock import get_publisher_date
from candeia.database import commit_transaction, db
from candeia.schemas import Language
from dev.server.seed.accounts import seed_accounts
from dev.server.seed.community import seed_community
from dev.server.seed.context import SeedContext
from dev.server.seed.library import seed_library
from dev.server.seed.plan import seed_plan
from dev.server.seed.records import seed_records
from dev.server.seed.support import seed_support
from dev.server.seed.villas import seed_villas

SEED_STEPS = (
    seed_accounts,
    seed_records,
    seed_library,
    seed_plan,
    seed_community,
    seed_villas,
    seed_support,
)


def seed_database(language: Language) -> None:
    """Fill an empty database with a sample community, dated relative to today."""
    if db.session.scalar(select(User.id).limit(1)) is not None:
        return
    context = SeedContext(language=language, today=get_publisher_date())
    for seed_step in SEED_STEPS:
        seed_step(context)
    commit_transaction()
