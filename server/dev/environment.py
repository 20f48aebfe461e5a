"""Development defaults for the environment variables that production requires."""

import os
from pathlib import Path

import environ

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
# Holds emails, stored files and the beat schedule of one running stack.
STATE_DIRECTORY = Path(os.environ.get("DEV_STATE_DIRECTORY", REPOSITORY_DIRECTORY / ".dev"))

API_PORT = int(os.environ.get("API_PORT", "8000"))
PREVIEW_PORT = int(os.environ.get("PREVIEW_PORT", "5173"))
SANDBOX_PORT = int(os.environ.get("SANDBOX_PORT", "8100"))

IS_MARKET_SIMULATED = environ.Env().bool("SEED_MARKET_DATA", default=True)

API_URL = f"http://127.0.0.1:{API_PORT}"
PREVIEW_URL = f"http://127.0.0.1:{PREVIEW_PORT}"
SANDBOX_URL = f"http://127.0.0.1:{SANDBOX_PORT}"

SERVER_VARIABLES = {
    "ALLOWED_HOSTS": "127.0.0.1,localhost",
    "DATABASE_URL": "postgres://localhost:5432/niyam",
    "DEFAULT_FROM_EMAIL": "Niyam <no-reply@niyam.test>",
    # Every development and test sign-in comes from the loopback address.
    "EMAIL_CODE_CLIENT_RATE": "600/hour",
    "EMAIL_HOST": "localhost",
    "LOG_LEVEL": "WARNING",
    "MEDIA_ROOT": str(STATE_DIRECTORY / "media"),
    "REDIS_URL": "redis://localhost:6379/0",
    "SECRET_KEY": "development-only-secret-key-that-protects-no-real-data",
}
