import type { ColorName } from '../theme';

export type OptionValue = string | number;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  /** The fill of a selected segment, for options with a market meaning such as Buy and Sell. */
  color?: ColorName;
}

/** The props of every control that selects one of several options. */
export interface ChoiceProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
