import { expect, it } from 'vitest';

import { createValueScale } from '../viewport/valueScale';
import { buildPolylinePath } from './polyline';

function buildPath(values) {
  return buildPolylinePath(values, createValueScale(values, { top: 0, height: 120 }), 200);
}

it('spreads the values over the width', () => {
  expect(buildPath([0, 100, 50])).toBe('M0.0 110.0L100.0 10.0L200.0 60.0');
});

it.each([[[100_000, 100_000]], [[0, 0]], [[7]]])('draws the constant values %j as a flat line', (values) => {
  expect(buildPath(values)).toBe('M0.0 60.0L200.0 60.0');
});
