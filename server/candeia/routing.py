from collections.abc import Callable
from functools import partial, wraps
from typing import Any, Protocol, TypeVar, get_type_hints
from uuid import UUID

from flask import Request, Response
from flask_openapi3.blueprint import APIBlueprint
from flask_openapi3.models.tag import Tag
from pydantic import BaseModel
from pydantic.alias_generators import to_camel

from candeia.accounts.access import Access, get_current_user, require_access
from candeia.database import commit_transaction, db
from candeia.errors import ErrorResponse
from candeia.staff.models import StaffActionRow

View = TypeVar("View", bound=Callable[..., BaseModel | Response | None])

_BINARY_RESPONSE = {"content": {"*/*": {"schema": {"type": "string", "format": "binary"}}}}


class ApiRequest(Request):
    def get_json(self, force: bool = False, silent: bool = False, cache: bool = True) -> Any:
        """Read an absent body as `{}`, so that a model with no required field accepts it."""
        return super().get_json(force, silent, cache) if self.get_data() else {}


class RouteDecorator(Protocol):
    def __call__(
        self, rule: str, *, access: Access = ..., status: int = ...
    ) -> Callable[[View], View]: ...


class ApiBlueprint:
    """Registers views with flask-openapi3, which validates `path`, `query` and `body` arguments.

    A view is authorised before validation, runs in one transaction, and is documented from its
    return annotation: a model is JSON, `None` is 204 and `Response` is a file. Its name is its
    operation id, and so the name of the app's generated endpoint. A staff view that writes is
    logged in the same transaction.
    """

    def __init__(self, name: str) -> None:
        self.flask_blueprint = APIBlueprint(name, __name__)
        self.get: RouteDecorator = partial(self._create_decorator, "get")
        self.post: RouteDecorator = partial(self._create_decorator, "post")
        self.put: RouteDecorator = partial(self._create_decorator, "put")
        self.patch: RouteDecorator = partial(self._create_decorator, "patch")
        self.delete: RouteDecorator = partial(self._create_decorator, "delete")

    def _create_decorator(
        self, method: str, rule: str, *, access: Access = Access.ACTIVE_PLAN, status: int = 200
    ) -> Callable[[View], View]:
        def register_view(view: View) -> View:
            operation_id = to_camel(view.__name__)
            # The app refetches the queries of a tag after each mutation with that tag.
            tag_name = "staff" if access is Access.STAFF else self.flask_blueprint.name

            @wraps(view)
            def run_view(**arguments: Any) -> Response:
                result = view(**arguments)
                if access is Access.STAFF and method != "get":
                    _log_staff_action(operation_id, getattr(arguments.get("path"), "id", None))
                commit_transaction()
                return _build_response(result, status)

            getattr(self.flask_blueprint, method)(
                rule,
                operation_id=operation_id,
                tags=[Tag(name=tag_name)],
                responses=_describe_responses(get_type_hints(view)["return"], status),
                security=None if access is Access.PUBLIC else [{"bearer": []}],
            )(require_access(access)(run_view))
            return view

        return register_view


def _log_staff_action(action: str, target_id: UUID | None) -> None:
    staff_id = get_current_user().id
    db.session.add(StaffActionRow(staff_id=staff_id, action=action, target_id=target_id))


def _describe_responses(return_type: type, status: int) -> dict[int | str, Any]:
    errors: dict[int | str, Any] = {422: ErrorResponse, "default": ErrorResponse}
    if return_type is type(None):
        return {204: None, **errors}
    return {status: _BINARY_RESPONSE if return_type is Response else return_type, **errors}


def _build_response(result: BaseModel | Response | None, status: int) -> Response:
    if result is None:
        return Response(status=204)
    if isinstance(result, Response):
        return result
    return Response(result.model_dump_json(by_alias=True), status, mimetype="application/json")
