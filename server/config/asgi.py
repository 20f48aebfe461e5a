import gc
import os
from importlib import import_module

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

from config.memory import tune_memory_management

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = get_asgi_application()

# Models can be imported only after Django is set up.
from apps.operations.middleware import BodySizeLimitMiddleware  # noqa: E402
from apps.realtime.consumers import AppConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {"http": BodySizeLimitMiddleware(http_application), "websocket": URLRouter([path("ws", AppConsumer.as_asgi())])}
)

# A full garbage collection would otherwise traverse every imported module, in the middle of a request.
import_module("config.urls")
gc.freeze()

# Django would otherwise import the views during the first request.
import_module("config.urls")
tune_memory_management()
