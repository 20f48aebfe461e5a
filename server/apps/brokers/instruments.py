"""Maps Niyam's instruments to a broker's identifiers, and back."""

from collections.abc import Iterable

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from apps.brokers import clients
from apps.brokers.errors import BrokerInstrumentUnavailableError
from apps.brokers.models import get_broker_name
from apps.market.models import BrokerInstrument, Instrument
from engine.markets import Broker, Segment
from integrations.broker_types import InstrumentReference
from integrations.kite.instruments import KiteInstrument, fetch_instruments


def get_instrument_reference(broker: str, instrument: Instrument) -> InstrumentReference:
    """Return the identifiers of an equity or an unexpired contract. Resolve a dynamic contract first."""
    mapping = _filter_current_mappings(broker).filter(instrument=instrument).first()
    if mapping is None:
        raise BrokerInstrumentUnavailableError(f"{instrument.symbol} is not available at {get_broker_name(broker)}.")
    return InstrumentReference(exchange=instrument.exchange, trading_symbol=mapping.trading_symbol, token=mapping.token)


def find_instruments(broker: str, references: Iterable[InstrumentReference]) -> dict[InstrumentReference, Instrument]:
    """Return the instrument of each reference that Niyam lists. A BSE holding maps to the NSE equity of its ISIN."""
    references = list(references)
    mappings = _filter_current_mappings(broker).filter(token__in={reference.token for reference in references})
    instrument_by_token = {mapping.token: mapping.instrument for mapping in mappings.select_related("instrument")}
    equities = Instrument.objects.filter(isin__in={reference.isin for reference in references if reference.isin})
    instrument_by_isin = {equity.isin: equity for equity in equities}
    return {
        reference: instrument
        for reference in references
        if (instrument := instrument_by_token.get(reference.token) or instrument_by_isin.get(reference.isin))
    }


def sync_kite_mappings() -> None:
    for segment in Segment:
        rows = fetch_instruments(clients.get_http_client(), settings.KITE_API_URL, segment)
        # An empty master is a fault at Kite, and must not stop every order in the segment.
        if rows:
            _replace_kite_mappings(segment, rows)


@transaction.atomic
def _replace_kite_mappings(segment: Segment, rows: list[KiteInstrument]) -> None:
    reference_by_name = {(row.name, row.expiry): row.reference for row in rows}
    reference_by_exchange_token = {row.exchange_token: row.reference for row in rows if row.expiry is None}

    def find_reference(instrument: Instrument) -> InstrumentReference | None:
        """An equity keeps its exchange token when it is renamed, and its name when it changes series."""
        name = (instrument.root or instrument.symbol, instrument.expiry)
        return reference_by_exchange_token.get(instrument.exchange_token) or reference_by_name.get(name)

    mappings = [
        BrokerInstrument(
            instrument=instrument, broker=Broker.ZERODHA, token=reference.token, trading_symbol=reference.trading_symbol
        )
        for instrument in Instrument.objects.filter(segment=segment, is_dynamic=False)
        if (reference := find_reference(instrument))
    ]
    BrokerInstrument.objects.bulk_create(
        mappings,
        update_conflicts=True,
        unique_fields=["instrument", "broker"],
        update_fields=["token", "trading_symbol"],
    )
    stored_mappings = BrokerInstrument.objects.filter(broker=Broker.ZERODHA, instrument__segment=segment)
    stored_mappings.exclude(id__in=[mapping.id for mapping in mappings]).delete()


def _filter_current_mappings(broker: str) -> QuerySet[BrokerInstrument]:
    """Exclude expired contracts, whose tokens the exchange assigns to other contracts."""
    return BrokerInstrument.objects.filter(broker=broker).exclude(instrument__expiry__lt=timezone.localdate())
