import type { SectionProps } from './SectionProps';

import { ScrollView } from 'react-native';

import { RulesSummary, StrategyTraits } from '../../../editors/rules';
import { Column, Divider } from '../../../ui';

export function DeployedRules({ detail: { snapshot }, header }: SectionProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {header}
      <Column isPadded>
        <StrategyTraits strategy={snapshot} />
      </Column>
      <Divider />
      <RulesSummary rules={snapshot} />
    </ScrollView>
  );
}
