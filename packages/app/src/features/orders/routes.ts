import type { FeatureRoutes } from '../../ui';
import type { OrderEntryParams } from './entry/orderValues';

import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';

import { OrderBookScreen } from './book/OrderBookScreen';
import { OrderDetailScreen } from './book/OrderDetailScreen';
import { OrderEntryScreen } from './entry/OrderEntryScreen';
import { OrderUpdateListener } from './queries';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      OrderEntry: OrderEntryParams;
      OrderDetail: { orderId: string };
    }
    interface HomeTabParamList {
      Orders: undefined;
    }
  }
}

export const orderRoutes: FeatureRoutes = {
  tab: { name: 'Orders', icon: faReceipt, component: OrderBookScreen },
  screens: { OrderEntry: OrderEntryScreen, OrderDetail: OrderDetailScreen },
  links: { OrderDetail: 'orders/:orderId' },
  Listener: OrderUpdateListener,
};
