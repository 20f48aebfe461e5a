from engine.arrays import FloatArray
from engine.indicators.definition import HISTOGRAM_OUTPUTS, Category
from engine.indicators.inputs import Inputs

CATEGORY = Category("Price")


@CATEGORY.register(key="close", name="Close", description="The last price of the candle.", is_overlay=True)
def get_close(inputs: Inputs) -> FloatArray:
    return inputs.close


@CATEGORY.register(key="open", name="Open", description="The first price of the candle.", is_overlay=True)
def get_open(inputs: Inputs) -> FloatArray:
    return inputs.open


@CATEGORY.register(key="high", name="High", description="The highest price of the candle.", is_overlay=True)
def get_high(inputs: Inputs) -> FloatArray:
    return inputs.high


@CATEGORY.register(key="low", name="Low", description="The lowest price of the candle.", is_overlay=True)
def get_low(inputs: Inputs) -> FloatArray:
    return inputs.low


@CATEGORY.register(
    key="volume", name="Volume", description="The quantity traded during the candle.", outputs=HISTOGRAM_OUTPUTS
)
def get_volume(inputs: Inputs) -> FloatArray:
    return inputs.volume
