import type { ReactNode } from 'react';
import type { Schemas } from '../../api';

import { useNavigation } from '@react-navigation/native';

import { BROKER_NAMES } from '../../api';
import { Button, ListRow } from '../../ui';
import { BrokerMonogram } from './BrokerMonogram';

type PartnerBroker = Schemas['PartnerBroker'];

const SEGMENT_NAMES: Record<PartnerBroker['segments'][number], string> = {
  equity: 'Stocks',
  currency_fut: 'Currency',
  commodity_fut: 'MCX',
};

interface BrokerRowProps {
  partner: PartnerBroker;
  /** Replaces the button that starts a login. */
  action?: ReactNode;
  children?: ReactNode;
}

export function BrokerRow({ partner, action, children }: BrokerRowProps) {
  const { broker, link } = partner;
  const navigation = useNavigation();
  const brokerName = BROKER_NAMES[broker];
  return (
    <ListRow
      title={brokerName}
      subtitle={getSubtitleParts(partner).join(' · ')}
      leading={<BrokerMonogram broker={broker} />}
      trailing={
        action ?? (
          <Button
            label={link ? 'Log in' : 'Link'}
            accessibilityLabel={link ? `Log in to ${brokerName}` : `Link ${brokerName}`}
            requiresConnection
            onPress={() => navigation.navigate('BrokerLogin', { broker, purpose: 'link' })}
          />
        )
      }
    >
      {children}
    </ListRow>
  );
}

function getSubtitleParts({ link, segments }: PartnerBroker): string[] {
  if (link) return [link.broker_user_id, link.broker_user_name].filter(Boolean);
  return segments.map((segment) => SEGMENT_NAMES[segment]);
}
