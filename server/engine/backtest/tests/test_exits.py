import pytest

from engine.backtest.tests.builders import list_fills, run_table


def get_exit(rows, **rule_overrides):
    """Return the exit price and reason of a position that opens on the first of `rows`."""
    [fill] = list_fills(run_table(["100 entry", *rows], **rule_overrides))
    return fill[3:]


def test_stop_applies_on_the_entry_candle():
    result = run_table(["100 entry", "100/101/97/99", "99"])

    assert list_fills(result) == [("09:20", 100, "09:20", 98, "stop_loss")]
    assert result.metrics.gross_pnl == pytest.approx(-20)


def test_gap_through_the_stop_fills_at_the_open():
    assert get_exit(["100", "94/96/93/95"]) == (94, "stop_loss")


def test_gap_through_the_target_fills_at_the_open_although_the_stop_is_touched_later():
    assert get_exit(["100", "112/112/90/90"]) == (112, "target")


def test_target_comes_from_the_fill_price():
    assert get_exit(["105", "105/110/105/110"], target_pct=2) == (107.1, "target")


def test_stop_fills_at_its_level_not_at_the_close():
    assert get_exit(["200", "199/199/180/182"], stop_loss_pct=5) == (190, "stop_loss")


def test_stop_precedes_the_target_within_a_candle():
    assert get_exit(["100/115/95/110"]) == (98, "stop_loss")


def test_level_is_touched_despite_binary_rounding():
    # 100 * 1.1 is 110.00000000000001.
    assert get_exit(["100/110/100/105"]) == (110, "target")


def test_exit_condition_precedes_a_gap_through_the_stop():
    assert get_exit(["100 exit", "90"]) == (90, "exit_condition")


def test_exit_condition_before_the_entry_is_ignored():
    assert list_fills(run_table(["100 entry exit", "100", "101"])) == [("09:20", 100, "09:25", 101, "range_end")]


@pytest.mark.parametrize(
    ("candle", "expected"),
    [
        ("100/103/85/100", (102, "stop_loss")),
        ("100/101/85/100", (90, "target")),
        ("105/105/85/100", (105, "stop_loss")),
        ("88/105/85/100", (88, "target")),
    ],
)
def test_short_position_mirrors_the_levels(candle, expected):
    assert get_exit(["100", candle], side="sell") == expected


def test_trailing_stop_follows_the_highest_high():
    rows = ["100/105/100/105", "104.5/104.5/104/104", "104/104/100/100"]

    assert get_exit(rows, trailing_stop_pct=1) == (103.95, "trailing_stop")


def test_trailing_stop_moves_only_after_the_close():
    assert get_exit(["100/105/100/101", "101"], trailing_stop_pct=1) == (101, "trailing_stop")


@pytest.mark.parametrize("trailing_stop_pct", [2, 5])
def test_trailing_stop_that_is_not_tighter_leaves_the_stop_loss(trailing_stop_pct):
    assert get_exit(["100", "100/100/90/90"], trailing_stop_pct=trailing_stop_pct) == (98, "stop_loss")


def test_short_trailing_stop_follows_the_lowest_low():
    assert get_exit(["100/100/95/95", "95/99/95/99"], side="sell", trailing_stop_pct=1) == (95.95, "trailing_stop")
