import type { ScreenProps } from '../../../ui';

import { StyleSheet } from 'react-native';

import { RulesSummary, StrategyTraits } from '../../../editors/rules';
import { Banner, Chip, Column, Divider, QueryView, Row, Screen, SectionLabel, SPACING, Text } from '../../../ui';
import { useStrategy } from '../queries';
import { DraftActions } from './DraftActions';
import { HeaderActions } from './HeaderActions';
import { LastBacktest } from './LastBacktest';
import { RunActions } from './RunActions';

export function StrategyDetailScreen({ route, navigation }: ScreenProps<'StrategyDetail'>) {
  const query = useStrategy(route.params.strategyId);
  const FooterActions = query.data?.is_draft ? DraftActions : RunActions;
  return (
    <Screen
      title="Strategy"
      headerRight={query.data && <HeaderActions strategy={query.data} />}
      footer={query.data && <FooterActions strategy={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(strategy) => (
          <>
            {strategy.is_draft && <Banner tone="info" message="This draft is in My Strategies. Save it to run it." />}
            <Column isPadded>
              <Text variant="title">{strategy.name}</Text>
              <StrategyTraits strategy={strategy} />
            </Column>
            <Divider />
            {!strategy.is_draft && <LastBacktest strategy={strategy} />}
            <RulesSummary rules={strategy} />
            <SectionLabel trailing={strategy.instruments.length}>Instruments</SectionLabel>
            <Row rowGap="none" isWrapping style={styles.instruments}>
              {strategy.instruments.length === 0 && <Text color="textMuted">No instrument yet</Text>}
              {strategy.instruments.map((symbol) => (
                <Chip
                  key={symbol}
                  label={symbol}
                  onPress={() => navigation.navigate('InstrumentTechnicals', { symbol, timeframe: strategy.timeframe })}
                />
              ))}
            </Row>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  instruments: { paddingHorizontal: SPACING.lg },
});
