import type { Strategy } from '../queries';
import type { StrategyPrefill, StrategyValues } from './strategyValues';

import { StackActions, useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';

import { Screen, useDiscardGuard } from '../../../ui';
import { ConditionsField } from './ConditionsField';
import { ExitSection } from './ExitSection';
import { FormSection } from './FormSection';
import { GeneralSection } from './GeneralSection';
import { ModeTabs } from './ModeTabs';
import { SaveActions } from './SaveActions';
import { SizingSection } from './SizingSection';
import { resolveStrategy } from './strategySchema';
import { getNewValues, getSavedValues } from './strategyValues';
import { TimingSection } from './TimingSection';

interface StrategyFormProps {
  /** Undefined for a new strategy. */
  strategy?: Strategy;
  prefill?: StrategyPrefill;
}

export function StrategyForm({ strategy, prefill }: StrategyFormProps) {
  const navigation = useNavigation();
  const form = useForm<StrategyValues>({
    defaultValues: strategy ? getSavedValues(strategy) : getNewValues(prefill),
    resolver: resolveStrategy,
    mode: 'onTouched',
  });
  const leave = useDiscardGuard(form.formState.isDirty);

  function openDetail({ id }: Strategy) {
    const createAction = strategy ? StackActions.popTo : StackActions.replace;
    leave(() => navigation.dispatch(createAction('StrategyDetail', { strategyId: id })));
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={strategy ? 'Edit strategy' : 'New strategy'}
        footer={<SaveActions strategy={strategy} onSaved={openDetail} />}
      >
        <ModeTabs />
        <GeneralSection isPickerInitiallyOpen={prefill?.symbols.length === 0} />
        <FormSection title="Entry">
          <ConditionsField name="entry" label="Entry" emptyText="Add the condition that starts a trade." />
        </FormSection>
        <ExitSection />
        <SizingSection />
        <TimingSection />
      </Screen>
    </FormProvider>
  );
}
