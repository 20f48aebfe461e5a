import type { Schemas } from '../../../api';
import type { Strategy } from '../queries';

import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { StackActions, useNavigation } from '@react-navigation/native';

import { flattenPages, useDeployments } from '../../../api';
import { describeUnmonitoredPositions } from '../../../editors/deployments/labels';
import { useIsOnline } from '../../../state/connection';
import { formatCount, IconButton, showErrorToast, showToast, useConfirm } from '../../../ui';
import { useDeleteStrategy, useDuplicateStrategy } from '../queries';

interface HeaderActionsProps {
  strategy: Strategy;
}

export function HeaderActions({ strategy }: HeaderActionsProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const duplication = useDuplicateStrategy();
  const deletion = useDeleteStrategy();
  const deployments = useDeployments({ strategy_id: strategy.id, is_monitoring: true });
  const isDisabled = !useIsOnline() || duplication.isPending || deletion.isPending;

  function duplicateStrategy() {
    duplication.mutate(strategy.id, {
      onSuccess: (copy) => {
        navigation.dispatch(StackActions.replace('StrategyDetail', { strategyId: copy.id }));
        showToast('Duplicated. This is the copy.', 'success');
      },
      onError: showErrorToast,
    });
  }

  async function deleteStrategy() {
    // The confirmation must name the positions that are open now, so cached data is not enough.
    const { data, error } = await deployments.refetch();
    if (error) return showErrorToast(error);
    const isConfirmed = await confirm({
      title: `Delete ${strategy.name}?`,
      message: describeDeletion(flattenPages(data)),
      confirmLabel: 'Delete strategy',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(strategy.id, { onSuccess: () => navigation.goBack(), onError: showErrorToast });
  }

  return (
    <>
      <IconButton
        icon={faPen}
        label="Edit"
        onPress={() => navigation.navigate('StrategyBuilder', { strategyId: strategy.id })}
      />
      <IconButton icon={faCopy} label="Duplicate" isDisabled={isDisabled} onPress={duplicateStrategy} />
      <IconButton icon={faTrashCan} label="Delete" isDisabled={isDisabled} onPress={deleteStrategy} />
    </>
  );
}

function describeDeletion(deployments: Schemas['Deployment'][]): string {
  const counts = (['live', 'paper'] as const).flatMap((type) => {
    const count = deployments.filter((deployment) => deployment.type === type).length;
    return count > 0 ? formatCount(count, `${type} deployment`) : [];
  });
  return [
    counts.length > 0 && `This stops ${counts.join(' and ')}.`,
    describeUnmonitoredPositions(deployments.flatMap((deployment) => deployment.open_positions)),
    'Its backtests are deleted too. This cannot be undone.',
  ]
    .filter(Boolean)
    .join('\n\n');
}
