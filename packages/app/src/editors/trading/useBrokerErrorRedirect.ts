import type { Broker } from '../../api';

import { useNavigation } from '@react-navigation/native';

import { hasErrorCode, isBrokerLinkError } from '../../api';

/** Returns a function that opens the screen on which the user can resolve a refused order, if there is one. */
export function useBrokerErrorRedirect(): (error: unknown, broker: Broker) => void {
  const navigation = useNavigation();
  return (error, broker) => {
    if (isBrokerLinkError(error)) navigation.navigate('BrokerLink', { broker });
    if (hasErrorCode(error, 'holdings_authorisation_required'))
      navigation.navigate('HoldingsAuthorisation', { broker });
  };
}
