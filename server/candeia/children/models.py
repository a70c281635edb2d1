from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from candeia.sync.models import SyncedRow


class Stage(StrEnum):
    LITERACY = "literacy"
    ELEMENTARY = "elementary"
    INTERMEDIATE = "intermediate"
    COMPOSITION = "composition"


class ChildRow(SyncedRow):
    __tablename__ = "children"

    name: Mapped[str]
    birth_date: Mapped[date]
    stage: Mapped[Stage]
    learning_style: Mapped[str]
    interests: Mapped[list[str]] = mapped_column(ARRAY(Text))
    archived_at: Mapped[datetime | None]
