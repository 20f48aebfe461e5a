from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st

from engine.sizing import SizingMode, compute_quantity, create_sizing_rules


def build_sizing(mode, sizing_value=None, stop_loss_pct=2):
    return create_sizing_rules(
        mode=mode, quantity=7, capital=100_000, sizing_value=sizing_value, stop_loss_pct=stop_loss_pct
    )


def test_fixed_quantity_ignores_the_price():
    assert compute_quantity(build_sizing(SizingMode.FIXED_QUANTITY), 1_000_000, 1) == 7


def test_capital_sizing_rounds_down():
    assert compute_quantity(build_sizing(SizingMode.CAPITAL_PCT, 10), 300, 1) == 33


def test_risk_sizing_divides_the_risk_by_the_stop_distance():
    assert compute_quantity(build_sizing(SizingMode.RISK_PCT, 1), 500, 1) == 100


def test_binary_rounding_loses_no_share():
    assert compute_quantity(build_sizing(SizingMode.RISK_PCT, 0.7), 100, 1) == 350


def test_futures_are_sized_in_lots():
    assert compute_quantity(build_sizing(SizingMode.RISK_PCT, 1, stop_loss_pct=1), 6_000, 10) == 1


def test_quantity_is_zero_if_one_share_is_too_expensive():
    assert compute_quantity(build_sizing(SizingMode.CAPITAL_PCT, 1), 1_000.05, 1) == 0


def test_percentage_modes_require_a_sizing_value():
    with pytest.raises(ValueError, match="sizing_value"):
        build_sizing(SizingMode.RISK_PCT)


@given(risk_tenths=st.integers(1, 100), stop_tenths=st.integers(1, 50), price_tenths=st.integers(1, 100))
def test_risk_sizing_equals_exact_arithmetic(risk_tenths, stop_tenths, price_tenths):
    sizing = build_sizing(SizingMode.RISK_PCT, risk_tenths / 10, stop_tenths / 10)

    expected = 100_000 * Fraction(risk_tenths, stop_tenths) // Fraction(price_tenths, 10)
    assert compute_quantity(sizing, price_tenths / 10, 1) == expected
