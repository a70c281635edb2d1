from datetime import date
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from candeia.accounts.models import PlanStatus, Role, User
from candeia.accounts.passwords import hash_password
from candeia.accounts.schemas import Account, AccountUpdate, NewCredentials
from candeia.accounts.signals import access_changed
from candeia.clock import get_current_time, get_publisher_date
from candeia.database import db
from candeia.errors import ApiError, FieldError, NotFoundError
from candeia.regions.service import find_region
from candeia.schemas import Language


def create_user(credentials: NewCredentials, role: Role, language: Language) -> User:
    statement = insert(User).values(
        email=credentials.email,
        password_hash=hash_password(credentials.password),
        role=role,
        language=language,
        terms_accepted_at=get_current_time(),
    )
    user = db.session.scalar(statement.on_conflict_do_nothing().returning(User))
    if user is None:
        raise ApiError(409, "email_taken", "email is already registered", {"email": "email_taken"})
    return user


def get_user(user_id: UUID) -> User:
    user = db.session.get(User, user_id)
    if user is None:
        raise NotFoundError("member", user_id)
    return user


def update_user(user: User, update: AccountUpdate) -> None:
    for field_name in update.model_fields_set:
        setattr(user, field_name, getattr(update, field_name))


def set_plan(user: User, status: PlanStatus, end_date: date | None) -> None:
    if status is PlanStatus.ACTIVE and end_date is not None and end_date < get_publisher_date():
        raise FieldError("planEndsAt", "date_in_past", f"an active plan cannot end on {end_date}")
    user.plan_status = status
    user.plan_ends_at = end_date
    access_changed.send(user.id)


def describe_account(user: User) -> Account:
    region = find_region(user.region_id)
    return Account(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        region_id=user.region_id,
        region=region.label if region else None,
        geo=region.geo if region else None,
        language=user.language,
        role=user.role,
        plan_status=user.current_plan_status,
        plan_ends_at=user.plan_ends_at,
        push_token=user.push_token,
        has_completed_onboarding=user.has_completed_onboarding,
        created_at=user.created_at,
    )
