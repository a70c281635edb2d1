"""Replays community.json through the services, so that its notifications are real ones."""

import json
from contextlib import AbstractContextManager
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4

import time_machine
from sqlalchemy import select, update

from candeia.achievements.models import AchievementUnlock
from candeia.clock import get_current_time
from candeia.community.comments import create_comment, mark_answer_helpful
from candeia.community.groups import join_group
from candeia.community.models import GroupRow
from candeia.community.posts import create_post, like_post
from candeia.community.schemas import NewComment, NewPost
from candeia.database import db
from candeia.messaging.conversations import open_conversation
from candeia.messaging.messages import create_message
from candeia.messaging.models import MessageRow
from candeia.messaging.schemas import NewMessage
from candeia.notifications.models import NotificationRow, NotificationType
from dev.server.seed.context import SeedContext, upload_photo

UNREAD_AGE = timedelta(hours=4)
BADGE_AGE = timedelta(days=14)


def seed_community(context: SeedContext) -> None:
    sample = json.loads(Path(__file__).with_name("community.json").read_text(encoding="utf-8"))
    _backdate_badges()
    for post in sorted(sample["posts"], key=lambda post: -post["minutesAgo"]):
        _seed_post(context, post)
    for other_key, messages in sample["conversations"].items():
        _seed_conversation(context, other_key, messages)
    read_time = get_current_time() - UNREAD_AGE
    db.session.execute(
        update(NotificationRow).where(NotificationRow.created_at < read_time).values(is_read=True)
    )
    db.session.execute(
        update(MessageRow).where(MessageRow.sent_at < read_time).values(is_read=True)
    )


def _travel_back(minutes: int) -> AbstractContextManager[object]:
    return time_machine.travel(get_current_time() - timedelta(minutes=minutes))


def _backdate_badges() -> None:
    """The sample records unlocked theirs a moment ago."""
    unlock_time = get_current_time() - BADGE_AGE
    db.session.execute(update(AchievementUnlock).values(unlocked_at=unlock_time))
    db.session.execute(
        update(NotificationRow)
        .filter_by(type=NotificationType.ACHIEVEMENT)
        .values(created_at=unlock_time)
    )


def _seed_post(context: SeedContext, sample: dict[str, Any]) -> None:
    author = context.users[sample["author"]]
    post = NewPost(
        id=uuid4(),
        text=sample["text"][context.language],
        photo_path=upload_photo(author, sample["photo"]) if "photo" in sample else None,
        group_id=db.session.scalar(select(GroupRow.id).filter_by(topic=sample.get("group"))),
    )
    with _travel_back(sample["minutesAgo"]):
        create_post(author, post)
    for index, key in enumerate(sample["likedBy"], start=1):
        with _travel_back(sample["minutesAgo"] - 3 * index):
            like_post(context.users[key], post.id)
    for item in sample["comments"]:
        commenter = context.users[item["author"]]
        comment = NewComment(id=uuid4(), text=item["text"][context.language])
        with _travel_back(item["minutesAgo"]):
            create_comment(commenter, post.id, comment)
            if item.get("isHelpful"):
                mark_answer_helpful(author, comment.id)
        if post.group_id:
            join_group(commenter.id, post.group_id)


def _seed_conversation(context: SeedContext, other_key: str, samples: list[dict[str, Any]]) -> None:
    conversation = open_conversation(context.users["member"].id, context.users[other_key].id)
    for sample in samples:
        text = sample["text"][context.language]
        with _travel_back(sample["minutesAgo"]):
            create_message(
                context.users[sample["author"]],
                NewMessage(id=uuid4(), conversation_id=conversation.id, text=text),
            )
