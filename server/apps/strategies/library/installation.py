"""Copies the templates in `data/`, one file per category, to the database."""

from functools import cache
from pathlib import Path
from typing import Any

import yaml
from django.apps import apps as global_apps
from django.apps.registry import Apps

DATA_DIRECTORY = Path(__file__).parent / "data"
# Liquid stocks that a copy starts with, so that it can be backtested at once.
STARTER_SYMBOLS = ["RELIANCE", "HDFCBANK", "ICICIBANK", "INFY", "SBIN"]


@cache
def read_categories() -> list[dict[str, Any]]:
    return [yaml.safe_load(path.read_bytes()) for path in sorted(DATA_DIRECTORY.glob("*.yaml"))]


def install_missing_templates(apps: Apps = global_apps, **_: Any) -> None:
    """Insert the categories and templates whose ids are absent. Existing rows keep an operator's edits.

    Receives `post_migrate`, whose `apps` lacks the models if this app's migrations are not applied.
    """
    try:
        category_model = apps.get_model("strategies", "TemplateCategory")
        template_model = apps.get_model("strategies", "StrategyTemplate")
    except LookupError:
        return

    categories, templates = [], []
    for category_position, data in enumerate(read_categories()):
        category = category_model(position=category_position, **data["category"])
        categories.append(category)
        templates += [
            template_model(category=category, position=position, instruments=STARTER_SYMBOLS, **fields)
            for position, fields in enumerate(data["templates"])
        ]
    category_model.objects.bulk_create(categories, ignore_conflicts=True)
    template_model.objects.bulk_create(templates, ignore_conflicts=True)
