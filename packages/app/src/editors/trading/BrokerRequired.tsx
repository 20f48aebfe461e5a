import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { EmptyState } from '../../ui';

/** Opens Broker Link at once, and remains for a user who skips it. */
export function BrokerRequired() {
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
