from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from candeia.accounts.models import User
from candeia.database import Base, CreationTime, PrimaryKey, UserReference


class QueuedMail(Base):
    """A mail that SMTP has not yet accepted."""

    __tablename__ = "mail_outbox"

    id: Mapped[PrimaryKey]
    recipient_id: Mapped[UserReference] = mapped_column(index=True)
    # The fields of a `MailContent`.
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[CreationTime]

    recipient: Mapped[User] = relationship()
