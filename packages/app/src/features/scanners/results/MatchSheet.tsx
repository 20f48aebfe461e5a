import type { ScanMatch, ScanRun } from '../queries';

import { faGaugeHigh } from '@fortawesome/free-solid-svg-icons/faGaugeHigh';
import { useNavigation } from '@react-navigation/native';

import { Button, Column, EqualColumns, KeyValueRow, Sheet, Text } from '../../../ui';
import { formatCandle, listMatchValues } from '../formatting';

export interface MatchSelection {
  match: ScanMatch;
  run: ScanRun;
}

interface MatchSheetProps extends MatchSelection {
  onClose: () => void;
}

export function MatchSheet({ match, run, onClose }: MatchSheetProps) {
  const navigation = useNavigation();
  const { symbol } = match;

  function openTechnicals() {
    onClose();
    navigation.navigate('InstrumentTechnicals', { symbol, timeframe: run.timeframe });
  }

  function openOrderEntry(side: 'buy' | 'sell') {
    onClose();
    navigation.navigate('OrderEntry', { symbol, side, source: 'scan' });
  }

  const actions = (
    <>
      <Button variant="secondary" icon={faGaugeHigh} label="Technicals" onPress={openTechnicals} />
      <EqualColumns>
        <Button variant="buy" label="Buy" requiresConnection onPress={() => openOrderEntry('buy')} />
        <Button variant="sell" label="Sell" requiresConnection onPress={() => openOrderEntry('sell')} />
      </EqualColumns>
    </>
  );
  return (
    <Sheet isVisible layout="form" title={symbol} subtitle={match.name} footer={actions} onClose={onClose}>
      <Column gap="none">
        <Text variant="caption">On the {formatCandle(match.candle_timestamp, run.timeframe)}</Text>
        {listMatchValues(match, run.operands).map(({ name, text }, index) => (
          <KeyValueRow key={index} isFlush label={name} value={text} />
        ))}
      </Column>
    </Sheet>
  );
}
