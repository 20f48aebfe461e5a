import type { Schemas } from '../../api';

import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';

import { formatNumber, Icon, ListRow, Text } from '../../ui';

const SMALL_VALUE_DECIMAL_COUNT = 4;

interface ConditionResultsProps {
  conditions: Schemas['ConditionResult'][];
  priceDecimals: number;
}

/** Each condition with the values of its two sides, and whether it was met. */
export function ConditionResults({ conditions, priceDecimals }: ConditionResultsProps) {
  function renderOperand(label: string, value: number | null) {
    return (
      <Text variant="caption">
        {label}:{' '}
        <Text variant="caption" color="textStrong">
          {formatValue(value, priceDecimals)}
        </Text>
      </Text>
    );
  }

  return conditions.map(({ sentence, is_met: isMet, left_label, left_value, right_label, right_value }, index) => (
    <ListRow
      key={index}
      leading={<Icon icon={isMet ? faCircleCheck : faCircleXmark} color={isMet ? 'accent' : 'textMuted'} />}
      title={<Text variant="strong">{sentence}</Text>}
      trailing={
        <Text variant="caption" color={isMet ? 'accent' : undefined}>
          {isMet ? 'Met' : 'Not met'}
        </Text>
      }
    >
      {renderOperand(left_label, left_value)}
      {right_label !== null && renderOperand(right_label, right_value)}
    </ListRow>
  ));
}

function formatValue(value: number | null, priceDecimals: number): string {
  if (value === null) return 'no value';
  return formatNumber(value, Math.abs(value) < 1 ? SMALL_VALUE_DECIMAL_COUNT : priceDecimals);
}
