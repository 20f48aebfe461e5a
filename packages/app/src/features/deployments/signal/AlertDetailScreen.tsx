import type { Schemas } from '../../../api';
import type { ScreenProps } from '../../../ui';

import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { formatProduct } from '../../../editors/trading/labels';
import { Divider, formatPrice, ListRow, QueryView, Screen, SectionLabel, StatGrid } from '../../../ui';
import { buildSignalAnnotations } from '../chartAnnotations';
import { ConditionResults } from '../ConditionResults';
import { PositionActions } from '../position/PositionActions';
import { PositionSection } from '../position/PositionSection';
import { useSignalDetail } from '../queries';
import { StrategyChart } from '../StrategyChart';
import { ExecuteAction } from './ExecuteAction';
import { SignalOutcome } from './SignalOutcome';
import { SignalSummary } from './SignalSummary';
import { useMarkSignalRead } from './useMarkSignalRead';

const KIND_LABELS = { entry: 'Entry alert', exit: 'Exit alert' };

type SignalDetail = Schemas['SignalDetail'];

export function AlertDetailScreen({ route }: ScreenProps<'AlertDetail'>) {
  const query = useSignalDetail(route.params.signalId);
  useMarkSignalRead(route.params.signalId);
  const signal = query.data?.signal;
  return (
    <Screen
      title={signal?.symbol ?? 'Alert'}
      subtitle={signal && `${KIND_LABELS[signal.kind]} · ${signal.strategy_name}`}
      footer={query.data && renderActions(query.data)}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(detail) => <AlertContent detail={detail} />}</QueryView>
    </Screen>
  );
}

function renderActions(detail: SignalDetail) {
  const { signal, position } = detail;
  if (signal.status === 'actionable') return <ExecuteAction detail={detail} />;
  return signal.kind === 'entry' && position && !position.closed_at && <PositionActions position={position} />;
}

function AlertContent({ detail }: { detail: SignalDetail }) {
  const navigation = useNavigation();
  const annotations = useMemo(() => buildSignalAnnotations(detail), [detail]);
  const { signal, position, conditions, operands } = detail;
  const { segment, price_decimals: priceDecimals } = signal.instrument;
  const plannedStats = [
    { label: 'Stop-loss', value: formatPrice(detail.stop_price, segment) },
    { label: 'Target', value: formatPrice(detail.target_price, segment) },
    { label: 'Product', value: formatProduct(signal.product, segment) },
  ];

  return (
    <>
      <SignalSummary signal={signal} />
      <Divider />
      <SignalOutcome detail={detail} />
      {position ? <PositionSection position={position} /> : <StatGrid stats={plannedStats} />}
      <Divider />
      <StrategyChart {...annotations} symbol={signal.symbol} timeframe={signal.timeframe} operands={operands} />
      {conditions.length > 0 && <SectionLabel trailing={`${signal.timeframe} candle`}>Conditions</SectionLabel>}
      <ConditionResults conditions={conditions} priceDecimals={priceDecimals} />
      <ListRow
        icon={faTowerBroadcast}
        title="Open deployment"
        hasChevron
        onPress={() => navigation.navigate('DeploymentDetail', { deploymentId: signal.deployment_id })}
      />
    </>
  );
}
