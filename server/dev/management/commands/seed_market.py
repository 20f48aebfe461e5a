import time
from typing import Any

from django.core.management.base import BaseCommand

from dev.environment import IS_MARKET_SIMULATED
from dev.sandbox.market.simulation import SimulatedMarket
from dev.seed.isolation import REAL_DATABASE_MESSAGE, has_only_real_instruments
from dev.seed.market import seed_market


class Command(BaseCommand):
    help = "Stores the simulated market's instruments and candles. Later runs only add what is missing."

    def handle(self, *args: Any, **options: Any) -> None:
        if not IS_MARKET_SIMULATED:
            self.stdout.write("SEED_MARKET_DATA is false, so the simulated market is off.")
            return
        if has_only_real_instruments():
            self.stdout.write(REAL_DATABASE_MESSAGE)
            return
        self.stdout.write("Seeding simulated market data...")
        start_time = time.monotonic()
        instrument_count = seed_market(SimulatedMarket())
        self.stdout.write(f"{instrument_count} instruments are up to date ({time.monotonic() - start_time:.1f} s).")
