import type { Schemas } from '../../api';
import type { QueryState } from '../../ui';

import { faFlask } from '@fortawesome/free-solid-svg-icons/faFlask';
import { useNavigation } from '@react-navigation/native';

import { PnlSummary } from '../../editors/trading/PnlSummary';
import { usePaperExit } from '../../editors/trading/usePaperExit';
import { EmptyState, formatCompactMoney, QueryList, SignedText } from '../../ui';
import { PositionRow } from './PositionRow';
import { PAPER_PORTFOLIO_KEY } from './queries';
import { useLiveTotals } from './useLiveTotals';

interface PaperPositionListProps {
  query: QueryState<Schemas['PaperPortfolio']>;
}

export function PaperPositionList({ query }: PaperPositionListProps) {
  const navigation = useNavigation();
  return (
    <QueryList
      query={query}
      items={query.data?.positions}
      keyExtractor={(position) => position.id}
      renderItem={({ item }) => <PaperPositionRow position={item} />}
      ListHeaderComponent={query.data && <PaperTotals portfolio={query.data} />}
      ListEmptyComponent={
        <EmptyState
          icon={faFlask}
          title="No paper positions"
          message="Open a strategy and tap Paper Trade to run it without real money."
          action={{ label: 'Open my strategies', onPress: () => navigation.navigate('Home', { screen: 'Strategies' }) }}
        />
      }
    />
  );
}

interface PaperTotalsProps {
  portfolio: Schemas['PaperPortfolio'];
}

function PaperTotals({ portfolio: { positions, realised_pnl_today, realised_pnl_total } }: PaperTotalsProps) {
  const { pnl } = useLiveTotals(positions);
  if (positions.length === 0 && realised_pnl_total === 0) return null;
  const pnlByLabel = {
    Open: pnl,
    'Closed today': realised_pnl_today,
    'Closed earlier': realised_pnl_total - realised_pnl_today,
  };
  const stats = Object.entries(pnlByLabel).map(([label, value]) => ({
    label,
    value: <SignedText value={value} format={formatCompactMoney} />,
  }));
  return <PnlSummary label="Paper P&L, after charges" pnl={pnl + realised_pnl_total} stats={stats} />;
}

interface PaperPositionRowProps {
  position: Schemas['PaperPosition'];
}

function PaperPositionRow({ position }: PaperPositionRowProps) {
  const exitButton = usePaperExit({ positionId: position.id, symbol: position.symbol, queryKey: PAPER_PORTFOLIO_KEY });
  return <PositionRow position={position} exitButton={exitButton} />;
}
