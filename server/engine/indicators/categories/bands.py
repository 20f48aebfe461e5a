from engine.arrays import FloatArray
from engine.indicators.definition import BAND_OUTPUTS, Category, define_multiplier, define_period
from engine.indicators.inputs import Inputs
from engine.indicators.windows import compute_sma, compute_stdev

CATEGORY = Category("Bands and channels")


@CATEGORY.register(
    key="bollinger",
    name="Bollinger Bands",
    abbreviation="Bollinger",
    description="Bands around an average that widen when prices swing more.",
    parameters=[define_period(20, minimum=2), define_multiplier(2, "stdev_multiplier", "Standard deviations")],
    outputs=BAND_OUTPUTS,
    default_source="close",
    is_overlay=True,
)
def compute_bollinger(inputs: Inputs, period: int, stdev_multiplier: float) -> tuple[FloatArray, ...]:
    middle = compute_sma(inputs.source, period)
    distance = stdev_multiplier * compute_stdev(inputs.source, period)
    return middle + distance, middle, middle - distance
