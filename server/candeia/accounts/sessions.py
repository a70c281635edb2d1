from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import delete, select

from candeia.accounts.models import AuthSession, User
from candeia.accounts.passwords import hash_password, verify_password
from candeia.accounts.schemas import TokenPair
from candeia.accounts.signals import access_changed
from candeia.database import db
from candeia.errors import ApiError


def authenticate_user(email: str, password: str) -> User:
    user = db.session.scalar(select(User).where(User.email == email))
    # Returns the connection to the pool for the duration of the hash.
    db.session.commit()
    if user is None:
        # Costs as much as a check, so the response time does not reveal which emails exist.
        hash_password(password)
    elif verify_password(user.password_hash, password) and _lock_password(user):
        return user
    raise ApiError(401, "invalid_credentials", "email and password do not match an account")


def _lock_password(user: User) -> bool:
    """Return False if the password changed since `user` was read.

    A later change waits for the lock, and so revokes the session that this transaction creates.
    """
    statement = select(User.id).filter_by(id=user.id, password_hash=user.password_hash)
    return db.session.scalar(statement.with_for_update(read=True)) is not None


def create_session(user: User) -> TokenPair:
    session = AuthSession(user_id=user.id)
    db.session.add(session)
    db.session.flush()
    return issue_tokens(user.id, session.id)


def issue_tokens(user_id: UUID, session_id: UUID) -> TokenPair:
    claims = {"sid": str(session_id)}
    return TokenPair(
        access_token=create_access_token(str(user_id), additional_claims=claims),
        refresh_token=create_refresh_token(str(user_id), additional_claims=claims),
    )


def revoke_session(user_id: UUID, session_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    access_changed.send(user_id)


def revoke_all_sessions(user_id: UUID, kept_session_id: UUID | None = None) -> None:
    db.session.execute(
        delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id != kept_session_id)
    )
    access_changed.send(user_id)
