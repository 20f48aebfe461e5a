import type { Schemas } from '../../../api';
import type { SectionProps } from './SectionProps';

import { useNavigation } from '@react-navigation/native';

import { ListRow, QueryList, Text } from '../../../ui';
import { describeOpenSize } from '../formatting';
import { PositionPnl } from '../position/PositionSection';

export function BotList({ query, detail, header }: SectionProps) {
  return (
    <QueryList
      query={query}
      items={[...detail.bots].sort((first, second) => getRank(first) - getRank(second))}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <BotRow bot={item} />}
      ListHeaderComponent={header}
    />
  );
}

/** Pending alerts come first, then open positions. */
function getRank({ signal_id, position }: Schemas['Bot']): number {
  if (signal_id) return 0;
  return position ? 1 : 2;
}

function BotRow({ bot }: { bot: Schemas['Bot'] }) {
  const navigation = useNavigation();
  const { signal_id: signalId, position } = bot;

  function openBot() {
    if (signalId) navigation.navigate('AlertDetail', { signalId });
    else navigation.navigate('BotDetail', { botId: bot.id });
  }

  return (
    <ListRow
      title={bot.instrument.symbol}
      subtitle={position && !signalId ? describeOpenSize(position) : bot.status_message}
      trailing={
        <>
          {position && <PositionPnl position={position} />}
          {(signalId || !position) && (
            <Text variant="caption" color="accent">
              {signalId ? 'Open alert' : 'Why no alert?'}
            </Text>
          )}
        </>
      }
      hasChevron
      onPress={openBot}
    >
      {position?.broker && !position.stop_order && (
        <Text variant="caption" color="warning">
          Stop-loss is only an alert
        </Text>
      )}
    </ListRow>
  );
}
