import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../ui';

export function EmptyLibrary() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={faBookOpen}
      title="No strategies here right now"
      message="You can still build one of your own."
      action={{ label: 'Create a strategy', onPress: () => navigation.navigate('StrategyBuilder') }}
    />
  );
}
