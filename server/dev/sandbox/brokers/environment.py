"""Points the production broker clients at the sandbox."""

from base64 import urlsafe_b64encode

from dev.environment import SANDBOX_URL

BROKER_SANDBOX_PATH = "/brokers"
BROKER_SANDBOX_URL = SANDBOX_URL + BROKER_SANDBOX_PATH

API_KEY = "sandboxkey"
API_SECRET = "sandboxsecret"
REDIRECT_URL = f"{BROKER_SANDBOX_URL}/redirect"

BROKER_VARIABLES = {
    "BROKER_LOGIN_RATE": "1000/minute",
    "BROKER_TOKEN_KEYS": urlsafe_b64encode(b"development-only-encryption-key!").decode(),
    "KITE_API_KEY": API_KEY,
    "KITE_API_SECRET": API_SECRET,
    "KITE_API_URL": f"{BROKER_SANDBOX_URL}/kite",
    "KITE_REDIRECT_URL": REDIRECT_URL,
    "KITE_WEB_URL": f"{BROKER_SANDBOX_URL}/kite-web",
    "UPSTOX_API_KEY": API_KEY,
    "UPSTOX_API_SECRET": API_SECRET,
    "UPSTOX_API_URL": f"{BROKER_SANDBOX_URL}/upstox",
    "UPSTOX_ORDER_API_URL": f"{BROKER_SANDBOX_URL}/upstox-orders",
    "UPSTOX_REDIRECT_URL": REDIRECT_URL,
}
