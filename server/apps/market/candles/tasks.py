from datetime import date

from celery import shared_task

from apps.market.candles.writing import get_midnight_timestamp, pack_recent_candles, rebuild_derived_candles
from apps.market.models import CandleBlock, Instrument, RecentCandle
from engine.ist import to_timestamp
from engine.timeframes import Timeframe


@shared_task
def pack_closed_days() -> None:
    rows = RecentCandle.objects.filter(timestamp__lt=get_midnight_timestamp())
    for instrument in Instrument.objects.filter(id__in=rows.values("instrument_id")):
        pack_recent_candles(instrument)


@shared_task
def rebuild_session_candles(exchange: str, iso_date: str) -> None:
    day = date.fromisoformat(iso_date)
    blocks = CandleBlock.objects.filter(timeframe=Timeframe.MINUTE_1, start_timestamp=to_timestamp(day))
    for instrument in Instrument.objects.filter(id__in=blocks.values("instrument_id")):
        if instrument.exchange == exchange:
            rebuild_derived_candles(instrument, day)
