from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from candeia.database import Base, UserReference


class SocketConnection(Base):
    """An open socket. Any process can close it by `sid` through the message queue."""

    __tablename__ = "socket_connections"

    sid: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(index=True)
    expires_at: Mapped[datetime]
