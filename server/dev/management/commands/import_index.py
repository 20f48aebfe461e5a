from apps.market.management.commands import import_index
from dev.seed.isolation import RealDataCommand


class Command(RealDataCommand, import_index.Command):
    pass
