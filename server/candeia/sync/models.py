from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, MappedColumn, declared_attr, mapped_column

from candeia.database import Base, PrimaryKey, UserReference


class CollectionName(StrEnum):
    CHILDREN = "children"
    UNITS = "units"
    LESSONS = "lessons"
    PLAN_ITEMS = "planItems"
    RECORDS = "records"
    NON_SCHOOL_PERIODS = "nonSchoolPeriods"


class SyncedRow(Base):
    """Columns of every collection that works offline."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserReference]
    revision: Mapped[int]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    # Epoch milliseconds of the last write, for each field written after creation.
    field_write_times: Mapped[dict[str, int]] = mapped_column(JSONB)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index, ...]:
        return (Index(None, "owner_id", "revision"), Index(None, "owner_id", "created_at", "id"))


def declare_reference(table_name: str) -> MappedColumn[Any]:
    """A foreign key checked at commit, because a batch is flushed once, in any table order."""
    foreign_key = ForeignKey(f"{table_name}.id", deferrable=True, initially="DEFERRED")
    return mapped_column(foreign_key, index=True)


class OwnerRevision(Base):
    """The owner's latest revision. Its row lock serialises that owner's writes."""

    __tablename__ = "owner_revisions"

    owner_id: Mapped[UserReference] = mapped_column(primary_key=True)
    revision: Mapped[int]


class Tombstone(Base):
    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "owner_id", "revision"),)

    owner_id: Mapped[UserReference] = mapped_column(primary_key=True)
    entity_id: Mapped[UUID] = mapped_column(primary_key=True)
    collection: Mapped[CollectionName] = mapped_column(primary_key=True)
    revision: Mapped[int]


class AppliedMutation(Base):
    __tablename__ = "applied_mutations"

    owner_id: Mapped[UserReference] = mapped_column(primary_key=True)
    mutation_id: Mapped[UUID] = mapped_column(primary_key=True)


class SyncEpoch(Base):
    """A single row, replaced after a restore from backup."""

    __tablename__ = "sync_epoch"

    value: Mapped[PrimaryKey]
