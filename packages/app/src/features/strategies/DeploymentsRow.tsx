import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { useNavigation } from '@react-navigation/native';

import { useDeploymentSummary } from '../../api';
import { Icon, ListRow } from '../../ui';

export function DeploymentsRow() {
  const navigation = useNavigation();
  const { data: summary } = useDeploymentSummary();
  return (
    <ListRow
      leading={<Icon icon={faTowerBroadcast} color="accent" />}
      title="Deployments"
      trailing={summary && `${summary.active_count} of ${summary.max_active_count} active`}
      hasChevron
      onPress={() => navigation.navigate('Deployments')}
    />
  );
}
