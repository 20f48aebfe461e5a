from django.apps.registry import Apps
from django.db import migrations

ALL_EXCHANGES = ["NSE", "CDS", "MCX"]

FULL_HOLIDAYS = """
    2025-04-18 2025-08-15 2025-10-02 2025-12-25
    2026-01-26 2026-04-03 2026-10-02 2026-12-25
    2027-01-26 2027-03-26 2027-10-29
"""
# NSE and CDS are closed on these dates, and MCX trades from 17:00. Its close follows US daylight saving time.
STANDARD_TIME_HOLIDAYS = """
    2025-02-26 2025-11-05
    2026-01-15 2026-03-03 2026-11-10 2026-11-24
    2027-03-10
"""
DAYLIGHT_TIME_HOLIDAYS = """
    2025-03-14 2025-03-31 2025-04-10 2025-04-14 2025-05-01 2025-08-27 2025-10-22
    2026-03-26 2026-03-31 2026-04-14 2026-05-01 2026-05-28 2026-06-26 2026-09-14 2026-10-20
    2027-03-22 2027-04-14 2027-04-15 2027-04-19 2027-05-17 2027-06-16
"""
CURRENCY_HOLIDAYS = """
    2025-02-19 2025-04-01 2025-05-12
    2026-02-19 2026-03-19 2026-04-01 2026-08-26
    2027-02-19 2027-04-01 2027-04-07 2027-05-20
"""

# Exchanges, dates, open, close, description.
SCHEDULE = [
    (ALL_EXCHANGES, FULL_HOLIDAYS, None, None, "Holiday"),
    (["NSE", "CDS"], STANDARD_TIME_HOLIDAYS + DAYLIGHT_TIME_HOLIDAYS, None, None, "Holiday"),
    (["CDS"], CURRENCY_HOLIDAYS, None, None, "Bank holiday"),
    (["MCX"], STANDARD_TIME_HOLIDAYS, "17:00", "23:55", "Evening session only"),
    (["MCX"], DAYLIGHT_TIME_HOLIDAYS, "17:00", "23:30", "Evening session only"),
    (["MCX"], "2025-01-01 2026-01-01 2027-01-01", "09:00", "17:00", "Day session only"),
    (["NSE"], "2025-02-01 2026-02-01", "09:15", "15:30", "Union Budget"),
    (ALL_EXCHANGES, "2025-10-21", "13:45", "14:45", "Muhurat trading"),
    (ALL_EXCHANGES, "2026-11-08", "14:20", "15:30", "Muhurat trading"),
]


def create_calendar_days(apps: Apps, _schema_editor: object) -> None:
    model = apps.get_model("market", "CalendarDay")
    model.objects.bulk_create(
        (
            model(exchange=exchange, date=day, open_time=open_time, close_time=close_time, description=description)
            for exchanges, days, open_time, close_time, description in SCHEDULE
            for exchange in exchanges
            for day in days.split()
        ),
        ignore_conflicts=True,
    )


class Migration(migrations.Migration):
    dependencies = [("market", "0001_initial")]

    operations = [migrations.RunPython(create_calendar_days, migrations.RunPython.noop)]
