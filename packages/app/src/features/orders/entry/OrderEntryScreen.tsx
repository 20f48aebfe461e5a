import type { ScreenProps } from '../../../ui';
import type { OrderSender } from './useOrderSubmission';

import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useApi, useBrokerHeaders, useBrokers } from '../../../api';
import { EmptyState, QueryView, Screen } from '../../../ui';
import { OrderForm } from './OrderForm';

export function OrderEntryScreen({ route: { params } }: ScreenProps<'OrderEntry'>) {
  const api = useApi();
  const getBrokerHeaders = useBrokerHeaders();
  const brokers = useBrokers();
  const linkedBrokers = brokers.data?.filter(({ link }) => link) ?? [];

  const sendOrder: OrderSender = async (draft) =>
    api.post('/orders', { body: draft, params: { header: await getBrokerHeaders(draft.broker) } });

  if (linkedBrokers.length === 0) {
    return (
      <Screen title={params.symbol}>
        <QueryView query={brokers}>{() => <BrokerRequired />}</QueryView>
      </Screen>
    );
  }
  // New params are a new draft, with its own idempotency key.
  return <OrderForm key={JSON.stringify(params)} params={params} linkedBrokers={linkedBrokers} sendOrder={sendOrder} />;
}

/** Opens Broker Link at once, and remains for a user who skips it. */
function BrokerRequired() {
  const navigation = useNavigation();
  useEffect(() => navigation.navigate('BrokerLink'), [navigation]);
  return (
    <EmptyState
      icon={faLink}
      title="Link a broker to trade"
      message="Orders are placed in your own broker account."
      action={{ label: 'Link a broker', onPress: () => navigation.navigate('BrokerLink') }}
    />
  );
}
