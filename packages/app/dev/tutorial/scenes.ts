import type { Page } from '@playwright/test';
import type { Recorder } from './recorder';

import { getVisibleText, openTab } from '../../../../e2e/support';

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
