import type { Schemas } from '../../../api';
import type { QueryState } from '../../../ui';

import { TYPE_APPEARANCES } from '../../../editors/deployments/labels';
import {
  Button,
  Column,
  Divider,
  LastUpdated,
  QueryFallback,
  Screen,
  SectionLabel,
  useDiscardGuard,
} from '../../../ui';
import { DEPLOYMENT_TYPES, useRiskOverview } from '../queries';
import { AlertSettings } from './AlertSettings';
import { LimitFields } from './LimitFields';
import { useLimitsForm } from './useLimitsForm';

const TITLE = 'Risk limits and alerts';

export function RiskLimitsScreen() {
  const query = useRiskOverview();
  if (query.data) return <LimitsForm query={query} overview={query.data} />;
  return (
    <Screen title={TITLE}>
      <QueryFallback query={query} />
    </Screen>
  );
}

interface LimitsFormProps {
  query: QueryState;
  overview: Schemas['RiskOverview'];
}

function LimitsForm({ query, overview }: LimitsFormProps) {
  const { control, isDirty, isSaving, submitForm, setPaused } = useLimitsForm(overview);
  useDiscardGuard(isDirty);
  return (
    <Screen
      title={TITLE}
      subtitle="Limits block new entries, never exits"
      footer={isDirty && <Button label="Save limits" isLoading={isSaving} requiresConnection onPress={submitForm} />}
    >
      <LastUpdated query={query} />
      {DEPLOYMENT_TYPES.map((type) => (
        <Column key={type} gap="none" role="group" aria-label={`${TYPE_APPEARANCES[type].label} limits`}>
          <Column isPadded gap="md">
            <SectionLabel isFlush>{TYPE_APPEARANCES[type].label} deployments</SectionLabel>
            <LimitFields
              control={control}
              type={type}
              status={overview[type]}
              isSaving={isSaving}
              onPauseChange={(isPaused) => setPaused(type, isPaused)}
            />
          </Column>
          <Divider />
        </Column>
      ))}
      <AlertSettings />
    </Screen>
  );
}
