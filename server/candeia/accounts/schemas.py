import unicodedata
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BeforeValidator, Field, StrictBool, field_validator
from pydantic_core import PydanticCustomError

from candeia.accounts.models import PlanStatus, Role
from candeia.pagination import Page, PageQuery
from candeia.regions.schemas import GeoPoint
from candeia.regions.service import RegionId
from candeia.schemas import (
    ApiModel,
    Language,
    Line,
    OptionalRequestModel,
    RequestModel,
    check_characters,
)

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_EMAIL_LENGTH = 254
MAX_DISPLAY_NAME_LENGTH = 60


def normalize_email(value: str) -> str:
    try:
        return validate_email(value, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "not a valid email address") from error


def normalize_password(value: object) -> object:
    """Compose accents, which keyboards encode in either form. Spaces are significant."""
    if not isinstance(value, str):
        return value
    check_characters(value)
    return unicodedata.normalize("NFC", value)


Email = Annotated[Line, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)]
Password = Annotated[
    str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH), BeforeValidator(normalize_password)
]
NewPassword = Annotated[
    str,
    Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH),
    BeforeValidator(normalize_password),
]


class SignInRequest(RequestModel):
    email: Email
    password: Password


class NewCredentials(RequestModel):
    email: Email
    password: NewPassword


class SignUpRequest(NewCredentials):
    accepts_terms: StrictBool

    @field_validator("accepts_terms")
    @classmethod
    def check_terms_accepted(cls, value: bool) -> bool:
        if not value:
            raise PydanticCustomError("terms_not_accepted", "must be true")
        return value


class PasswordResetRequest(RequestModel):
    email: Email


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class PublisherInfo(ApiModel):
    support_email: str
    terms_url: str
    privacy_url: str


class Account(ApiModel):
    id: UUID
    email: str
    display_name: str
    region_id: str | None
    region: str | None
    geo: GeoPoint | None
    language: Language
    role: Role
    plan_status: PlanStatus
    plan_ends_at: date | None
    push_token: str | None
    has_completed_onboarding: bool
    created_at: datetime


class AccountUpdate(OptionalRequestModel):
    """An omitted field keeps its value. Only `regionId` and `pushToken` can be set to null."""

    display_name: Line | None = Field(None, min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)
    region_id: RegionId | None = None
    language: Language | None = None
    push_token: Line | None = Field(None, max_length=4096)
    has_completed_onboarding: bool | None = None

    @field_validator("display_name", "language", "has_completed_onboarding")
    @classmethod
    def check_not_null(cls, value: object) -> object:
        if value is None:
            raise PydanticCustomError("required", "must not be null")
        return value


class PlanUpdate(RequestModel):
    plan_status: PlanStatus
    plan_ends_at: date | None = None


class PasswordChange(RequestModel):
    current_password: Password
    new_password: NewPassword


class StaffMember(ApiModel):
    """An account as staff see it."""

    id: UUID
    email: str
    display_name: str
    region: str | None
    role: Role
    plan_status: PlanStatus
    plan_ends_at: date | None
    is_suspended: bool
    created_at: datetime


class StaffMemberPage(Page[StaffMember]):
    pass


class MemberSearchQuery(PageQuery):
    query: Line = Field(default="", max_length=100)
