import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = get_asgi_application()

from apps.realtime.consumers import AppConsumer  # noqa: E402  Models can be imported only after Django is set up.

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter([path("ws", AppConsumer.as_asgi())])}
)
