"""Keeps the instruments in step with the source's master."""

import logging
from collections.abc import Hashable
from typing import Any, NamedTuple

from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone

from apps.market.events import instruments_synced
from apps.market.futures import format_future_name, format_future_symbol
from apps.market.models import BrokerInstrument, Instrument
from apps.market.sync.errors import SyncError
from engine.markets import Broker
from integrations.market_data import Listing, MarketDataSource

logger = logging.getLogger(__name__)

SIZE_FIELDS = ("lot_size", "tick_size", "contract_multiplier", "freeze_quantity")
LISTING_FIELDS = ("isin", "segment", "root", "expiry", "is_weekly", "exchange_token", *SIZE_FIELDS)
MAX_DELISTED_FRACTION = 0.5


class InstrumentCounts(NamedTuple):
    listed_count: int
    delisted_count: int


def sync_instruments(source: MarketDataSource) -> InstrumentCounts:
    counts = store_listings(source.fetch_listings(), source.broker)
    instruments_synced.send(Instrument)
    return counts


@transaction.atomic
def store_listings(listings: list[Listing], broker: Broker) -> InstrumentCounts:
    """Create or update the instruments of a complete master, and deactivate those that have left it.

    A renamed equity keeps its symbol, which users' strategies refer to. No instrument or candle is deleted.
    """
    listing_by_instrument = _save_instruments(listings)
    delisted_count = _deactivate_other_instruments(list(listing_by_instrument), broker)
    BrokerInstrument.objects.bulk_create(
        (
            BrokerInstrument(instrument=instrument, broker=broker, token=row.key, trading_symbol=row.trading_symbol)
            for instrument, row in listing_by_instrument.items()
        ),
        update_conflicts=True,
        unique_fields=["instrument", "broker"],
        update_fields=["token", "trading_symbol"],
    )
    _save_dynamic_contracts()
    return InstrumentCounts(len(listing_by_instrument), delisted_count)


def _save_instruments(listings: list[Listing]) -> dict[Instrument, Listing]:
    instrument_by_symbol = Instrument.objects.in_bulk(field_name="symbol")
    instrument_by_identity = {_get_identity(instrument): instrument for instrument in instrument_by_symbol.values()}
    listed_identities = {_get_identity(listing) for listing in listings}

    listing_by_instrument = {}
    for listing in listings:
        symbol, name = _get_symbol_and_name(listing)
        instrument = instrument_by_identity.get(_get_identity(listing))
        if instrument is None:
            # A split changes the ISIN, and an imported equity may have none.
            instrument = instrument_by_symbol.get(symbol)
            if instrument and _get_identity(instrument) in listed_identities:
                logger.warning("Skipped listing %s: symbol %s belongs to another instrument", listing.key, symbol)
                continue
        if instrument is None and listing.is_trade_for_trade:
            continue
        instrument = instrument or instrument_by_symbol.setdefault(symbol, Instrument(symbol=symbol, name=name))
        # A future's name contains its expiry, which the exchange can move. An equity may have a better imported name.
        name = name if listing.expiry else instrument.name
        _save_changes(instrument, _get_values(listing, LISTING_FIELDS) | {"name": name, "is_active": True})
        listing_by_instrument[instrument] = listing
    return listing_by_instrument


def _deactivate_other_instruments(listed_instruments: list[Instrument], broker: Broker) -> int:
    known_rows = BrokerInstrument.objects.filter(broker=broker)
    delisted_rows = known_rows.exclude(instrument__in=listed_instruments)
    unexpired_count = delisted_rows.exclude(instrument__expiry__lt=timezone.localdate()).count()
    if unexpired_count > known_rows.count() * MAX_DELISTED_FRACTION:
        raise SyncError(f"The instrument master is incomplete: it lacks {unexpired_count} current instruments")

    delisted_count = Instrument.objects.filter(broker_instruments__in=delisted_rows).update(is_active=False)
    # The source reuses the keys of expired contracts.
    delisted_rows.delete()
    return delisted_count


def _save_dynamic_contracts() -> None:
    """Give each root a dynamic contract with the sizes of its nearest monthly contract."""
    contracts = Instrument.objects.filter(is_active=True, is_weekly=False, expiry__gte=timezone.localdate())
    for contract in contracts.order_by("segment", "root", "expiry").distinct("segment", "root"):
        names = {"symbol": format_future_symbol(contract.root, None), "name": format_future_name(contract.root, None)}
        Instrument.objects.update_or_create(
            segment=contract.segment,
            root=contract.root,
            is_dynamic=True,
            defaults=_get_values(contract, SIZE_FIELDS) | names,
        )
    has_contract = Exists(contracts.filter(segment=OuterRef("segment"), root=OuterRef("root")))
    Instrument.objects.filter(is_dynamic=True).update(is_active=has_contract)


def _get_identity(row: Instrument | Listing) -> Hashable:
    return row.isin or (row.segment, row.root, row.expiry)


def _get_symbol_and_name(listing: Listing) -> tuple[str, str]:
    if listing.expiry is None:
        return listing.trading_symbol, listing.name
    symbol = format_future_symbol(listing.root, listing.expiry, is_weekly=listing.is_weekly)
    return symbol, format_future_name(listing.root, listing.expiry)


def _get_values(row: Instrument | Listing, field_names: tuple[str, ...]) -> dict[str, Any]:
    return {name: getattr(row, name) for name in field_names}


def _save_changes(instrument: Instrument, values: dict[str, Any]) -> None:
    if _get_values(instrument, tuple(values)) == values:
        return
    for name, value in values.items():
        setattr(instrument, name, value)
    instrument.save()
