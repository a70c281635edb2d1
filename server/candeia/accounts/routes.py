from uuid import UUID

from flask_jwt_extended import get_jwt_identity, verify_jwt_in_request

from candeia.accounts import service, sessions
from candeia.accounts.access import (
    Access,
    authorize_request,
    check_not_suspended,
    get_current_session_id,
    get_current_user,
    load_session_user,
)
from candeia.accounts.models import Role
from candeia.accounts.password_reset import replace_password
from candeia.accounts.passwords import verify_password
from candeia.accounts.rate_limits import RESET_LIMIT, SIGN_IN_LIMIT, check_auth_rate_limits
from candeia.accounts.schemas import (
    Account,
    AccountUpdate,
    PasswordChange,
    PasswordResetRequest,
    PublisherInfo,
    SignInRequest,
    SignUpRequest,
    TokenPair,
)
from candeia.accounts.tasks import send_reset_mail
from candeia.config import get_settings
from candeia.errors import FieldError
from candeia.pages import get_request_language
from candeia.routing import ApiBlueprint

blueprint = ApiBlueprint("accounts")
blueprint.flask_blueprint.before_app_request(authorize_request)


@blueprint.get("/auth/publisher", access=Access.PUBLIC)
def get_publisher_info() -> PublisherInfo:
    return PublisherInfo.model_validate(get_settings())


@blueprint.post("/auth/signup", access=Access.PUBLIC, status=201)
def sign_up(body: SignUpRequest) -> TokenPair:
    check_auth_rate_limits("sign-up", body.email, SIGN_IN_LIMIT)
    user = service.create_user(body, Role.MEMBER, get_request_language())
    return sessions.create_session(user)


@blueprint.post("/auth/signin", access=Access.PUBLIC)
def sign_in(body: SignInRequest) -> TokenPair:
    check_auth_rate_limits("sign-in", body.email, SIGN_IN_LIMIT)
    user = sessions.authenticate_user(body.email, body.password)
    check_not_suspended(user)
    return sessions.create_session(user)


@blueprint.post("/auth/refresh", access=Access.PUBLIC)
def refresh_tokens() -> TokenPair:
    """Takes the refresh token as the bearer token, which stays valid afterwards."""
    verify_jwt_in_request(refresh=True)
    session_id = get_current_session_id()
    return sessions.issue_tokens(load_session_user(session_id).id, session_id)


@blueprint.post("/auth/signout", access=Access.PUBLIC)
def sign_out() -> None:
    """Takes either token as the bearer token, and revokes both."""
    verify_jwt_in_request(verify_type=False)
    sessions.revoke_session(UUID(get_jwt_identity()), get_current_session_id())


@blueprint.post("/auth/reset", access=Access.PUBLIC)
def request_password_reset(body: PasswordResetRequest) -> None:
    check_auth_rate_limits("reset", body.email, RESET_LIMIT)
    send_reset_mail.delay(body.email)


@blueprint.get("/me", access=Access.SIGNED_IN)
def get_account() -> Account:
    return service.describe_account(get_current_user())


@blueprint.patch("/me")
def update_account(body: AccountUpdate) -> Account:
    user = get_current_user()
    service.update_user(user, body)
    return service.describe_account(user)


@blueprint.put("/me/password")
def change_password(body: PasswordChange) -> None:
    """Signs out every other device."""
    user = get_current_user()
    check_auth_rate_limits("sign-in", user.email, SIGN_IN_LIMIT)
    if not verify_password(user.password_hash, body.current_password):
        raise FieldError("currentPassword", "wrong_password", "does not match the account")
    replace_password(user, body.new_password, kept_session_id=get_current_session_id())
