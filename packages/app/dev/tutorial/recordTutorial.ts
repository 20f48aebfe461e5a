// Records the tutorial video from the browser preview, and replaces the one that the server ships.
import { statSync } from 'node:fs';
import path from 'node:path';

import { expect, SANDBOX_URL, test } from '../../../../e2e/support';
import { createRecorder } from './recorder';
import { recordAlert, recordBacktest, recordLibrary, recordPaperTrade, recordScanner } from './scenes';

const VIDEO_PATH = path.resolve(__dirname, '../../../../server/apps/profiles/assets/tutorial.mp4');
const PRICE_URL = `${SANDBOX_URL}/market/control/prices/INFY`;

test.afterEach(({ request }) => request.delete(PRICE_URL));

test('records the tutorial video', async ({ page, openApp, request }, testInfo) => {
  // A dip and then a rise make the averages cross after the strategy has been deployed.
  const { price } = await (await request.get(PRICE_URL)).json();
  const scalePrice = (factor: number) => request.put(PRICE_URL, { data: { prices: [Math.round(price * factor)] } });
  await scalePrice(0.995);
  await openApp();
  const recorder = await createRecorder(page, testInfo.outputPath());

  await recorder.showTitle(
    'How Niyam works',
    'From a ready-made strategy to your first alert, without code.',
    'All prices and results in this video are simulated.',
  );
  await recordLibrary(page, recorder);
  await recordBacktest(page, recorder);
  await recordPaperTrade(page, recorder);
  await scalePrice(1.015);
  await recordAlert(page, recorder);
  await recordScanner(page, recorder);
  await recorder.showTitle(
    'Trade by your rules',
    'When you are ready, link your broker and deploy live. No order is sent without your tap.',
    'A backtest shows the past. It does not promise a profit.',
  );

  const durationSeconds = recorder.encodeVideo(VIDEO_PATH);
  expect(durationSeconds).toBeGreaterThanOrEqual(60);
  expect(durationSeconds).toBeLessThanOrEqual(120);
  expect(statSync(VIDEO_PATH).size).toBeLessThan(4_000_000);
});
