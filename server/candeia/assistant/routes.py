from candeia.accounts.access import get_current_user
from candeia.assistant import quota, service
from candeia.assistant.schemas import (
    AssistantHistoryPage,
    AssistantHistoryQuery,
    AssistantModeQuery,
    AssistantReply,
    AssistantRequest,
)
from candeia.pages import get_request_language
from candeia.routing import ApiBlueprint

blueprint = ApiBlueprint("assistant")


@blueprint.post("/assistant")
def ask_assistant(body: AssistantRequest) -> AssistantReply:
    exchange = service.answer_request(get_current_user().id, body, get_request_language())
    return AssistantReply(
        **dict(exchange), remaining_request_count=quota.count_remaining_requests()
    )


@blueprint.get("/assistant/history")
def list_assistant_history(query: AssistantHistoryQuery) -> AssistantHistoryPage:
    """Newest first."""
    items, next_cursor = service.list_exchanges(get_current_user().id, query)
    return AssistantHistoryPage(
        items=items,
        next_cursor=next_cursor,
        remaining_request_count=quota.count_remaining_requests(),
    )


@blueprint.delete("/assistant/history")
def clear_assistant_history(query: AssistantModeQuery) -> None:
    service.delete_history(get_current_user().id, query.mode)
