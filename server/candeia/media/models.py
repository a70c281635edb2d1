from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from candeia.database import Base, CreationTime, UserReference


class Media(Base):
    __tablename__ = "media"

    path: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UserReference] = mapped_column(index=True)
    uploaded_at: Mapped[CreationTime]
    # When the clean-up job first found no reference. An upload or a new reference clears it.
    unreferenced_since: Mapped[datetime | None]
