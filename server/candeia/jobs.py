"""Celery set-up. Tasks live in each package's `tasks.py`."""

from collections.abc import Mapping
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

BEAT_SCHEDULE = {
    "expire-plans": {"task": "candeia.accounts.tasks.expire_plans", "schedule": crontab(minute=5)},
    "follow-up-deletions": {
        "task": "candeia.privacy.tasks.follow_up_deletions",
        "schedule": crontab(minute=20),
    },
}


def create_celery(app: Flask, config: Mapping[str, object]) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in the stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(task_ignore_result=True, beat_schedule=BEAT_SCHEDULE, **config)
    celery.set_default()
    return celery
