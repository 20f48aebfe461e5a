import type { Page } from '@playwright/test';
import type { Recorder } from './recorder';

import { getVisibleText, openTab, pressButton } from '../../../../e2e/support';
import { selectOption } from '../../../../e2e/support/builder';

const ALERT_TIMEOUT_MS = 200_000;

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).first();

export async function recordLibrary(page: Page, { startChapter, showCaption, tapElement }: Recorder) {
  startChapter('Library');
  await openTab(page, 'Strategies');
  await showCaption(
    'A strategy is a set of rules for when to buy and sell. Start with a ready-made one.',
    getButton(page, 'Browse the library'),
  );
  await tapElement(getButton(page, 'Browse the library'));
  await tapElement(getButton(page, /First steps/));
  await tapElement(getButton(page, /EMA crossover/));
  await showCaption(
    'Each one explains how it works and when it fails. Tap Use to make it yours.',
    getButton(page, 'Use'),
  );
  await tapElement(getButton(page, 'Use'));
}

export async function recordBacktest(page: Page, { startChapter, showCaption, tapElement, scrollScreen }: Recorder) {
  startChapter('Backtest');
  await showCaption(
    'Change any rule you like, or go straight to a backtest on past prices.',
    getButton(page, 'Save and backtest'),
  );
  await tapElement(getButton(page, 'Save and backtest'));
  await tapElement(getButton(page, 'Run backtest'));
  await showCaption(
    'Results are after all charges. A losing rule costs you nothing here.',
    getVisibleText(page, 'Net P&L after charges'),
  );
  await scrollScreen(310);
  await showCaption(
    'Every stock has its own result. Open one to see its equity curve and trades.',
    getButton(page, /trades · /),
  );
  await tapElement(getButton(page, /trades · /));
  await getButton(page, /Buy \d+ at/).waitFor();
  await scrollScreen(520);
  await tapElement(getButton(page, /Buy \d+ at/));
  await showCaption('Check any trade on the chart, with the rule that triggered it.', getVisibleText(page, /EMA\(9\)/));
}

export async function recordPaperTrade(page: Page, { startChapter, showCaption, tapElement }: Recorder) {
  startChapter('Paper trade');
  await returnToTab(page, 'Strategies');
  await pressButton(page, /^EMA crossover/);
  await pressButton(page, 'Edit');
  // An intraday position would show the square-off time of the sandbox's 24-hour session.
  await page.getByRole('radio', { name: 'Overnight' }).click();
  // On the template's own time frame, the next scene would wait 15 minutes for its alert.
  await selectOption(page, 'Time frame', '1m');
  const timeframeField = page.getByRole('combobox', { name: 'Time frame', exact: true });
  await timeframeField.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await showCaption('Tap Edit to try other stocks, time frames or rules.', timeframeField);
  await tapElement(getButton(page, 'Save'));
  await showCaption(
    'Then paper trade on live prices. It needs no money and no broker.',
    getButton(page, 'Paper Trade'),
  );
  await tapElement(getButton(page, 'Paper Trade'));
  await tapElement(getButton(page, 'Start paper trading'));
  await showCaption(
    'Niyam checks every stock at each candle close, even when your phone is off.',
    getButton(page, /Why no alert\?/),
  );
}

export async function recordAlert(page: Page, { startChapter, showCaption, tapElement, scrollScreen }: Recorder) {
  startChapter('Alert');
  await returnToTab(page, 'Strategies');
  const alertsButton = getButton(page, /^Alerts, \d+ new/);
  await alertsButton.waitFor({ timeout: ALERT_TIMEOUT_MS });
  await showCaption('When your rules are met, you get an alert.', alertsButton);
  await tapElement(alertsButton);
  await tapElement(getButton(page, /Paper: bought/));
  await showCaption(
    'On paper, it fills itself. A live alert waits for you to tap Execute.',
    getVisibleText(page, /^Filled/),
  );
  await scrollScreen(480);
  await showCaption(
    'Every alert shows the rule that was met, with its values.',
    page.getByRole('heading', { name: 'Conditions' }),
  );
}

export async function recordScanner(page: Page, { startChapter, showCaption, tapElement }: Recorder) {
  startChapter('Scanner');
  await returnToTab(page, 'Scanners');
  await showCaption(
    'Looking for ideas? A scanner finds the stocks that meet your rules right now.',
    getButton(page, 'Pick a ready-made scan'),
  );
  await tapElement(getButton(page, 'Pick a ready-made scan'));
  await tapElement(getButton(page, /^Above yesterday's high/));
  await tapElement(getButton(page, 'Scan'));
  await showCaption(
    'Trade a match, turn the scanner into a strategy, or go live to be notified.',
    page.getByRole('heading', { name: /\d+ match/ }),
  );
}

async function returnToTab(page: Page, name: string) {
  while (await getButton(page, 'Back').isVisible()) await pressButton(page, 'Back');
  await openTab(page, name);
}
