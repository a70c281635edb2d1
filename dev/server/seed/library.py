from sqlalchemy import select

from candeia.accounts.models import PlanStatus, Role
from candeia.database import db
from candeia.library.importer import import_lessons, read_lessons
from candeia.library.models import LibraryItemRow
from candeia.library.service import replace_entitlements
from dev.server.seed.context import DEV_DIRECTORY, SeedContext


def seed_library(context: SeedContext) -> None:
    import_lessons(read_lessons(DEV_DIRECTORY / "library" / context.language))
    item_ids = list(db.session.scalars(select(LibraryItemRow.id)))
    for user in context.users.values():
        if user.plan_status is PlanStatus.ACTIVE or user.role is Role.STAFF:
            replace_entitlements(user.id, item_ids)
