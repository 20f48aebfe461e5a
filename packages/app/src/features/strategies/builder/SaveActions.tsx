import type { Strategy } from '../queries';
import type { StrategyValues } from './strategyValues';

import { Button, EqualColumns, showFirstError, showServerErrors, showToast } from '../../../ui';
import { useSaveStrategy } from '../queries';
import { usePreview } from './usePreview';
import { useStrategyForm } from './useStrategyForm';

interface SaveActionsProps {
  strategy: Strategy | undefined;
  onSaved: (strategy: Strategy) => void;
}

export function SaveActions({ strategy, onSaved }: SaveActionsProps) {
  const form = useStrategyForm();
  const save = useSaveStrategy(strategy?.id);
  const { preview, isCurrent } = usePreview();

  function saveValues(values: StrategyValues) {
    const isEveryQuantityZero = isCurrent && preview?.quantities.every(({ quantity }) => quantity === 0);
    if (isEveryQuantityZero && !values.is_draft) {
      return showToast('The quantity is 0, so nothing would be traded. Raise the position size.', 'error');
    }
    save.mutate(values, { onSuccess: onSaved, onError: (error) => showServerErrors(form, error) });
  }

  function getButtonProps(isDraft: boolean) {
    const isLoading = save.isPending && save.variables.is_draft === isDraft;
    function submitForm() {
      form.setValue('is_draft', isDraft);
      return form.handleSubmit(saveValues, showFirstError)();
    }
    return { requiresConnection: true, isLoading, isDisabled: save.isPending, onPress: submitForm };
  }

  return (
    <EqualColumns>
      {(!strategy || strategy.is_draft) && (
        <Button variant="secondary" label="Keep as draft" {...getButtonProps(true)} />
      )}
      <Button label="Save" {...getButtonProps(false)} />
    </EqualColumns>
  );
}
