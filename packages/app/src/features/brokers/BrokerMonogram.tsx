import type { Broker } from '../../api';
import type { ColorName } from '../../ui';

import { StyleSheet, View } from 'react-native';

import { BROKER_NAMES } from '../../api';
import { getTint, MIN_TOUCH_SIZE, RADIUS, Text, useColors } from '../../ui';

const COLOR_BY_BROKER: Record<Broker, ColorName> = { zerodha: 'series1', upstox: 'series3' };

interface BrokerMonogramProps {
  broker: Broker;
}

export function BrokerMonogram({ broker }: BrokerMonogramProps) {
  const color = useColors()[COLOR_BY_BROKER[broker]];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: getTint(color), borderColor: color }]}>
      <Text variant="title">{BROKER_NAMES[broker][0]}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
});
