import type { MatchSelection } from './MatchSheet';

import { Sparkline } from '@niyam/chart';
import { StyleSheet } from 'react-native';

import {
  ActionRow,
  Badge,
  Column,
  formatNumber,
  formatPercent,
  getSignColor,
  Row,
  SignedText,
  Text,
  useColors,
} from '../../../ui';
import { listMatchValues } from '../formatting';

interface MatchRowProps extends MatchSelection {
  onPress: () => void;
}

export function MatchRow({ match, run, onPress }: MatchRowProps) {
  const colors = useColors();
  const { closes, day_change_pct: dayChange } = match;
  const trendColor = colors[getSignColor(closes[closes.length - 1] - closes[0])];
  const valuesText = listMatchValues(match, run.operands)
    .map(({ name, text }) => `${name}\u00a0${text}`)
    .join(' · ');

  return (
    <ActionRow onPress={onPress}>
      <Row>
        <Column isFlexible gap="none">
          <Row isWrapping>
            <Text variant="strong">{match.symbol}</Text>
            {match.is_new && <Badge label="New" color="accent" />}
          </Row>
          <Text variant="caption" numberOfLines={1}>
            {match.name}
          </Text>
        </Column>
        {closes.length > 1 && <Sparkline values={closes} width={56} height={24} color={trendColor} />}
        <Column gap="none" align="flex-end" style={styles.price}>
          <Text variant="strong">{formatNumber(match.last_price, match.price_decimals)}</Text>
          {dayChange !== null && <SignedText variant="caption" value={dayChange} format={formatPercent} />}
        </Column>
      </Row>
      <Text variant="caption" color="text" numberOfLines={2}>
        {valuesText}
      </Text>
    </ActionRow>
  );
}

const styles = StyleSheet.create({
  price: { minWidth: 76 },
});
