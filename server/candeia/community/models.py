from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from candeia.accounts.models import User
from candeia.database import Base, CreationTime, PrimaryKey, UserReference, declare_substring_index

PostReference = Annotated[UUID, mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))]


class GroupTopic(StrEnum):
    LITERACY = "literacy"
    BETWEEN_BOOKS = "between_books"
    GRAMMAR = "grammar"
    PROJECTS = "projects"
    HOME_METHOD = "home_method"


class GroupRow(Base):
    """Created by a migration. `name` and `description` are keyed by language."""

    __tablename__ = "groups"

    id: Mapped[PrimaryKey]
    topic: Mapped[GroupTopic] = mapped_column(unique=True)
    position: Mapped[int]
    name: Mapped[dict[str, str]] = mapped_column(JSONB)
    description: Mapped[dict[str, str]] = mapped_column(JSONB)
    # Kept by triggers on `group_memberships`, which also see a deleted account's cascade.
    member_count: Mapped[int] = mapped_column(server_default="0")


class GroupMembership(Base):
    __tablename__ = "group_memberships"

    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"), primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)


class PostRow(Base):
    """A feed post, or a question when it has a group. Its counts are derived, never stored."""

    __tablename__ = "posts"
    __table_args__ = (
        Index("ix_posts_feed", "created_at", "id", postgresql_where=text("group_id IS NULL")),
        Index(None, "group_id", "created_at", "id", postgresql_where=text("group_id IS NOT NULL")),
        Index(
            "ix_posts_questions", "created_at", "id", postgresql_where=text("group_id IS NOT NULL")
        ),
        declare_substring_index("search_text"),
        Index(None, "author_id", "created_at", "id"),
        Index(None, "photo_path", postgresql_where=text("photo_path IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    author_id: Mapped[UserReference]
    group_id: Mapped[UUID | None] = mapped_column(ForeignKey("groups.id"))
    text: Mapped[str]
    # The folded text of a question; null for a feed post.
    search_text: Mapped[str | None]
    photo_path: Mapped[str | None]
    # Set while reports hide the post from everyone but its author.
    hidden_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


class PostLike(Base):
    __tablename__ = "post_likes"

    post_id: Mapped[PostReference] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)


class CommentRow(Base):
    __tablename__ = "comments"
    __table_args__ = (
        Index(None, "post_id", "created_at", "id"),
        Index("uq_comments_helpful", "post_id", unique=True, postgresql_where=text("is_helpful")),
    )

    id: Mapped[PrimaryKey]
    post_id: Mapped[PostReference]
    author_id: Mapped[UserReference] = mapped_column(index=True)
    text: Mapped[str]
    is_helpful: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    author: Mapped[User] = relationship(lazy="joined", innerjoin=True)
