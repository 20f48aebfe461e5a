from datetime import date, datetime, time

from apps.market.candles.writing import store_candles
from apps.market.feed.closer import announce_closed_candles
from apps.market.quotes import record_feed_heartbeat
from apps.market.tests.builders import build_minute_candles, create_instrument
from apps.plans.models import Quota
from apps.plans.services import get_used_count
from apps.scanners.services import define_scanner
from apps.strategies.tests.builders import build_condition, build_group
from engine.ist import IST
from engine.timeframes import Timeframe

MONDAY = date(2024, 6, 3)
SECTOR = "Banks"
ABOVE_100 = build_group(build_condition(comparator=">", right=100))
SESSION_MINUTE_COUNT = 375


def get_instant(time_text, day=MONDAY):
    return datetime.combine(day, time.fromisoformat(time_text), IST)


def move_clock(time_machine, time_text, day=MONDAY):
    """Move to an IST time, with a running feed."""
    time_machine.move_to(get_instant(time_text, day), tick=True)
    record_feed_heartbeat()


def announce_candles(time_text, *instruments, day=MONDAY):
    """Report, as the feed does, that the history of `instruments` has no gap before an IST time."""
    announce_closed_candles(
        instruments, close_timestamp=int(get_instant(time_text, day).timestamp()), is_backfill=False
    )


def store_closes(instrument, closes, day=MONDAY, start_time=time(9, 15)):
    store_candles(instrument, Timeframe.MINUTE_1, build_minute_candles(day, closes, start_time))


def create_stock(symbol="SBIN", closes=(101,) * SESSION_MINUTE_COUNT):
    """Create a member of `SECTOR`. A scan reads only those of its 1m `closes` that are in the past."""
    instrument = create_instrument(symbol, sector=SECTOR)
    store_closes(instrument, closes)
    return instrument


def build_scanner_data(**overrides):
    universe = {"kind": "sector", "value": SECTOR}
    return {"name": "Above 100", "universe": universe, "conditions": ABOVE_100, "timeframe": "5m", **overrides}


def create_scanner(user, **overrides):
    return define_scanner(user, build_scanner_data(**overrides))


def create_list_universe(user, symbols):
    return {"kind": "basket", "value": str(user.saved_lists.create(name="Favourites", symbols=symbols).id)}


def request_scan(api_client, scanner):
    return api_client.post(f"/scanners/{scanner.id}/runs")


def list_matched_symbols(run_json):
    return [match["symbol"] for match in run_json["matches"]]


def get_used_quota(user):
    return get_used_count(user, Quota.SCANS)


def set_used_quota(user, count):
    user.usage_counters.update_or_create(date=MONDAY, defaults={"scans": count})


def expire_plan(user):
    user.trial_ends_at = get_instant("00:00")
    user.save()
