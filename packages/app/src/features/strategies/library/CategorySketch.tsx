import type { ColorName } from '../../../ui';

import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { RADIUS, useColors } from '../../../ui';

const SIZE = 56;

interface Sketch {
  pricePath: string;
  /** The average or the levels that the price is compared with. */
  guidePath: string;
  entry: { cx: number; cy: number };
  entryColor?: ColorName;
}

const CROSSOVER_SKETCH: Sketch = {
  pricePath: 'M7 36 14 41 21 38 29 29 37 20 42 22 49 14',
  guidePath: 'M7 27Q29 32 49 25',
  entry: { cx: 29, cy: 29 },
};

const SKETCH_BY_CATEGORY_ID: Partial<Record<string, Sketch>> = {
  'trend-following': {
    pricePath: 'M7 42 15 32 21 36 30 23 36 27 44 14 49 16',
    guidePath: 'M8 49 49 25',
    entry: { cx: 21, cy: 36 },
  },
  breakouts: {
    pricePath: 'M7 41 13 32 19 42 25 32 31 41 37 29 42 16 49 11',
    guidePath: 'M7 29H49',
    entry: { cx: 37, cy: 29 },
  },
  'intraday-levels': {
    pricePath: 'M7 33 14 44 22 33 27 37 35 22 41 25 49 12',
    guidePath: 'M7 22H49M7 45H49',
    entry: { cx: 35, cy: 22 },
  },
  momentum: {
    pricePath: 'M7 44 16 41 21 43 30 36 38 27 44 18 48 9',
    guidePath: 'M7 48Q36 48 49 30',
    entry: { cx: 30, cy: 36 },
  },
  'buy-the-dip': {
    pricePath: 'M7 22 14 15 21 28 28 42 35 30 40 33 49 19',
    guidePath: 'M7 44 49 40',
    entry: { cx: 28, cy: 42 },
  },
  'short-selling': {
    pricePath: 'M7 17 13 12 19 20 24 16 30 26 37 39 42 35 49 45',
    guidePath: 'M7 26H49',
    entry: { cx: 30, cy: 26 },
    entryColor: 'candleDown',
  },
};

interface CategorySketchProps {
  categoryId: string;
}

/** A drawing of the price pattern that a category trades. A category without its own drawing shows a crossover. */
export function CategorySketch({ categoryId }: CategorySketchProps) {
  const colors = useColors();
  const {
    pricePath,
    guidePath,
    entry,
    entryColor = 'candleUp',
  } = SKETCH_BY_CATEGORY_ID[categoryId] ?? CROSSOVER_SKETCH;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} fill="none">
        <Rect width={SIZE} height={SIZE} rx={RADIUS.input} fill={colors.surface} />
        <Path d={guidePath} stroke={colors.controlBorder} strokeDasharray="2 2" />
        <Path d={pricePath} stroke={colors.accent} strokeWidth={1.75} strokeLinecap="round" strokeLinejoin="round" />
        <Circle {...entry} r={4} fill={colors[entryColor]} stroke={colors.surface} strokeWidth={1.5} />
      </Svg>
    </View>
  );
}
