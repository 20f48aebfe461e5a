import type { Schemas } from '../../api';
import type { ScreenProps, Timeframe } from '../../ui';

import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { InstrumentPicker, useRecentInstruments } from '../../editors/instruments';
import { createPreferenceHook } from '../../state/preferences';
import { IconButton, QueryView, Screen, useRefreshControl } from '../../ui';
import { PriceHeader } from './PriceHeader';
import { useTechnicals } from './queries';
import { TechnicalSummary } from './TechnicalSummary';
import { TimeframeRatings } from './TimeframeRatings';
import { TradeButtons } from './TradeButtons';

const usePreferredTimeframe = createPreferenceHook<Timeframe>('technicalsTimeframe', '1D');

export function InstrumentTechnicalsScreen({ route, navigation }: ScreenProps<'InstrumentTechnicals'>) {
  const [preferredTimeframe, updatePreferredTimeframe] = usePreferredTimeframe();
  const { symbol, timeframe = preferredTimeframe } = route.params;
  const query = useTechnicals(symbol, timeframe);
  const technicals = useLastLoadedTechnicals(symbol, query.data);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const queryClient = useQueryClient();
  const refreshControl = useRefreshControl(() => queryClient.refetchQueries({ type: 'active' }));

  const instrument = technicals?.instrument;
  const { addRecentInstrument } = useRecentInstruments();
  useEffect(() => instrument && addRecentInstrument(instrument), [instrument, addRecentInstrument]);

  function selectTimeframe(selectedTimeframe: Timeframe) {
    navigation.setParams({ timeframe: selectedTimeframe });
    updatePreferredTimeframe(() => selectedTimeframe);
  }

  return (
    <Screen
      layout="fixed"
      title={symbol}
      subtitle={technicals && `${technicals.contract.exchange} · ${technicals.contract.name}`}
      headerRight={<IconButton icon={faMagnifyingGlass} label="Search" onPress={() => setIsPickerVisible(true)} />}
      footer={technicals && <TradeButtons {...technicals} hasRefreshFailed={query.isError} />}
    >
      {technicals && <PriceHeader {...technicals} />}
      {technicals && <TimeframeRatings ratings={technicals.timeframes} value={timeframe} onChange={selectTimeframe} />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <QueryView query={{ ...query, data: query.data ?? (query.isError ? undefined : technicals) }}>
          {(data) => <TechnicalSummary technicals={data} timeframe={timeframe} />}
        </QueryView>
      </ScrollView>
      <InstrumentPicker
        isVisible={isPickerVisible}
        onSelect={(selected) => navigation.setParams({ symbol: selected.symbol })}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}

/** Keeps the last response for `symbol`, so that the screen stays in place while another time frame loads or fails. */
function useLastLoadedTechnicals(symbol: string, data: Schemas['Technicals'] | undefined) {
  const [lastData, setLastData] = useState(data);
  if (data && data !== lastData) setLastData(data);
  return lastData?.instrument.symbol === symbol ? lastData : undefined;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
