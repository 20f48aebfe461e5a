"""Settings for pytest. Tests use their own Redis database, so that they can run beside `npm run dev`."""

# ruff: noqa: E402, F403
import os
from urllib.parse import urlsplit

from dev.environment import SERVER_VARIABLES

TEST_REDIS_DATABASE = 15

development_redis_url = os.environ.get("REDIS_URL", SERVER_VARIABLES["REDIS_URL"])
os.environ["REDIS_URL"] = urlsplit(development_redis_url)._replace(path=f"/{TEST_REDIS_DATABASE}").geturl()

from dev.settings import *

CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
