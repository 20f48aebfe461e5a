import { globSync } from 'node:fs';
import path from 'node:path';
import { isWorkletFunction } from 'react-native-worklets';

const CHART_DIRECTORY = path.join(__dirname, '../../chart/src');

const worklets = globSync('**/*.ts', { cwd: CHART_DIRECTORY, exclude: ['**/*.test.ts'] })
  .flatMap((file) => Object.entries(jest.requireActual<object>(path.join(CHART_DIRECTORY, file))))
  .filter(([, value]) => isWorkletFunction(value));

/** Returns the captured values that throw on the UI thread: plain functions, and worklets declared after their caller. */
function findInvalidCaptures(value: unknown): unknown[] {
  if (isWorkletFunction(value)) return Object.values(value.__closure ?? {}).flatMap(findInvalidCaptures);
  return value === undefined || typeof value === 'function' ? [value] : [];
}

// The preview and Jest run worklets on the JavaScript thread, where such calls succeed.
test.each(worklets)('the worklet %s calls only worklets', (_name, worklet) => {
  expect(findInvalidCaptures(worklet)).toStrictEqual([]);
});
