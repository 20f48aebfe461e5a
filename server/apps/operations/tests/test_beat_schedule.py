from config.celery import app as celery_app


def test_every_scheduled_task_is_registered():
    celery_app.loader.import_default_modules()

    scheduled_names = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert scheduled_names - celery_app.tasks.keys() == set()
