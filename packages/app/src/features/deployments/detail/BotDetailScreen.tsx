import type { Schemas } from '../../../api';
import type { ScreenProps } from '../../../ui';

import { useMemo } from 'react';

import { formatCandleTime } from '../../../editors/trading/labels';
import { Banner, Button, Column, Divider, QueryView, Screen, SectionLabel, Text } from '../../../ui';
import { buildLevels } from '../chartAnnotations';
import { ConditionResults } from '../ConditionResults';
import { PositionActions } from '../position/PositionActions';
import { PositionSection } from '../position/PositionSection';
import { StopProtectionBanner } from '../position/StopProtectionBanner';
import { useBotExplanation } from '../queries';
import { StrategyChart } from '../StrategyChart';

/** One instrument of a deployment: its position, and the answer to "Why no alert?". */
export function BotDetailScreen({ route, navigation }: ScreenProps<'BotDetail'>) {
  const query = useBotExplanation(route.params.botId);
  const { instrument, position, signal_id: signalId } = query.data?.bot ?? {};
  const footer = signalId ? (
    <Button label="Open alert" onPress={() => navigation.navigate('AlertDetail', { signalId })} />
  ) : (
    position && <PositionActions position={position} />
  );
  return (
    <Screen
      title={instrument?.symbol ?? 'Instrument'}
      subtitle={position || signalId ? instrument?.name : 'Why no alert?'}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(explanation) => <Explanation explanation={explanation} />}</QueryView>
    </Screen>
  );
}

function Explanation({ explanation }: { explanation: Schemas['BotExplanation'] }) {
  const { bot, timeframe, candle_timestamp: candleTimestamp } = explanation;
  const { instrument, position, skipped_candle_timestamp: skippedTimestamp } = bot;
  const levels = useMemo(() => (position ? buildLevels(position) : undefined), [position]);
  return (
    <>
      <Column isPadded gap="xs">
        <Text variant="heading">{explanation.answer}</Text>
        {candleTimestamp !== null && (
          <Text variant="caption">{`Last checked: ${timeframe} candle of ${formatCandleTime(candleTimestamp, timeframe)}`}</Text>
        )}
      </Column>
      <Divider />
      {skippedTimestamp !== null && (
        <Banner
          tone="info"
          message={`Entry skipped on ${formatCandleTime(skippedTimestamp, timeframe)}. ${bot.skip_message}`}
        />
      )}
      {position && <StopProtectionBanner position={position} />}
      {position && <PositionSection position={position} />}
      <GroupSection label="Entry conditions" group={explanation.entry} priceDecimals={instrument.price_decimals} />
      <GroupSection label="Exit conditions" group={explanation.exit} priceDecimals={instrument.price_decimals} />
      <StrategyChart symbol={instrument.symbol} timeframe={timeframe} operands={explanation.operands} levels={levels} />
    </>
  );
}

interface GroupSectionProps {
  label: string;
  group: Schemas['GroupResult'] | null;
  priceDecimals: number;
}

function GroupSection({ label, group, priceDecimals }: GroupSectionProps) {
  if (!group) return null;
  const { conditions } = group;
  const metCount = conditions.filter(({ is_met }) => is_met).length;
  return (
    <>
      <SectionLabel trailing={`${metCount} of ${conditions.length} met`}>{label}</SectionLabel>
      <ConditionResults conditions={conditions} priceDecimals={priceDecimals} />
      {conditions.length > 1 && (
        <Column isPadded>
          <Text variant="caption">{`Needs: ${group.sentence}`}</Text>
        </Column>
      )}
    </>
  );
}
