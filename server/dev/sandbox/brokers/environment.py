"""Points the production broker clients at the sandbox."""

from base64 import urlsafe_b64encode

from dev.environment import SANDBOX_URL

# Zerodha's own client discards the path of its base URL, so Kite's API has to be at the root. Mount this app last.
BROKER_SANDBOX_PATH = "/"
BROKER_SANDBOX_URL = f"{SANDBOX_URL}/brokers"

API_KEY = "sandboxkey"
API_SECRET = "sandboxsecret"
REDIRECT_URL = f"{BROKER_SANDBOX_URL}/redirect"

BROKER_VARIABLES = {
    "BROKER_LOGIN_RATE": "1000/minute",
    "BROKER_TOKEN_KEYS": urlsafe_b64encode(b"development-only-encryption-key!").decode(),
    "KITE_API_KEY": API_KEY,
    "KITE_API_SECRET": API_SECRET,
    "KITE_API_URL": SANDBOX_URL,
    "KITE_REDIRECT_URL": REDIRECT_URL,
    "KITE_WEB_URL": f"{BROKER_SANDBOX_URL}/kite-web",
    "UPSTOX_API_KEY": API_KEY,
    "UPSTOX_API_SECRET": API_SECRET,
    "UPSTOX_API_URL": f"{BROKER_SANDBOX_URL}/upstox",
    "UPSTOX_ORDER_API_URL": f"{BROKER_SANDBOX_URL}/upstox-orders",
    "UPSTOX_REDIRECT_URL": REDIRECT_URL,
}
