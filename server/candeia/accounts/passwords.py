"""scrypt takes over 100 ms, so it runs in a thread."""

from werkzeug.security import check_password_hash, generate_password_hash

from candeia.threads import run_in_thread


def hash_password(password: str) -> str:
    return run_in_thread(generate_password_hash, password)


def verify_password(password_hash: str, password: str) -> bool:
    return run_in_thread(check_password_hash, password_hash, password)
