// Records the tutorial video from the browser preview, and replaces the one that the server ships.
import { statSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '../../../../e2e/support';
import { createRecorder } from './recorder';
import { recordBacktest, recordLibrary } from './scenes';

const VIDEO_PATH = path.resolve(__dirname, '../../../../server/apps/profiles/assets/tutorial.mp4');

test('records the tutorial video', async ({ page, openApp }, testInfo) => {
  await openApp();
  const recorder = await createRecorder(page, testInfo.outputPath());

  await recorder.showTitle(
    'How Niyam works',
    'From a ready-made strategy to your first alert, without code.',
    'All prices and results in this video are simulated.',
  );
  await recordLibrary(page, recorder);
  await recordBacktest(page, recorder);
  await recorder.showTitle(
    'Trade by your rules',
    'When you are ready, link your broker and deploy live. No order is sent without your tap.',
    'A backtest shows the past. It does not promise a profit.',
  );

  const durationSeconds = recorder.encodeVideo(VIDEO_PATH);
  expect(durationSeconds).toBeLessThanOrEqual(120);
  expect(statSync(VIDEO_PATH).size).toBeLessThan(4_000_000);
});
