import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from candeia.accounts.models import PasswordResetToken, User
from candeia.accounts.passwords import hash_password
from candeia.accounts.sessions import revoke_all_sessions
from candeia.clock import get_current_time
from candeia.database import db

RESET_TOKEN_LIFETIME = timedelta(hours=1)


def create_reset_token(user: User) -> str:
    token = secrets.token_urlsafe(32)
    expires_at = get_current_time() + RESET_TOKEN_LIFETIME
    db.session.add(
        PasswordResetToken(token_hash=_hash_token(token), user_id=user.id, expires_at=expires_at)
    )
    return token


def lock_reset_token_user(token: str) -> User | None:
    """Return the user of an unexpired token. The row lock makes concurrent use single-use too."""
    return db.session.scalar(
        select(User)
        .join(PasswordResetToken)
        .where(
            PasswordResetToken.token_hash == _hash_token(token),
            PasswordResetToken.expires_at > get_current_time(),
        )
        .with_for_update(of=PasswordResetToken)
    )


def replace_password(user: User, password: str, kept_session_id: UUID | None = None) -> None:
    """Set the password, and invalidate every reset link and every other session of `user`."""
    user.password_hash = hash_password(password)
    db.session.execute(delete(PasswordResetToken).where(PasswordResetToken.user_id == user.id))
    revoke_all_sessions(user.id, kept_session_id)


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
