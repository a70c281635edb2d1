"""The page that a password reset link opens."""

from flask import Blueprint, Response, request
from pydantic import TypeAdapter, ValidationError

from candeia.accounts.access import Access, require_access
from candeia.accounts.password_reset import lock_reset_token_user, replace_password
from candeia.accounts.schemas import NewPassword
from candeia.accounts.wording import RESET_WORDING
from candeia.database import commit_transaction
from candeia.pages import get_request_language, render_page
from candeia.schemas import Language

blueprint = Blueprint("reset_page", __name__)

_PASSWORD_ADAPTER = TypeAdapter(NewPassword)


@blueprint.route("/auth/new-password", methods=["GET", "POST"])
@require_access(Access.PUBLIC)
def handle_new_password() -> Response:
    user = lock_reset_token_user(request.args.get("token", ""))
    if user is None:
        return _render_outcome(get_request_language(), "expired", 410)
    if request.method != "POST":
        return _render_form(user.language, error_key=None)
    if request.form.get("password") != request.form.get("confirmation"):
        return _render_form(user.language, error_key="mismatch")
    try:
        password = _PASSWORD_ADAPTER.validate_python(request.form.get("password"))
    except ValidationError:
        return _render_form(user.language, error_key="invalid_length")
    replace_password(user, password)
    commit_transaction()
    return _render_outcome(user.language, "done", 200)


def _render_form(language: Language, error_key: str | None) -> Response:
    wording = RESET_WORDING[language]
    return render_page(
        "new_password.html",
        422 if error_key else 200,
        language=language,
        title=wording["form_title"],
        wording=wording,
        error=wording[error_key] if error_key else None,
    )


def _render_outcome(language: Language, outcome: str, status: int) -> Response:
    wording = RESET_WORDING[language]
    return render_page(
        "page.html",
        status,
        language=language,
        title=wording[f"{outcome}_title"],
        message=wording[f"{outcome}_body"],
        app_link_label=wording["open_app"],
    )
