import type { ScreenProps } from '../../../ui';
import type { Deployment } from '../queries';

import { useState } from 'react';

import { PushPermissionBanner } from '../../../editors/alerts/PushPermissionBanner';
import { Button, EqualColumns, QueryFallback, Screen, Tabs } from '../../../ui';
import { useDeployment } from '../queries';
import { listActionNames, useDeploymentActions } from '../useDeploymentActions';
import { BotList } from './BotList';
import { DeployedRules } from './DeployedRules';
import { DeploymentOverview } from './DeploymentOverview';
import { SignalList } from './SignalList';
import { TradeList } from './TradeList';

const SECTIONS = [
  { label: 'Status', Component: BotList },
  { label: 'Alerts', Component: SignalList },
  { label: 'Trades', Component: TradeList },
  { label: 'Rules', Component: DeployedRules },
];
const SECTION_OPTIONS = SECTIONS.map(({ label }, index) => ({ label, value: index }));

export function DeploymentDetailScreen({ route, navigation }: ScreenProps<'DeploymentDetail'>) {
  const query = useDeployment(route.params.deploymentId);
  const [sectionIndex, setSectionIndex] = useState(0);
  if (!query.data) {
    return (
      <Screen title="Deployment">
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const { deployment } = query.data;
  const { strategy_id: strategyId, type } = deployment;
  const { Component: Section } = SECTIONS[sectionIndex];
  const redeployButton = strategyId && (
    <Button
      label="Deploy again"
      requiresConnection
      onPress={() => navigation.navigate('Deploy', { strategyId, type })}
    />
  );
  const header = (
    <>
      <DeploymentOverview detail={query.data} />
      <Tabs label="Deployment" options={SECTION_OPTIONS} value={sectionIndex} onChange={setSectionIndex} />
    </>
  );

  return (
    <Screen
      title={deployment.strategy_name}
      layout="fixed"
      footer={listActionNames(deployment).length > 0 ? <ActionButtons deployment={deployment} /> : redeployButton}
    >
      <PushPermissionBanner />
      <Section query={query} detail={query.data} header={header} />
    </Screen>
  );
}

function ActionButtons({ deployment }: { deployment: Deployment }) {
  const actions = useDeploymentActions(deployment);
  return (
    <EqualColumns>
      {actions.map(({ name, ...props }) => (
        <Button key={name} variant={name === 'stop' ? 'danger' : 'secondary'} {...props} />
      ))}
    </EqualColumns>
  );
}
