from celery import current_app

SCAN_TASK_NAME = "apps.scanners.tasks.run_live_scanner"
STOP_CHECK_TASK_NAME = "apps.deployments.tasks.check_prices"


def test_stop_check_overtakes_a_queued_scan(settings):
    settings.CELERY_TASK_ALWAYS_EAGER = False
    current_app.send_task(SCAN_TASK_NAME)
    current_app.send_task(STOP_CHECK_TASK_NAME)

    with current_app.connection() as connection:
        first_message = connection.default_channel.basic_get("live", no_ack=True)

    assert first_message.headers["task"] == STOP_CHECK_TASK_NAME
