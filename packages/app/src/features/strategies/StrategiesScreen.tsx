import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faChessKnight } from '@fortawesome/free-solid-svg-icons/faChessKnight';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';

import { flattenPages } from '../../api';
import { summarizeSymbols } from '../../editors/trading/labels';
import { Button, EmptyState, EqualColumns, QueryList, Screen } from '../../ui';
import { DeploymentsRow } from './DeploymentsRow';
import { useStrategies } from './queries';
import { StrategyRow } from './StrategyRow';

export function StrategiesScreen() {
  const navigation = useNavigation();
  const query = useStrategies();
  const strategies = flattenPages(query.data);
  const isEmpty = query.data !== undefined && strategies.length === 0;
  const libraryAction = { label: 'Library', icon: faBookOpen, onPress: () => navigation.navigate('Library') };
  const createAction = { label: 'Create', icon: faPlus, onPress: () => navigation.navigate('StrategyBuilder') };

  return (
    <Screen
      title="My Strategies"
      layout="fixed"
      footer={
        !isEmpty && (
          <EqualColumns>
            <Button variant="secondary" {...libraryAction} />
            <Button {...createAction} />
          </EqualColumns>
        )
      }
    >
      <QueryList
        ListHeaderComponent={<DeploymentsRow />}
        query={query}
        items={strategies}
        keyExtractor={({ id }) => id}
        renderItem={({ item: strategy }) => (
          <StrategyRow
            strategy={strategy}
            name={strategy.name}
            summary={
              strategy.entry.conditions.length > 0 ? strategy.entry_description.sentence : 'No entry condition yet'
            }
            detail={summarizeSymbols(strategy.instruments)}
            isDraft={strategy.is_draft}
            onPress={() => navigation.navigate('StrategyDetail', { strategyId: strategy.id })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={faChessKnight}
            title="Create or pick from the library"
            message="A strategy is your rule for when to trade. Test it on past prices before you risk a rupee."
            action={{ ...libraryAction, label: 'Browse the library' }}
            secondaryAction={{ ...createAction, label: 'Create a strategy' }}
          />
        }
      />
    </Screen>
  );
}
