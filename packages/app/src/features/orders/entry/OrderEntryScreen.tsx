import type { ScreenProps } from '../../../ui';
import type { OrderSender } from './useOrderSubmission';

import { useApi, useBrokerHeaders, useBrokers } from '../../../api';
import { BrokerRequired } from '../../../editors/trading/BrokerRequired';
import { QueryView, Screen } from '../../../ui';
import { OrderForm } from './OrderForm';

export function OrderEntryScreen({ route: { params } }: ScreenProps<'OrderEntry'>) {
  const api = useApi();
  const getBrokerHeaders = useBrokerHeaders();
  const brokers = useBrokers();
  const linkedBrokers = brokers.data?.filter(({ link }) => link) ?? [];

  const sendOrder: OrderSender = async (draft) => {
    const header = await getBrokerHeaders(draft.broker);
    if (params.signalId) {
      const path = { signal_id: params.signalId };
      return api.post('/signals/{signal_id}/execute', { body: draft, params: { header, path } });
    }
    if (params.positionId) {
      const path = { position_id: params.positionId };
      return api.post('/deployment-positions/{position_id}/exit', { body: draft, params: { header, path } });
    }
    return api.post('/orders', { body: draft, params: { header } });
  };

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
