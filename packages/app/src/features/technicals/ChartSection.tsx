import type { Operand } from '../../editors/conditions/conditionTypes';
import type { Timeframe } from '../../ui';

import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useIsFocused } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LiveChart, useChartData } from '../../editors/chart';
import { IndicatorSheet } from '../../editors/indicators/IndicatorSheet';
import { useIsOnline } from '../../state/connection';
import { createPreferenceHook } from '../../state/preferences';
import { Banner, Button, Chip, QueryView, Row, showToast, SPACING } from '../../ui';

const MAX_INDICATOR_COUNT = 5;
const MIN_CHART_HEIGHT = 272;
const WINDOW_HEIGHT_FRACTION = 0.42;

const useChartOperands = createPreferenceHook<Operand[]>('chartIndicators', []);

interface ChartSectionProps {
  symbol: string;
  timeframe: Timeframe;
}

/** The candle chart with the user's indicators, which are the same for every instrument. */
export function ChartSection({ symbol, timeframe }: ChartSectionProps) {
  const [operands, updateOperands] = useChartOperands();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const height = Math.max(MIN_CHART_HEIGHT, Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION));
  const { query, loadOlder } = useChartData({ symbol, timeframe, operands, isLive: useIsFocused() });
  // While offline, the screen already says when it was last updated.
  const dataUpdatedAt = useIsOnline() ? query.dataUpdatedAt : 0;
  // Placeholder data describes the previous operands.
  const statuses = (!query.isPlaceholderData && query.data?.indicatorStatuses) || [];

  function openSheet() {
    if (operands.length < MAX_INDICATOR_COUNT) setIsSheetOpen(true);
    else showToast(`A chart shows up to ${MAX_INDICATOR_COUNT} indicators. Remove one first.`, 'warning');
  }

  function addOperand(operand: Operand) {
    updateOperands((current) => [...current.filter((other) => hashKey([other]) !== hashKey([operand])), operand]);
  }

  function removeOperand(removedIndex: number) {
    updateOperands(() => operands.filter((_, index) => index !== removedIndex));
  }

  return (
    <>
      <View style={{ minHeight: height }}>
        <QueryView query={{ ...query, dataUpdatedAt }}>
          {(data) => (
            <LiveChart
              key={`${symbol}:${timeframe}`}
              symbol={symbol}
              data={data}
              height={height}
              onReachStart={loadOlder}
            />
          )}
        </QueryView>
      </View>
      <Row rowGap="none" isWrapping style={styles.chips}>
        <Chip icon={faPlus} label="Add indicator" onPress={openSheet} />
        {statuses.map(({ name }, index) => (
          <Chip key={index} label={name} onRemove={() => removeOperand(index)} />
        ))}
        {query.isLoadingError && operands.length > 0 && (
          <Button variant="text" label="Remove indicators" onPress={() => updateOperands(() => [])} />
        )}
      </Row>
      {statuses.map(({ error }, index) => error && <Banner key={index} tone="info" message={error} />)}
      {isSheetOpen && (
        <IndicatorSheet
          value={null}
          timeframe={timeframe}
          purpose="chart"
          onSubmit={addOperand}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACING.lg },
});
