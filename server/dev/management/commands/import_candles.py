from apps.market.management.commands import import_candles
from dev.seed.isolation import RealDataCommand


class Command(RealDataCommand, import_candles.Command):
    pass
