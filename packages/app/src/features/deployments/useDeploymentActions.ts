import type { Deployment } from './queries';

import { faCirclePause } from '@fortawesome/free-solid-svg-icons/faCirclePause';
import { faCirclePlay } from '@fortawesome/free-solid-svg-icons/faCirclePlay';
import { faCircleStop } from '@fortawesome/free-solid-svg-icons/faCircleStop';

import { useApi } from '../../api';
import { describeUnmonitoredPositions } from '../../editors/deployments/labels';
import { useIsOnline } from '../../state/connection';
import { showErrorToast, showToast, useConfirm } from '../../ui';
import { useDeploymentMutation } from './queries';

const ACTIONS = {
  pause: { label: 'Pause', icon: faCirclePause, successMessage: 'Paused. Exit alerts continue for open positions.' },
  resume: { label: 'Resume', icon: faCirclePlay, successMessage: 'Deployment resumed' },
  stop: { label: 'Stop', icon: faCircleStop, successMessage: 'Deployment stopped' },
};

type ActionName = keyof typeof ACTIONS;

/** The actions that the deployment's state allows, as the props of their buttons. */
export function useDeploymentActions(deployment: Deployment) {
  const api = useApi();
  const confirm = useConfirm();
  const mutation = useDeploymentMutation(async (name: ActionName) => {
    await api.post(`/deployments/{deployment_id}/${name}`, { params: { path: { deployment_id: deployment.id } } });
    showToast(ACTIONS[name].successMessage, 'success');
  });
  const isDisabled = !useIsOnline() || mutation.isPending;

  function confirmStop() {
    return confirm({
      title: `Stop ${deployment.strategy_name}?`,
      message:
        describeUnmonitoredPositions(deployment.open_positions) ??
        'Its alerts end. To run it later, deploy the strategy again.',
      confirmLabel: 'Stop now',
      isDestructive: true,
    });
  }

  async function runAction(name: ActionName) {
    if (name !== 'stop' || (await confirmStop())) mutation.mutate(name, { onError: showErrorToast });
  }

  return listActionNames(deployment).map((name) => {
    const { label, icon } = ACTIONS[name];
    return { name, label, icon, isDisabled, onPress: () => void runAction(name) };
  });
}

export function listActionNames({ state, open_positions }: Deployment): ActionName[] {
  if (state === 'active') return ['pause', 'stop'];
  if (state === 'paused') return ['resume', 'stop'];
  return open_positions.length > 0 ? ['stop'] : [];
}
