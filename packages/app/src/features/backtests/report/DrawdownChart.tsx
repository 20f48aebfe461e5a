import type { ChartPoint } from '@niyam/chart';

import { LineChart } from '@niyam/chart';

import { formatPercent, SectionLabel, useColors } from '../../../ui';

const CHART_HEIGHT = 96;

interface DrawdownChartProps {
  /** Percentages, 0 or less. */
  points: readonly ChartPoint[];
  caption: string;
}

export function DrawdownChart({ points, caption }: DrawdownChartProps) {
  const colors = useColors();
  return (
    <>
      <SectionLabel trailing={caption}>Drawdown</SectionLabel>
      <LineChart
        accessibilityLabel="Drawdown curve"
        points={points}
        height={CHART_HEIGHT}
        colors={colors}
        lineColor={colors.loss}
        formatValue={formatPercent}
      />
    </>
  );
}
