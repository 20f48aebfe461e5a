import type { Schemas } from '../../../api';
import type { DeploymentType } from '../queries';

import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useForm } from 'react-hook-form';

import { useApi } from '../../../api';
import { showErrorToast, showToast } from '../../../ui';
import { DEPLOYMENT_TYPES, useDeploymentMutation } from '../queries';

type Limits = Schemas['RiskLimitsRequest'];
type LimitChanges = Partial<Record<DeploymentType, Partial<Limits>>>;

export type LimitValues = Record<DeploymentType, Omit<Limits, 'is_paused'>>;

const AMOUNT_SCHEMA = Joi.number()
  .min(1)
  .max(10_000_000_000)
  .allow(null)
  .messages({ '*': 'Enter ₹1 to ₹1,000 crore.' });
const LIMITS_SCHEMA = Joi.object({
  max_open_positions: Joi.number()
    .integer()
    .min(1)
    .max(1000)
    .allow(null)
    .messages({ '*': 'Enter a whole number, 1 to 1,000.' }),
  max_order_value: AMOUNT_SCHEMA,
  daily_loss_limit: AMOUNT_SCHEMA,
});
const FORM_SCHEMA = Joi.object<LimitValues>({ live: LIMITS_SCHEMA, paper: LIMITS_SCHEMA });

/** The amounts are saved together by `submitForm`. "Pause all" is urgent, so `setPaused` saves it at once. */
export function useLimitsForm(overview: Schemas['RiskOverview']) {
  const api = useApi();
  const form = useForm<LimitValues>({
    values: { live: getAmounts(overview.live.limits), paper: getAmounts(overview.paper.limits) },
    resetOptions: { keepDirtyValues: true },
    resolver: joiResolver(FORM_SCHEMA),
    mode: 'onTouched',
  });
  const mutation = useDeploymentMutation((changes: LimitChanges) =>
    Promise.all(
      DEPLOYMENT_TYPES.filter((type) => type in changes).map((type) =>
        api.put('/risk-limits/{deployment_type}', {
          params: { path: { deployment_type: type } },
          body: { ...overview[type].limits, ...changes[type] },
        }),
      ),
    ),
  );

  const submitForm = form.handleSubmit((values) =>
    mutation.mutate(values, {
      onSuccess() {
        form.reset(values, { keepDirtyValues: false });
        showToast('Limits saved', 'success');
      },
      onError: showErrorToast,
    }),
  );

  function setPaused(type: DeploymentType, isPaused: boolean) {
    mutation.mutate({ [type]: { is_paused: isPaused } }, { onError: showErrorToast });
  }

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isSaving: mutation.isPending,
    submitForm,
    setPaused,
  };
}

function getAmounts({ max_open_positions, max_order_value, daily_loss_limit }: Limits) {
  return { max_open_positions, max_order_value, daily_loss_limit };
}
