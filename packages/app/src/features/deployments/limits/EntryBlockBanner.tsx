import type { DeploymentType } from '../queries';

import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../../ui';
import { useRiskOverview } from '../queries';

interface EntryBlockBannerProps {
  type: DeploymentType;
}

/** Names the risk limit that blocks every entry of `type`, while one does. */
export function EntryBlockBanner({ type }: EntryBlockBannerProps) {
  const navigation = useNavigation();
  const message = useRiskOverview().data?.[type].block_message;
  if (!message) return null;
  return (
    <Banner
      icon={faShieldHalved}
      message={`No new ${type} entries. ${message}`}
      action={{ label: 'Limits', onPress: () => navigation.navigate('RiskLimits') }}
    />
  );
}
