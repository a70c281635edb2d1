from candeia.jobs import BEAT_SCHEDULE


def test_every_scheduled_task_is_registered(app):
    celery = app.extensions["celery"]
    celery.loader.import_default_modules()

    assert {entry["task"] for entry in BEAT_SCHEDULE.values()} <= set(celery.tasks)
