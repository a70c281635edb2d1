from flask import request

from candeia.accounts.access import get_current_user
from candeia.errors import ApiError
from candeia.routing import ApiBlueprint
from candeia.sync.pull import get_sync_epoch, load_changes
from candeia.sync.push import apply_mutations
from candeia.sync.schemas import (
    Mutation,
    MutationResult,
    PullQuery,
    PullResponse,
    PushRequest,
    PushResponse,
)

# A full batch: 200 records of 5,000 characters, each up to 6 bytes as a JSON escape.
MAX_BATCH_BYTES = 8 * 1024 * 1024

blueprint = ApiBlueprint("sync")


@blueprint.flask_blueprint.before_request
def raise_size_limit() -> None:
    request.max_content_length = MAX_BATCH_BYTES


@blueprint.post("/sync")
def push_changes(body: PushRequest) -> PushResponse:
    outcome = apply_mutations(get_current_user().id, body.mutations)
    return PushResponse(
        results=list(map(_describe_result, body.mutations, outcome.errors)),
        revision=outcome.revision,
        sync_epoch=get_sync_epoch(),
    )


@blueprint.get("/sync")
def pull_changes(query: PullQuery) -> PullResponse:
    return load_changes(get_current_user().id, query.cursor)


def _describe_result(mutation: Mutation, error: ApiError | None) -> MutationResult:
    if error is None:
        return MutationResult(id=mutation.id, status="applied")
    return MutationResult(
        id=mutation.id, status="rejected", code=error.code, field_errors=error.field_errors
    )
