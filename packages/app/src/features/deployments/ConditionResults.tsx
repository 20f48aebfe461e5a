import type { Schemas } from '../../api';

import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';

import { Icon, ListRow, Text } from '../../ui';
import { formatOperands } from './formatting';

interface ConditionResultsProps {
  conditions: Schemas['ConditionResult'][];
  priceDecimals: number;
}

/** Each condition with the values of its two sides, and whether it was met. */
export function ConditionResults({ conditions, priceDecimals }: ConditionResultsProps) {
  return conditions.map((condition, index) => {
    const { sentence, is_met: isMet } = condition;
    const color = isMet ? 'accent' : 'textMuted';
    return (
      <ListRow
        key={index}
        leading={<Icon icon={isMet ? faCircleCheck : faCircleXmark} color={color} />}
        title={<Text variant="strong">{sentence}</Text>}
        trailing={
          <Text variant="caption" color={color}>
            {isMet ? 'Met' : 'Not met'}
          </Text>
        }
      >
        {formatOperands(condition, priceDecimals).map(({ label, value }, operandIndex) => (
          <Text key={operandIndex} variant="caption">
            {label}:{' '}
            <Text variant="caption" color="textStrong">
              {value}
            </Text>
          </Text>
        ))}
      </ListRow>
    );
  });
}
