from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import Computed, Index
from sqlalchemy.orm import Mapped, mapped_column

from candeia.clock import get_publisher_date
from candeia.database import Base, CreationTime, PrimaryKey, UserReference, declare_substring_index
from candeia.schemas import Language


class Role(StrEnum):
    MEMBER = "member"
    COORDINATOR = "coordinator"
    STAFF = "staff"


class PlanStatus(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"
    NONE = "none"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index("ix_users_suspended", "id", postgresql_where="suspended_at IS NOT NULL"),
        declare_substring_index("search_text"),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str] = mapped_column(default="")
    region_id: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    role: Mapped[Role] = mapped_column(default=Role.MEMBER, index=True)
    plan_status: Mapped[PlanStatus] = mapped_column(default=PlanStatus.NONE)
    plan_ends_at: Mapped[date | None]
    push_token: Mapped[str | None]
    has_completed_onboarding: Mapped[bool] = mapped_column(default=False)
    terms_accepted_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    # The name and email in the form of `fold_text`.
    search_text: Mapped[str] = mapped_column(
        Computed(
            "lower(regexp_replace(normalize(display_name || ' ' || email, NFD), "
            r"'[\u0300-\u036f]', '', 'g'))",
            persisted=True,
        ),
        deferred=True,
    )

    @property
    def current_plan_status(self) -> PlanStatus:
        """`plan_status`, corrected for an end date that the expiry job has not yet processed."""
        has_ended = self.plan_ends_at is not None and self.plan_ends_at < get_publisher_date()
        if self.plan_status is PlanStatus.ACTIVE and has_ended:
            return PlanStatus.EXPIRED
        return self.plan_status

    @property
    def passes_plan_gate(self) -> bool:
        return self.role is Role.STAFF or self.current_plan_status is PlanStatus.ACTIVE


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    created_at: Mapped[CreationTime]


class PasswordResetToken(Base):
    __tablename__ = "password_reset_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(index=True)
    expires_at: Mapped[datetime]
