import type { ReactNode } from 'react';
import type { Schemas } from '../../api';

import { BROKER_NAMES } from '../../api';
import { ListRow } from '../../ui';
import { BrokerMonogram } from './BrokerMonogram';

type PartnerBroker = Schemas['PartnerBroker'];

const SEGMENT_NAMES: Record<PartnerBroker['segments'][number], string> = {
  equity: 'Stocks',
  currency_fut: 'Currency',
  commodity_fut: 'Commodity',
};

interface BrokerRowProps {
  partner: PartnerBroker;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function BrokerRow({ partner, trailing, children }: BrokerRowProps) {
  return (
    <ListRow
      title={BROKER_NAMES[partner.broker]}
      subtitle={getSubtitleParts(partner).join(' · ')}
      leading={<BrokerMonogram broker={partner.broker} />}
      trailing={trailing}
    >
      {children}
    </ListRow>
  );
}

function getSubtitleParts({ link, segments }: PartnerBroker): string[] {
  if (link) return [link.broker_user_id, link.broker_user_name].filter(Boolean);
  return segments.map((segment) => SEGMENT_NAMES[segment]);
}
