import enum
from collections.abc import Callable
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from flask import current_app
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import BigInteger, DateTime, Enum, ForeignKey, Index, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column

from candeia.clock import get_current_time

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
UserReference = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        int: BigInteger,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def declare_substring_index(column_name: str) -> Index:
    """A trigram index, which serves `contains` for three characters or more."""
    operators = {column_name: "gin_trgm_ops"}
    return Index(None, column_name, postgresql_using="gin", postgresql_ops=operators)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer a side effect, such as a task or a socket event, until its rows are visible."""
    db.session.info.setdefault("after_commit_callbacks", []).append(callback)


def commit_transaction() -> None:
    """Commit, then run deferred callbacks. Routes get this from `ApiBlueprint`.

    A callback's failure is logged, not raised: the caller must learn that its rows are stored.
    """
    callbacks = db.session.info.pop("after_commit_callbacks", [])
    db.session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception:
            current_app.logger.exception("callback failed after commit")
