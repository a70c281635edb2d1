"""The page on which someone without the app, or suspended from it, requests deletion."""

from flask import Blueprint, Response, request
from flask_limiter import RateLimitExceeded
from pydantic import ValidationError

from candeia.accounts.access import Access, require_access
from candeia.accounts.rate_limits import SIGN_IN_LIMIT, check_auth_rate_limits
from candeia.accounts.sessions import authenticate_user
from candeia.config import get_settings
from candeia.database import commit_transaction
from candeia.errors import ApiError, convert_validation_error
from candeia.pages import get_request_language, render_page
from candeia.privacy.schemas import DeletionForm
from candeia.privacy.service import create_request
from candeia.privacy.wording import DELETION_WORDING

blueprint = Blueprint("deletion_page", __name__)


@blueprint.route("/auth/delete-account", methods=["GET", "POST"])
@require_access(Access.PUBLIC)
def handle_deletion_form() -> Response:
    if request.method != "POST":
        return _render_form(200, error_key=None)
    try:
        form = DeletionForm.model_validate(request.form.to_dict())
        check_auth_rate_limits("sign-in", form.email, SIGN_IN_LIMIT)
        user = authenticate_user(form.email, form.password)
    except ValidationError as error:
        is_unconfirmed = "confirmation" in convert_validation_error(error).field_errors
        return _render_form(
            422, "confirmation_mismatch" if is_unconfirmed else "invalid_credentials"
        )
    except RateLimitExceeded:
        return _render_form(429, "rate_limited")
    except ApiError:
        return _render_form(422, "invalid_credentials")

    due_at = create_request(user).due_at.astimezone(get_settings().publisher_time_zone)
    commit_transaction()
    language = get_request_language()
    wording = DELETION_WORDING[language]
    message = wording["done_body"].format(date=due_at)
    return render_page("page.html", language=language, title=wording["done_title"], message=message)


def _render_form(status: int, error_key: str | None) -> Response:
    language = get_request_language()
    wording = DELETION_WORDING[language]
    return render_page(
        "delete_account.html",
        status,
        language=language,
        title=wording["title"],
        wording=wording,
        email=request.form.get("email", ""),
        error=wording[error_key] if error_key else None,
    )
