from concurrent.futures import ThreadPoolExecutor
from functools import partialmethod
from uuid import uuid4

from werkzeug.security import generate_password_hash

from candeia.accounts.models import User
from candeia.accounts.sessions import create_session
from candeia.database import db

PASSWORD = "correct horse"
_PASSWORD_HASH = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")


class ApiClient:
    """Calls the API as one user. Safe to share between threads."""

    def __init__(self, app, access_token=None, refresh_token=None, user=None):
        self.app = app
        self.access_token = access_token
        self.refresh_token = refresh_token
        self.id = str(user.id) if user else None
        self.email = user.email if user else None

    def request(self, method, url, json=None, headers=None, **options):
        headers = dict(headers or {})
        if self.access_token:
            headers["Authorization"] = f"Bearer {self.access_token}"
        if json is not None:
            options["json"] = json
        client = self.app.test_client()
        return client.open(url, method=method, headers=headers, buffered=True, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


def create_member(app, **columns):
    """Create a signed-in member with an active plan; `columns` override those of `User`."""
    defaults = {
        "email": f"{uuid4().hex}@example.com",
        "password_hash": _PASSWORD_HASH,
        "display_name": "Ana Souza",
        "region_id": "4113700",
        "plan_status": "active",
    }
    with app.app_context():
        user = User(**(defaults | columns))
        db.session.add(user)
        db.session.flush()
        tokens = create_session(user)
        db.session.commit()
        return ApiClient(app, tokens.access_token, tokens.refresh_token, user)


def run_concurrently(calls):
    with ThreadPoolExecutor(max_workers=8) as executor:
        return list(executor.map(lambda call: call(), calls))
