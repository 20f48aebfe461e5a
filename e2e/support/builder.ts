import type { Locator, Page } from '@playwright/test';

import { pressButton } from './app';

/** One side of a condition, in the labels that the app shows. */
interface OperandInput {
  name: string;
  params?: Record<string, number>;
  line?: string;
  offset?: number;
  scaleFactor?: number;
  timeframe?: string;
  sourceName?: string;
}

/** A candlestick pattern has no right side. */
export type ConditionInput = [left: OperandInput, comparatorLabel: string, right?: OperandInput | number];

export async function enterNumber(scope: Page | Locator, label: string, value: number): Promise<void> {
  await scope.getByRole('textbox', { name: label, exact: true }).fill(String(value));
}

export async function selectOption(scope: Page | Locator, fieldLabel: string, label: string): Promise<void> {
  await scope.getByRole('combobox', { name: fieldLabel, exact: true }).selectOption({ label });
}

/** Picks `YYYY-MM-DD` in a date field, or `HH:mm` in a time field. */
export async function pickDateTime(page: Page, fieldLabel: string, value: string): Promise<void> {
  await pressButton(page, fieldLabel);
  await page.getByLabel(`${fieldLabel} picker`).fill(value);
  await pressButton(page, 'Done');
}

export async function addInstruments(page: Page, symbols: string[]): Promise<void> {
  await pressButton(page, 'Add instruments');
  for (const symbol of symbols) {
    await page.getByRole('dialog').getByRole('searchbox').fill(symbol);
    await page.getByRole('checkbox', { name: new RegExp(`^${symbol}, `) }).click();
  }
  await pressButton(page, 'Done');
}

/** Opens the condition sheet with the button named `buttonName`, and completes it. */
export async function addCondition(
  page: Page,
  buttonName: string,
  [left, comparatorLabel, right]: ConditionInput,
): Promise<void> {
  const sheet = page.getByRole('dialog');
  await pressButton(page, buttonName);
  await enterOperand(sheet, left);
  await selectOption(sheet, 'Comparison', comparatorLabel);
  if (right !== undefined) {
    // The sheet advances by itself after a left side without settings.
    if (await sheet.getByRole('button', { name: 'Next', exact: true }).isVisible()) await pressButton(sheet, 'Next');
    await sheet.getByRole('tab', { name: typeof right === 'number' ? 'Number' : 'Indicator' }).click();
    await (typeof right === 'number' ? enterNumber(sheet, 'Value', right) : enterOperand(sheet, right));
  }
  await pressButton(sheet, 'Done');
}

async function enterOperand(sheet: Locator, { name, params = {}, line, ...moreFields }: OperandInput): Promise<void> {
  await pickIndicator(sheet, name);
  for (const [label, value] of Object.entries(params)) await enterNumber(sheet, label, value);
  if (line) await sheet.getByRole('radio', { name: line, exact: true }).click();
  if (Object.keys(moreFields).length === 0) return;

  const { offset, scaleFactor, timeframe, sourceName } = moreFields;
  await pressButton(sheet, 'More');
  if (offset) await enterNumber(sheet, 'Candles ago', offset);
  if (scaleFactor) await enterNumber(sheet, 'Multiply by', scaleFactor);
  if (timeframe) await selectOption(sheet, 'Time frame', timeframe);
  if (sourceName) {
    await pressButton(sheet, 'Calculated on');
    await pickIndicator(sheet, sourceName);
  }
}

async function pickIndicator(sheet: Locator, name: string): Promise<void> {
  await sheet.getByRole('searchbox').fill(name);
  // The sentence above the list may have a button of the same name.
  await sheet.getByRole('button', { name, exact: true }).last().click();
}
