"""Production settings, one module per subject. Values that differ between installations come from the environment."""

# ruff: noqa: F403
from config.settings.accounts import *
from config.settings.api import *
from config.settings.backtests import *
from config.settings.base import *
from config.settings.brokers import *
from config.settings.celery import *
from config.settings.deployments import *
from config.settings.feed import *
from config.settings.market import *
from config.settings.notifications import *
from config.settings.operations import *
from config.settings.orders import *
from config.settings.plans import *
from config.settings.scanners import *
from config.settings.security import *
