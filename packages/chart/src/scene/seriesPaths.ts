import type { ChartCandle, ChartLine } from '../types';
import type { IndexScale } from '../viewport/indexScale';
import type { ValueScale } from '../viewport/valueScale';

import { CANDLE_BODY_RATIO, VOLUME_HEIGHT_RATIO } from '../layout/dimensions';
import { convertIndexToX, sliceVisible } from '../viewport/indexScale';
import { convertValueToY } from '../viewport/valueScale';
import { buildBar, formatPoint } from './shapes';

const WICK_WIDTH_PX = 1;
const DOT_SIZE_PX = 2.5;

export interface CandlePaths {
  risingCandles: string;
  fallingCandles: string;
  risingVolume: string;
  fallingVolume: string;
}

export function isRising(candle: ChartCandle): boolean {
  'worklet';
  return candle.close >= candle.open;
}

export function buildCandlePaths(
  candles: readonly ChartCandle[],
  indexScale: IndexScale,
  scale: ValueScale,
): CandlePaths {
  'worklet';
  const paths = { risingCandles: '', fallingCandles: '', risingVolume: '', fallingVolume: '' };
  const bodyWidth = indexScale.slotWidth * CANDLE_BODY_RATIO;
  const maxVolume = Math.max(...sliceVisible(candles, indexScale).map((candle) => candle.volume));
  for (let index = indexScale.firstVisibleIndex; index <= indexScale.lastVisibleIndex; index += 1) {
    const candle = candles[index];
    const x = convertIndexToX(indexScale, index);
    paths[isRising(candle) ? 'risingCandles' : 'fallingCandles'] +=
      buildBar(x, WICK_WIDTH_PX, convertValueToY(scale, candle.high), convertValueToY(scale, candle.low)) +
      buildBar(x, bodyWidth, convertValueToY(scale, candle.open), convertValueToY(scale, candle.close));
    if (candle.volume > 0) {
      const volumeTop = scale.height * (1 - (VOLUME_HEIGHT_RATIO * candle.volume) / maxVolume);
      paths[isRising(candle) ? 'risingVolume' : 'fallingVolume'] += buildBar(x, bodyWidth, volumeTop, scale.height);
    }
  }
  return paths;
}

/** Builds a path to stroke for a line, which breaks at undefined values, or a path to fill for the other shapes. */
export function buildIndicatorPath(line: ChartLine, indexScale: IndexScale, scale: ValueScale): string {
  'worklet';
  let path = '';
  for (let index = indexScale.firstVisibleIndex; index <= indexScale.lastVisibleIndex; index += 1) {
    const value = line.values[index];
    if (value == null) continue;
    const x = convertIndexToX(indexScale, index);
    const y = convertValueToY(scale, value);
    if (line.shape === 'histogram') {
      path += buildBar(x, indexScale.slotWidth * CANDLE_BODY_RATIO, y, convertValueToY(scale, 0));
    } else if (line.shape === 'dots') {
      path += buildBar(x, DOT_SIZE_PX, y - DOT_SIZE_PX / 2, y + DOT_SIZE_PX / 2);
    } else {
      path += `${path === '' || line.values[index - 1] == null ? 'M' : 'L'}${formatPoint(x, y)}`;
    }
  }
  return path;
}
