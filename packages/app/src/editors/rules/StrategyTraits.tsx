import type { Schemas } from '../../api';

import { Badge, Row, Text } from '../../ui';
import { HOLDING_MODE_LABELS, SIDE_APPEARANCES } from './labels';

interface StrategyTraitsProps {
  strategy: Pick<Schemas['Strategy'], 'side' | 'timeframe' | 'holding_mode'>;
  /** Appended to the line. */
  detail?: string;
}

/** One line with a strategy's side, time frame and holding mode. */
export function StrategyTraits({ strategy, detail }: StrategyTraitsProps) {
  return (
    <Row>
      <Badge {...SIDE_APPEARANCES[strategy.side]} />
      <Text variant="caption" numberOfLines={1}>
        {[strategy.timeframe, HOLDING_MODE_LABELS[strategy.holding_mode], detail].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}
