from django.apps import AppConfig


class MarketSyncConfig(AppConfig):
    name = "apps.market.sync"
    label = "market_sync"
