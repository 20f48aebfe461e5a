import type { Rating } from './ratings';

export const GAUGE_RADIUS = 66;
const BAND_GAP = 0.012;

/** The score range of each rating. */
export const GAUGE_BANDS: { rating: Rating; minScore: number; maxScore: number }[] = [
  { rating: 'strong_sell', minScore: -1, maxScore: -0.5 },
  { rating: 'sell', minScore: -0.5, maxScore: -0.1 },
  { rating: 'neutral', minScore: -0.1, maxScore: 0.1 },
  { rating: 'buy', minScore: 0.1, maxScore: 0.5 },
  { rating: 'strong_buy', minScore: 0.5, maxScore: 1 },
];

/** Returns the point of a score from -1 (left) to 1 (right), relative to the needle's pivot. */
export function getGaugePoint(score: number, radius = GAUGE_RADIUS) {
  const angle = (score * Math.PI) / 2;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

export function buildBandPath(minScore: number, maxScore: number): string {
  const start = getGaugePoint(minScore + BAND_GAP);
  const end = getGaugePoint(maxScore - BAND_GAP);
  return `M${start.x} ${start.y}A${GAUGE_RADIUS} ${GAUGE_RADIUS} 0 0 1 ${end.x} ${end.y}`;
}
