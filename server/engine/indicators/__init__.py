from engine.indicators.catalogue import CANDLE_FIELD_KEYS, CATEGORIES, INDICATORS, POPULAR_KEYS
from engine.indicators.definition import Category, Indicator, Output, Parameter, Plot
from engine.indicators.inputs import Inputs

__all__ = [
    "CANDLE_FIELD_KEYS",
    "CATEGORIES",
    "INDICATORS",
    "POPULAR_KEYS",
    "Category",
    "Indicator",
    "Inputs",
    "Output",
    "Parameter",
    "Plot",
]
