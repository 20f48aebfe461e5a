"""Each instrument's latest `candles_closed` time. The feed announces no close while an instrument has a gap."""

import time
from collections.abc import Collection, Iterable

from apps.common.redis import get_redis_client, read_hash_fields
from apps.market.models import Instrument
from engine.ist import to_date, to_timestamp

ANNOUNCEMENTS_KEY = "market:announced-closes"


def record_announcement(instrument_ids: Collection[int], close_timestamp: int) -> None:
    if instrument_ids:
        get_redis_client().hset(ANNOUNCEMENTS_KEY, mapping=dict.fromkeys(map(str, instrument_ids), close_timestamp))


def get_complete_until(instruments: Iterable[Instrument]) -> dict[int, int]:
    """Return, by id, the time before which today's candles have no gap. An instrument never announced is omitted."""
    fields = read_hash_fields(ANNOUNCEMENTS_KEY, [str(instrument.id) for instrument in instruments])
    # The daily sync completes the earlier days without an announcement.
    midnight_timestamp = to_timestamp(to_date(time.time()))
    return {int(field): max(int(value), midnight_timestamp) for field, value in fields.items()}
