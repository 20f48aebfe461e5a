import type { Control } from 'react-hook-form';
import type { Schemas } from '../../../api';
import type { DeploymentType } from '../queries';
import type { LimitValues } from './useLimitsForm';

import { useIsOnline } from '../../../state/connection';
import { Banner, EqualColumns, formatSigned, FormField, NumberField, SwitchRow } from '../../../ui';

const PLACEHOLDER = 'No limit';

interface LimitFieldsProps {
  control: Control<LimitValues>;
  type: DeploymentType;
  status: Schemas['RiskStatus'];
  isSaving: boolean;
  onPauseChange: (isPaused: boolean) => void;
}

export function LimitFields({ control, type, status, isSaving, onPauseChange }: LimitFieldsProps) {
  const isOnline = useIsOnline();
  const isPaused = status.limits.is_paused;
  return (
    <>
      <SwitchRow
        label={`Pause all ${type} entries`}
        hint="Open positions are still watched."
        value={isPaused}
        isDisabled={isSaving || !isOnline}
        onChange={onPauseChange}
      />
      {status.block_message && !isPaused && <Banner message={status.block_message} />}
      <EqualColumns>
        <FormField control={control} name={`${type}.max_open_positions`}>
          {(field) => (
            <NumberField
              {...field}
              label="Max open positions"
              placeholder={PLACEHOLDER}
              hint={`${status.open_position_count} open now`}
              isInteger
            />
          )}
        </FormField>
        <FormField control={control} name={`${type}.max_order_value`}>
          {(field) => <NumberField {...field} label="Max order value" placeholder={PLACEHOLDER} prefix="₹" />}
        </FormField>
      </EqualColumns>
      <FormField control={control} name={`${type}.daily_loss_limit`}>
        {(field) => (
          <NumberField
            {...field}
            label="Daily loss limit"
            placeholder={PLACEHOLDER}
            prefix="₹"
            hint={`Today: ${formatSigned(status.daily_pnl)}, counting open losses`}
          />
        )}
      </FormField>
    </>
  );
}
