"""scrypt takes over 100 ms, so it runs in gevent's thread pool and other requests proceed."""

from gevent import get_hub
from werkzeug.security import check_password_hash, generate_password_hash


def hash_password(password: str) -> str:
    return get_hub().threadpool.apply(generate_password_hash, (password,))


def verify_password(password_hash: str, password: str) -> bool:
    return get_hub().threadpool.apply(check_password_hash, (password_hash, password))
