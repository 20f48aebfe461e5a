import { useNavigation } from '@react-navigation/native';

import { useBrokers } from '../../../api';
import { Banner } from '../../../ui';

export function ExpiredBrokerBanner() {
  const navigation = useNavigation();
  const { data: brokers } = useBrokers();
  if (!brokers || brokers.some(({ link }) => link?.status === 'active')) return null;
  return (
    <Banner
      message="Log in to your broker now, so that you can execute the next alert at once."
      action={{ label: 'Log in', onPress: () => navigation.navigate('BrokerLink') }}
    />
  );
}
