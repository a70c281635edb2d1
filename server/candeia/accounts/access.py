"""Decides who may call a route."""

from collections.abc import Callable
from enum import Enum, auto
from typing import TypeVar
from uuid import UUID

from flask import current_app, g, request
from flask_jwt_extended import get_jwt, verify_jwt_in_request
from sqlalchemy import bindparam, select

from candeia.accounts.models import AuthSession, Role, User
from candeia.database import db
from candeia.errors import ApiError

View = TypeVar("View", bound=Callable[..., object])

_SESSION_USER = select(User).join(AuthSession).where(AuthSession.id == bindparam("session_id"))


class Access(Enum):
    PUBLIC = auto()
    SIGNED_IN = auto()
    ACTIVE_PLAN = auto()
    STAFF = auto()


def require_access(access: Access) -> Callable[[View], View]:
    """Override the default, `Access.ACTIVE_PLAN`, for one view."""

    def mark_view(view: View) -> View:
        view.__dict__["access"] = access
        return view

    return mark_view


def authorize_request() -> None:
    if request.endpoint in (None, "static") or request.method == "OPTIONS":
        return
    view = current_app.view_functions[str(request.endpoint)]
    access = getattr(view, "access", Access.ACTIVE_PLAN)
    if access is Access.PUBLIC:
        return
    verify_jwt_in_request()
    user = load_session_user(get_current_session_id())
    # For the request log, which cannot read `user` after a failed transaction has expired it.
    g.current_user_id = user.id
    if access is Access.STAFF and user.role is not Role.STAFF:
        raise ApiError(403, "staff_only", f"role is {user.role}; expected staff")
    if access is Access.ACTIVE_PLAN and not user.passes_plan_gate:
        raise ApiError(403, "plan_inactive", f"planStatus is {user.current_plan_status}")
    g.current_user = user


def load_session_user(session_id: UUID) -> User:
    user = db.session.scalar(_SESSION_USER, {"session_id": session_id})
    if user is None:
        raise ApiError(401, "unauthorized", "the token's session has been revoked")
    check_not_suspended(user)
    return user


def check_not_suspended(user: User) -> None:
    if user.suspended_at is not None:
        raise ApiError(403, "account_suspended", "the account is suspended")


def get_current_session_id() -> UUID:
    return UUID(get_jwt()["sid"])


def get_current_user() -> User:
    user: User = g.current_user
    return user
