import type { Catalogue, Indicator } from '../indicators/catalogue';
import type { Suggestion } from '../indicators/IndicatorPicker';
import type { Comparator, Condition, Operand } from './conditionTypes';

import { findIndicator } from '../indicators/catalogue';
import { createOperand, findParameterError, isOperandValid } from '../indicators/operands';

const AVERAGE_KEY = 'sma';

export type Side = 'left' | 'right';

/** A condition whose sides may not be chosen yet. */
export interface ConditionDraft {
  left: Operand | null;
  comparator: Comparator;
  right: Operand | number | null;
}

export const EMPTY_DRAFT: ConditionDraft = { left: null, comparator: 'crosses_above', right: null };

/** A pattern compared with 0 reads as "is formed" or "is not formed", and shows no right side. */
export function isPatternStatement(catalogue: Catalogue, { left, comparator, right }: ConditionDraft): boolean {
  const hasPatternLabel = catalogue.comparators.some((option) => option.value === comparator && option.pattern_label);
  return right === 0 && hasPatternLabel && findIndicator(catalogue, left?.key)?.is_pattern === true;
}

export function isSideValid(catalogue: Catalogue, side: ConditionDraft[Side]): boolean {
  if (side === null) return false;
  return typeof side === 'number' ? !findParameterError(catalogue.constant, side) : isOperandValid(catalogue, side);
}

/** Returns the draft as a condition, or null if a side is missing or invalid. */
export function completeDraft(catalogue: Catalogue, { left, comparator, right }: ConditionDraft): Condition | null {
  if (left === null || right === null) return null;
  return isSideValid(catalogue, left) && isSideValid(catalogue, right) ? { left, comparator, right } : null;
}

/** Sets the left side. The other parts are kept if they still make sense, and otherwise get their usual values. */
export function setLeftOperand(catalogue: Catalogue, draft: ConditionDraft, left: Operand): ConditionDraft {
  const indicator = findIndicator(catalogue, left.key);
  if (!indicator || left.key === draft.left?.key) return { ...draft, left };
  if (indicator.is_pattern) return { left, comparator: '>', right: 0 };
  if (draft.left && !isPatternStatement(catalogue, draft)) return { ...draft, left };

  const level = hasSignalLine(indicator) ? undefined : indicator.levels[0];
  const isUsuallyCrossed = indicator.is_overlay || hasSignalLine(indicator);
  return { left, comparator: isUsuallyCrossed ? 'crosses_above' : '>', right: level ?? null };
}

/** Returns what an indicator in its own pane is usually compared with: its other lines, its average and its past. */
export function suggestRightOperands(catalogue: Catalogue, left: Operand): Suggestion[] {
  const indicator = findIndicator(catalogue, left.key);
  if (!indicator || indicator.is_overlay) return [];

  const name = indicator.short_name;
  const leftOutput = left.output ?? indicator.outputs[0]?.key;
  const suggestions: Suggestion[] = indicator.outputs
    .filter((output) => output.key !== leftOutput && output.plot === 'line')
    .map((output) => ({ title: `${output.label} line of ${name}`, operand: { ...left, output: output.key } }));
  const average = findIndicator(catalogue, AVERAGE_KEY);
  if (average && !left.source) {
    const { timeframe, ...source } = left;
    suggestions.push({ title: `Average of ${name}`, operand: { ...createOperand(average), source, timeframe } });
  }
  return [...suggestions, { title: `Previous ${name}`, operand: { ...left, offset: (left.offset ?? 0) + 1 } }];
}

function hasSignalLine(indicator: Indicator): boolean {
  return indicator.outputs.some((output) => output.key === 'signal');
}
