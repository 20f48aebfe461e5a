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
    'The result is what you would have kept, after brokerage, taxes and slippage.',
    getVisibleText(page, 'Net P&L after charges'),
  );
  await scrollScreen(380);
  await showCaption(
    'Every stock has its own result. Open one to see its equity curve and trades.',
    getButton(page, /^INFY/),
  );
  await tapElement(getButton(page, /^INFY/));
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
  await selectOption(page, 'Time frame', '1m');
  await pressButton(page, 'Save');
  await showCaption(
    'Next, try it on live prices. Paper trading needs no money and no broker.',
    getButton(page, 'Paper Trade'),
  );
  await tapElement(getButton(page, 'Paper Trade'));
  await tapElement(getButton(page, 'Start paper trading'));
  await showCaption(
    'Niyam checks every stock at each candle close, even when your phone is off.',
    getButton(page, /Why no alert\?/),
  );
}

export async function recordAlert(page: Page, { startChapter, showCaption, tapElement }: Recorder) {
  startChapter('Alert');
  await returnToTab(page, 'Strategies');
  const alertsButton = getButton(page, /^Alerts, \d+ new/);
  await alertsButton.waitFor({ timeout: ALERT_TIMEOUT_MS });
  await showCaption('When your rules are met, you get an alert.', alertsButton);
  await tapElement(alertsButton);
  await tapElement(getButton(page, /Paper: bought/));
  await showCaption(
    'It shows why it fired. On paper it fills itself; a live alert waits for your tap.',
    getVisibleText(page, /^Filled/),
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
