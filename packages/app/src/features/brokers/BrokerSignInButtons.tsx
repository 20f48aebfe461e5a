import type { Broker } from '../../api';

import { useNavigation } from '@react-navigation/native';

import { BROKER_NAMES } from '../../api';
import { Button } from '../../ui';

const BROKERS = Object.keys(BROKER_NAMES) as Broker[];

export function BrokerSignInButtons() {
  const navigation = useNavigation();
  return BROKERS.map((broker) => (
    <Button
      key={broker}
      label={`Continue with ${BROKER_NAMES[broker]}`}
      onPress={() => navigation.navigate('BrokerLogin', { broker, purpose: 'signIn' })}
    />
  ));
}
