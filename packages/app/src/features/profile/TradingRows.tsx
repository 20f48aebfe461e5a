import type { Schemas } from '../../api';

import { faCirclePlay } from '@fortawesome/free-solid-svg-icons/faCirclePlay';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useNavigation } from '@react-navigation/native';

import { BROKER_NAMES, useBrokers } from '../../api';
import { ListRow, SectionLabel } from '../../ui';

export function TradingRows() {
  const navigation = useNavigation();
  const { data: partners } = useBrokers();
  return (
    <>
      <SectionLabel>Trading</SectionLabel>
      <ListRow
        icon={faLink}
        title="Brokers"
        subtitle={partners && describeLinks(partners)}
        hasChevron
        onPress={() => navigation.navigate('LinkedBrokers')}
      />
      <ListRow
        icon={faShieldHalved}
        title="Risk limits and alerts"
        subtitle="Daily loss, position limits and alert emails"
        hasChevron
        onPress={() => navigation.navigate('RiskLimits')}
      />
      <ListRow
        icon={faCirclePlay}
        title="How Niyam works"
        subtitle="A short video, from first strategy to first alert"
        hasChevron
        onPress={() => navigation.navigate('Tutorial')}
      />
    </>
  );
}

function describeLinks(partners: Schemas['PartnerBroker'][]): string {
  const descriptions = partners.flatMap(({ broker, link }) =>
    link ? `${BROKER_NAMES[broker]} ${link.broker_user_id}${link.status === 'expired' ? ' (login needed)' : ''}` : [],
  );
  return descriptions.join(', ') || 'Link one to place real orders';
}
