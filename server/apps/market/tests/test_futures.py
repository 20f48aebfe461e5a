from datetime import date

import pytest

from apps.market.errors import NoCurrentContractError
from apps.market.futures import ContractPeriod, get_contract_periods, resolve_contract
from apps.market.tests.builders import create_calendar_day, create_dynamic_contract, create_future, create_instrument
from engine.markets import Exchange, Segment

pytestmark = pytest.mark.django_db

JUNE_EXPIRY, JULY_EXPIRY = date(2024, 6, 28), date(2024, 7, 31)


def create_contracts(root, **fields):
    contracts = [create_future(root, expiry, **fields) for expiry in (JUNE_EXPIRY, JULY_EXPIRY)]
    return create_dynamic_contract(root, **fields), *contracts


@pytest.mark.parametrize(
    ("root", "day", "expected_expiry"),
    [
        ("COPPER", date(2024, 6, 19), JUNE_EXPIRY),
        ("COPPER", date(2024, 6, 20), JULY_EXPIRY),
        ("CRUDEOIL", date(2024, 6, 26), JUNE_EXPIRY),
        ("CRUDEOIL", date(2024, 6, 27), JULY_EXPIRY),
    ],
)
def test_a_dynamic_contract_rolls_before_delivery_or_expiry(root, day, expected_expiry):
    dynamic_contract, *_ = create_contracts(root)

    assert resolve_contract(dynamic_contract, day).expiry == expected_expiry


def test_a_holiday_brings_the_roll_forward():
    dynamic_contract, *_ = create_contracts("COPPER")
    create_calendar_day(date(2024, 6, 25), exchange=Exchange.MCX)

    assert resolve_contract(dynamic_contract, date(2024, 6, 19)).expiry == JULY_EXPIRY


def test_a_weekly_contract_is_never_resolved():
    dynamic_contract, june_contract, _ = create_contracts("USDINR", segment=Segment.CURRENCY_FUTURE)
    create_future("USDINR", date(2024, 6, 14), is_weekly=True, segment=Segment.CURRENCY_FUTURE)

    assert resolve_contract(dynamic_contract, date(2024, 6, 3)) == june_contract


def test_a_root_is_not_matched_by_prefix():
    create_contracts("GOLDM")

    with pytest.raises(NoCurrentContractError):
        resolve_contract(create_dynamic_contract("GOLD"), date(2024, 6, 3))


def test_contract_periods_divide_a_range_at_the_roll():
    dynamic_contract, june_contract, july_contract = create_contracts("COPPER")

    assert get_contract_periods(dynamic_contract, date(2024, 6, 1), date(2024, 7, 5)) == [
        ContractPeriod(june_contract, date(2024, 6, 1), date(2024, 6, 19)),
        ContractPeriod(july_contract, date(2024, 6, 20), date(2024, 7, 5)),
    ]


def test_an_equity_has_one_period():
    equity = create_instrument()

    assert get_contract_periods(equity, JUNE_EXPIRY, JULY_EXPIRY) == [ContractPeriod(equity, JUNE_EXPIRY, JULY_EXPIRY)]
