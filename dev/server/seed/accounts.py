import json
from functools import cache

from candeia.accounts.models import PlanStatus, Role, User
from candeia.accounts.passwords import hash_password
from candeia.database import db
from dev.server.seed.context import DEV_DIRECTORY, SeedContext

LONDRINA = "4113700"
# key, display name, region, role, plan status
_PROFILES = (
    ("member", "Ana Souza", LONDRINA, Role.MEMBER, PlanStatus.ACTIVE),
    ("newMember", "", None, Role.MEMBER, PlanStatus.ACTIVE),
    ("expiredMember", "Beatriz Nunes", "4106902", Role.MEMBER, PlanStatus.EXPIRED),
    ("noPlanMember", "", None, Role.MEMBER, PlanStatus.NONE),
    ("coordinator", "Helena Lima", LONDRINA, Role.COORDINATOR, PlanStatus.ACTIVE),
    ("staff", "Rita Almeida", "3550308", Role.STAFF, PlanStatus.NONE),
    ("marina", "Marina Costa", LONDRINA, Role.MEMBER, PlanStatus.ACTIVE),
    ("julia", "Júlia Ramos", "2611606", Role.MEMBER, PlanStatus.ACTIVE),
    ("paulo", "Paulo Mendes", "3106200", Role.MEMBER, PlanStatus.ACTIVE),
    ("teresa", "Teresa Carvalho", "4103701", Role.MEMBER, PlanStatus.ACTIVE),
    ("lucia", "Lúcia Ferreira", "4101507", Role.MEMBER, PlanStatus.ACTIVE),
    ("davi", "Davi Rocha", "4109807", Role.MEMBER, PlanStatus.ACTIVE),
)

_hash_password_once = cache(hash_password)


def seed_accounts(context: SeedContext) -> None:
    logins = json.loads((DEV_DIRECTORY / "accounts.json").read_text())
    end_dates = {
        PlanStatus.ACTIVE: context.today.replace(month=12, day=31),
        PlanStatus.EXPIRED: context.get_date(-12),
    }
    for key, display_name, region_id, role, plan_status in _PROFILES:
        login = logins.get(key, logins["member"] | {"email": f"{key}@example.com"})
        context.users[key] = User(
            email=login["email"],
            password_hash=_hash_password_once(login["password"]),
            display_name=display_name,
            region_id=region_id,
            language=context.language,
            role=role,
            plan_status=plan_status,
            plan_ends_at=end_dates.get(plan_status),
            has_completed_onboarding=bool(display_name),
        )
    db.session.add_all(context.users.values())
    db.session.flush()
