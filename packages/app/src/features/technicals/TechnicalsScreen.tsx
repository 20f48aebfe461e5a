import type { Instrument } from '../../editors/instruments';
import type { Option } from '../../ui';

import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { InstrumentSearch, useRecentInstruments } from '../../editors/instruments';
import { Chip, Icon, Screen, SPACING, Tabs } from '../../ui';
import { OverviewList } from './OverviewList';

const SEGMENT_OPTIONS: Option<Instrument['segment']>[] = [
  { value: 'equity', label: 'Stocks' },
  { value: 'currency_fut', label: 'Currencies' },
  { value: 'commodity_fut', label: 'Commodities' },
];

export function TechnicalsScreen() {
  const navigation = useNavigation();
  const [segment, setSegment] = useState<Instrument['segment']>('equity');
  const { recentInstruments } = useRecentInstruments();

  function openInstrument({ symbol }: Instrument) {
    Keyboard.dismiss();
    navigation.navigate('InstrumentTechnicals', { symbol });
  }

  return (
    <Screen title="Technicals" layout="fixed">
      <InstrumentSearch onSelect={openInstrument}>
        {recentInstruments.length > 0 && (
          <View role="group" aria-label="Recent instruments">
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.recents}
            >
              <Icon icon={faClockRotateLeft} size={14} />
              {recentInstruments.map((instrument) => (
                <Chip key={instrument.symbol} label={instrument.symbol} onPress={() => openInstrument(instrument)} />
              ))}
            </ScrollView>
          </View>
        )}
        <Tabs label="Market" options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />
        <OverviewList key={segment} segment={segment} onSelect={openInstrument} />
      </InstrumentSearch>
    </Screen>
  );
}

const styles = StyleSheet.create({
  recents: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
