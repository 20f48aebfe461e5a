import type { ScreenProps } from '../../../ui';

import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { useState } from 'react';

import { flattenPages, useDeployments, useDeploymentSummary } from '../../../api';
import { PushPermissionBanner } from '../../../editors/alerts/PushPermissionBanner';
import { Button, EmptyState, QueryList, Screen, Tabs } from '../../../ui';
import { EntryBlockBanner } from '../limits/EntryBlockBanner';
import { DEPLOYMENT_TYPES } from '../queries';
import { DeploymentRow } from './DeploymentRow';

const GROUP_OPTIONS = [
  { value: 'running', label: 'Running' },
  { value: 'ended', label: 'Ended' },
] as const;

const EMPTY_TEXT_BY_GROUP = {
  running: { title: 'Nothing is running', message: 'Open a strategy, then tap Paper Trade or Deploy Live.' },
  ended: { title: 'Nothing has ended', message: 'Stopped and expired deployments stay here with their results.' },
};

export function DeploymentsScreen({ navigation }: ScreenProps<'Deployments'>) {
  const [group, setGroup] = useState<keyof typeof EMPTY_TEXT_BY_GROUP>('running');
  const query = useDeployments({ is_monitoring: group === 'running' });
  const { data: summary } = useDeploymentSummary();

  return (
    <Screen
      title="Deployments"
      subtitle={summary && `${summary.active_count} of ${summary.max_active_count} active`}
      layout="fixed"
      headerRight={
        <Button
          variant="text"
          icon={faShieldHalved}
          label="Risk limits"
          onPress={() => navigation.navigate('RiskLimits')}
        />
      }
    >
      <PushPermissionBanner />
      {DEPLOYMENT_TYPES.map((type) => (
        <EntryBlockBanner key={type} type={type} />
      ))}
      <Tabs label="Deployments" options={GROUP_OPTIONS} value={group} onChange={setGroup} />
      <QueryList
        query={query}
        items={flattenPages(query.data)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DeploymentRow deployment={item} />}
        ListEmptyComponent={
          <EmptyState
            {...EMPTY_TEXT_BY_GROUP[group]}
            icon={faTowerBroadcast}
            action={{ label: 'Open my strategies', onPress: () => navigation.popTo('Home', { screen: 'Strategies' }) }}
          />
        }
      />
    </Screen>
  );
}
