const MIN_BAR_HEIGHT_PX = 1;
const MARKER_SIZE_PX = 11;

export function formatPoint(x: number, y: number): string {
  'worklet';
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function buildHorizontalLine(y: number, width: number): string {
  'worklet';
  return `M${formatPoint(0, y)}h${width}`;
}

export function buildVerticalLine(x: number, height: number): string {
  'worklet';
  return `M${formatPoint(x, 0)}v${height}`;
}

/** Builds a filled bar between two y values. It stays visible when they are equal. */
export function buildBar(centerX: number, width: number, firstY: number, secondY: number): string {
  'worklet';
  const height = Math.max(MIN_BAR_HEIGHT_PX, Math.abs(secondY - firstY));
  const corner = formatPoint(centerX - width / 2, (firstY + secondY - height) / 2);
  return `M${corner}h${width.toFixed(1)}v${height.toFixed(1)}h-${width.toFixed(1)}z`;
}

/** Builds a triangle with its tip at (`x`, `y`). */
export function buildTriangle(x: number, y: number, direction: 'up' | 'down'): string {
  'worklet';
  const baseY = direction === 'up' ? y + MARKER_SIZE_PX : y - MARKER_SIZE_PX;
  return `M${formatPoint(x, y)}L${formatPoint(x - MARKER_SIZE_PX / 2, baseY)}h${MARKER_SIZE_PX}z`;
}
