import pytest

from tests.support.clients import create_member
from tests.support.community import (
    connect_socket,
    create_comment,
    create_post,
    create_question,
    get_group,
    open_conversation,
    send_message,
)
from tests.support.entities import create_record


def add_activity(app, member, question_id, conversation_id):
    """Add one row, from a new member, to each list that `member` can read."""
    neighbor = create_member(app)
    member.put(f"/posts/{create_post(neighbor)}/like")
    create_question(neighbor)
    create_comment(neighbor, question_id)
    send_message(connect_socket(neighbor), open_conversation(neighbor, member))
    send_message(connect_socket(member), conversation_id)
    member.put(f"/members/{create_member(app).id}/block")
    create_record(member)


@pytest.mark.parametrize(
    "url_pattern",
    [
        "/posts",
        "/posts?groupId={group_id}",
        "/posts?query=correct",
        "/posts/{question_id}/comments",
        "/groups",
        "/conversations",
        "/conversations/{conversation_id}/messages",
        "/notifications",
        "/me/blocks",
        "/achievements",
    ],
)
def test_query_count_does_not_grow_with_the_page(
    app, member, other_member, record_queries, url_pattern
):
    ids = {
        "question_id": create_question(member),
        "conversation_id": open_conversation(member, other_member),
    }
    url = url_pattern.format(group_id=get_group(member)["id"], **ids)
    add_activity(app, member, **ids)
    with record_queries() as small_page_statements:
        member.get(url)

    for _ in range(3):
        add_activity(app, member, **ids)
    with record_queries() as large_page_statements:
        items = member.get(url).json["items"]

    assert len(items) >= 4
    assert len(large_page_statements) == len(small_page_statements)
