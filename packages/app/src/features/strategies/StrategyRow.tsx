import type { ComponentProps } from 'react';

import { StrategyTraits } from '../../editors/rules';
import { Badge, Column, ListRow, Text } from '../../ui';

interface StrategyRowProps extends ComponentProps<typeof StrategyTraits> {
  name: string;
  summary: string;
  isDraft?: boolean;
  onPress: () => void;
}

/** A strategy or a template in a list. */
export function StrategyRow({ name, summary, isDraft, onPress, ...traitsProps }: StrategyRowProps) {
  return (
    <ListRow
      title={name}
      trailing={isDraft ? <Badge label="Draft" color="warning" /> : null}
      hasChevron
      onPress={onPress}
    >
      <Column>
        <Text variant="caption" color="text" numberOfLines={2}>
          {summary}
        </Text>
        <StrategyTraits {...traitsProps} />
      </Column>
    </ListRow>
  );
}
