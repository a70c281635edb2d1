"""Celery set-up. Tasks live in each package's `tasks.py`."""

from collections.abc import Mapping
from typing import Any

from celery import Celery, Task, shared_task
from celery.schedules import crontab
from flask import Flask
from sqlalchemy.exc import OperationalError

# Retries for about two hours while the database, SMTP or the media directory fails. smtplib raises
# subclasses of OSError. A task also runs again after its worker dies, so it must be safe to repeat.
retrying_task = shared_task(
    autoretry_for=(OSError, OperationalError),
    retry_backoff=2,
    retry_backoff_max=600,
    max_retries=32,
    acks_late=True,
)

BEAT_SCHEDULE = {
    "drain-outbox": {"task": "candeia.mail.tasks.drain_outbox", "schedule": crontab(minute="*/5")},
    "expire-plans": {"task": "candeia.accounts.tasks.expire_plans", "schedule": crontab(minute=5)},
    "follow-up-deletions": {
        "task": "candeia.privacy.tasks.follow_up_deletions",
        "schedule": crontab(minute=20),
    },
    "remove-unreferenced-media": {
        "task": "candeia.media.tasks.remove_unreferenced_media",
        "schedule": crontab(hour=6, minute=40),
    },
}


def create_celery(app: Flask, config: Mapping[str, object]) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in the stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(app.name, task_cls=AppContextTask, include=["candeia.media.tasks"])
    celery.conf.update(task_ignore_result=True, beat_schedule=BEAT_SCHEDULE, **config)
    celery.set_default()
    return celery
