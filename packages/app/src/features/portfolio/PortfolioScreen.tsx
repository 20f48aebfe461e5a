import type { Option } from '../../ui';
import type { BrokerSection } from './positions';

import { useState } from 'react';

import { Screen, Tabs } from '../../ui';
import { BrokerPositionList } from './BrokerPositionList';
import { PaperPositionList } from './PaperPositionList';
import { usePortfolios } from './queries';

type Section = BrokerSection | 'paper';

const SECTION_OPTIONS: Option<Section>[] = [
  { value: 'positions', label: 'Positions' },
  { value: 'holdings', label: 'Holdings' },
  { value: 'paper', label: 'Paper' },
];

export function PortfolioScreen() {
  const [section, setSection] = useState<Section>('positions');
  const { brokerQuery, paperQuery } = usePortfolios();
  return (
    <Screen title="Portfolio" layout="fixed">
      <Tabs label="Portfolio section" options={SECTION_OPTIONS} value={section} onChange={setSection} />
      {section === 'paper' ? (
        <PaperPositionList query={paperQuery} />
      ) : (
        <BrokerPositionList key={section} query={brokerQuery} section={section} />
      )}
    </Screen>
  );
}
