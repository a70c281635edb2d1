from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from candeia.accounts.models import User
from candeia.database import Base, CreationTime, PrimaryKey


class StaffActionRow(Base):
    """One successful write through a staff route. `action` is the route's operation id."""

    __tablename__ = "staff_actions"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[PrimaryKey]
    staff_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    action: Mapped[str]
    target_id: Mapped[UUID | None] = mapped_column(index=True)
    created_at: Mapped[CreationTime]

    staff: Mapped[User | None] = relationship(foreign_keys="StaffActionRow.staff_id", lazy="joined")
    target_member: Mapped[User | None] = relationship(
        primaryjoin="foreign(StaffActionRow.target_id) == User.id", viewonly=True, lazy="joined"
    )
