import type { Strategy } from '../queries';

import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { StackActions, useNavigation } from '@react-navigation/native';

import { useIsOnline } from '../../../state/connection';
import { IconButton, showErrorToast, showToast, useConfirm } from '../../../ui';
import { useDeleteStrategy, useDuplicateStrategy } from '../queries';

interface HeaderActionsProps {
  strategy: Strategy;
}

export function HeaderActions({ strategy }: HeaderActionsProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const duplication = useDuplicateStrategy();
  const deletion = useDeleteStrategy();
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
    const isConfirmed = await confirm({
      title: `Delete ${strategy.name}?`,
      message: 'Its deployments stop and its backtests are deleted. This cannot be undone.',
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
