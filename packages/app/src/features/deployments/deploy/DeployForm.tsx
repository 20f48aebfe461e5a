import type { Schemas } from '../../../api';
import type { DeploymentType } from '../queries';

import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { isBrokerLinkError, useApi, useRequestPushPermission } from '../../../api';
import { DEPLOY_LABELS } from '../../../editors/deployments/labels';
import { StrategyTraits } from '../../../editors/rules';
import { summarizeSymbols } from '../../../editors/trading/labels';
import {
  Banner,
  Button,
  Column,
  Divider,
  formatDateTime,
  getErrorMessage,
  KeyValueRow,
  Screen,
  SectionLabel,
  SegmentedField,
  Text,
} from '../../../ui';
import { useDeploymentMutation } from '../queries';
import { DeploymentSteps } from './DeploymentSteps';

const VALIDITY_LABELS = { today: 'Today', '7_days': '7 days', '30_days': '30 days' };

interface DeployFormProps {
  type: DeploymentType;
  strategy: Schemas['Strategy'];
  options: Schemas['DeploymentOptions'];
}

export function DeployForm({ type, strategy, options }: DeployFormProps) {
  const api = useApi();
  const navigation = useNavigation();
  const requestPushPermission = useRequestPushPermission();
  const [validity, setValidity] = useState<Schemas['DeployRequest']['validity']>('7_days');
  const mutation = useDeploymentMutation(() =>
    api.post('/deployments', { body: { strategy_id: strategy.id, type, validity } }),
  );
  const expiresAt = options.validities.find((option) => option.validity === validity)?.expires_at;
  // While the mutation is pending, the count can already include the new deployment.
  const isAtLimit = options.active_count >= options.max_active_count && !mutation.isPending;

  function deployStrategy() {
    mutation.mutate(undefined, {
      onSuccess({ deployment }) {
        navigation.dispatch(StackActions.replace('DeploymentDetail', { deploymentId: deployment.id }));
        void requestPushPermission();
      },
      onError: (error) => isBrokerLinkError(error) && navigation.navigate('BrokerLink'),
    });
  }

  const footer = (
    <>
      {isAtLimit && (
        <Banner
          message="Deployment limit reached. Pause or stop one to start another."
          action={{ label: 'Manage', onPress: () => navigation.navigate('Deployments') }}
        />
      )}
      {mutation.error && !isAtLimit && <Banner tone="error" message={getErrorMessage(mutation.error)} />}
      <Button
        label={type === 'live' ? 'Start live alerts' : 'Start paper trading'}
        isDisabled={isAtLimit}
        isLoading={mutation.isPending}
        requiresConnection
        onPress={deployStrategy}
      />
    </>
  );

  return (
    <Screen
      title={DEPLOY_LABELS[type]}
      subtitle={`${options.active_count} of ${options.max_active_count} deployments active`}
      footer={footer}
    >
      <Column isPadded gap="lg">
        <Column>
          <Text variant="title">{strategy.name}</Text>
          <StrategyTraits strategy={strategy} detail={summarizeSymbols(strategy.instruments)} />
        </Column>
        <SegmentedField
          label="Run for"
          options={options.validities.map(({ validity: value }) => ({ value, label: VALIDITY_LABELS[value] }))}
          value={validity}
          onChange={setValidity}
          hint={
            expiresAt && `New entries until ${formatDateTime(expiresAt)}. Open positions are watched until they close.`
          }
        />
      </Column>
      <Divider />
      <DeploymentSteps type={type} strategy={strategy} />
      {options.dynamic_contracts.length > 0 && (
        <SectionLabel trailing="Rolls before expiry">Contracts now</SectionLabel>
      )}
      {options.dynamic_contracts.map(({ symbol, contract }) => (
        <KeyValueRow key={symbol} label={symbol} value={contract?.symbol ?? 'No contract available'} />
      ))}
    </Screen>
  );
}
