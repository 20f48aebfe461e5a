import type { Schemas } from '../../api';
import type { QueryState } from '../../ui';
import type { BrokerSection } from './positions';

import { faBriefcase } from '@fortawesome/free-solid-svg-icons/faBriefcase';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { useNavigation } from '@react-navigation/native';

import { Banner, EmptyState, QueryList } from '../../ui';
import { BrokerPositionRow } from './BrokerPositionRow';
import { HoldingTotals, PositionTotals } from './BrokerTotals';
import { listBrokerPositions } from './positions';

const EMPTY_STATE_BY_SECTION = {
  positions: { title: 'No positions', message: 'Today’s trades and your open futures appear here with live P&L.' },
  holdings: { title: 'No holdings', message: 'Shares that you buy for delivery appear here from the next day.' },
};

interface BrokerPositionListProps {
  query: QueryState<Schemas['BrokerPortfolio'][]>;
  section: BrokerSection;
}

export function BrokerPositionList({ query, section }: BrokerPositionListProps) {
  const positions = listBrokerPositions(query.data ?? [], section);
  const Totals = section === 'positions' ? PositionTotals : HoldingTotals;
  return (
    <>
      <BrokerErrors query={query} />
      <QueryList
        query={query}
        items={positions}
        // A broker can list one instrument twice under products that Niyam does not distinguish.
        keyExtractor={(position, index) => `${position.id}:${index}`}
        renderItem={({ item }) => <BrokerPositionRow position={item} />}
        ListHeaderComponent={positions.length > 0 ? <Totals positions={positions} /> : undefined}
        ListEmptyComponent={<EmptyPortfolio query={query} section={section} />}
      />
    </>
  );
}

function BrokerErrors({ query }: Pick<BrokerPositionListProps, 'query'>) {
  const navigation = useNavigation();
  return query.data?.map(({ broker, error_message, is_link_expired }) => {
    const action = is_link_expired
      ? { label: 'Log in', onPress: () => navigation.navigate('BrokerLink', { broker }) }
      : { label: 'Retry', onPress: query.refetch };
    return error_message ? <Banner key={broker} message={error_message} action={action} /> : null;
  });
}

function EmptyPortfolio({ query: { data: portfolios = [] }, section }: BrokerPositionListProps) {
  const navigation = useNavigation();
  if (portfolios.length === 0) {
    return (
      <EmptyState
        icon={faLink}
        title="No broker linked"
        message="Link your broker to see your positions and holdings with live P&L."
        action={{ label: 'Link a broker', onPress: () => navigation.navigate('BrokerLink') }}
      />
    );
  }
  if (portfolios.some((portfolio) => portfolio.error_message)) {
    return (
      <EmptyState
        icon={faLink}
        iconColor="warning"
        title={`Could not load your ${section}`}
        message="You can still see them in your broker’s app."
      />
    );
  }
  return (
    <EmptyState
      icon={faBriefcase}
      {...EMPTY_STATE_BY_SECTION[section]}
      action={{ label: 'Find an instrument', onPress: () => navigation.navigate('Home', { screen: 'Technicals' }) }}
    />
  );
}
