import type { Order } from '../queries';

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { BROKER_NAMES, getBrokersQueryOptions, useApi } from '../../../api';
import { Banner } from '../../../ui';
import { isWorking, POLL_INTERVAL_MS } from '../queries';

interface ExpiredLinkBannersProps {
  orders: Order[];
}

/** The server cannot read an order book without an active link, so a working order may already have filled. */
export function ExpiredLinkBanners({ orders }: ExpiredLinkBannersProps) {
  const navigation = useNavigation();
  const workingBrokers = new Set(orders.filter(isWorking).map(({ broker }) => broker));
  const { data: partners = [] } = useQuery({
    ...getBrokersQueryOptions(useApi()),
    enabled: useIsFocused() && workingBrokers.size > 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return partners
    .filter(({ broker, link }) => workingBrokers.has(broker) && link?.status === 'expired')
    .map(({ broker }) => (
      <Banner
        key={broker}
        message={`Your ${BROKER_NAMES[broker]} session has ended, so an order shown as open may have filled.`}
        action={{ label: 'Log in', onPress: () => navigation.navigate('BrokerLink', { broker }) }}
      />
    ));
}
