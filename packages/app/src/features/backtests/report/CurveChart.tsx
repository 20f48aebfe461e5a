import type { ChartPoint } from '@niyam/chart';

import { LineChart } from '@niyam/chart';

import { formatCompactMoney, formatMoney, getSignColor, useColors } from '../../../ui';

const CHART_HEIGHT = 150;
// The axis fits ₹9,99,999.
const MAX_FULL_AMOUNT = 999_999;

interface CurveChartProps {
  label: string;
  points: readonly ChartPoint[];
}

/** A curve in rupees, coloured by whether it ends above its start. */
export function CurveChart({ label, points }: CurveChartProps) {
  const colors = useColors();
  const change = (points.at(-1)?.value ?? 0) - (points.at(0)?.value ?? 0);
  return (
    <LineChart
      accessibilityLabel={label}
      points={points}
      height={CHART_HEIGHT}
      colors={colors}
      lineColor={colors[getSignColor(change)]}
      formatValue={formatAxisMoney}
    />
  );
}

function formatAxisMoney(value: number): string {
  if (Math.abs(value) > MAX_FULL_AMOUNT) return formatCompactMoney(value);
  return formatMoney(value, Number.isInteger(value) ? 0 : 2);
}
