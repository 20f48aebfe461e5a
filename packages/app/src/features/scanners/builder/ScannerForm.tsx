import type { ScreenProps } from '../../../ui';
import type { Scanner } from '../queries';
import type { ScannerValues } from './scannerValues';

import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { ConditionGroupEditor } from '../../../editors/conditions/ConditionGroupEditor';
import {
  Button,
  Column,
  flattenFormError,
  FormField,
  MAX_NAME_LENGTH,
  Screen,
  SelectField,
  showFirstError,
  showServerErrors,
  Text,
  TextField,
  TIMEFRAME_OPTIONS,
  useDiscardGuard,
} from '../../../ui';
import { useSaveScanner } from '../queries';
import { resolveScanner } from './scannerValues';
import { UniverseField } from './UniverseField';

interface ScannerFormProps {
  title: string;
  /** Undefined for a new scanner. */
  scannerId?: string;
  initialValues: Partial<ScannerValues>;
}

export function ScannerForm({ title, scannerId, initialValues }: ScannerFormProps) {
  const navigation = useNavigation();
  const createdListId = useRoute<ScreenProps<'ScannerBuilder'>['route']>().params?.createdListId;
  const form = useForm<ScannerValues>({ defaultValues: initialValues, resolver: resolveScanner, mode: 'onTouched' });
  const { control, setValue } = form;
  const conditions = useController({ control, name: 'conditions' });
  const timeframe = useWatch({ control, name: 'timeframe' });
  const save = useSaveScanner(scannerId);
  const leave = useDiscardGuard(form.formState.isDirty);

  useEffect(() => {
    if (!createdListId) return;
    setValue('universe', { kind: 'basket', value: createdListId }, { shouldDirty: true, shouldValidate: true });
  }, [createdListId, setValue]);

  function openResults({ id }: Scanner) {
    leave(() => {
      const params = { scannerId: id, shouldScan: true };
      if (scannerId) return navigation.dispatch(StackActions.popTo('ScannerResults', params));
      navigation.dispatch(StackActions.popToTop());
      navigation.navigate('ScannerResults', params);
    });
  }

  const submitForm = form.handleSubmit(
    (values) => save.mutate(values, { onSuccess: openResults, onError: (error) => showServerErrors(form, error) }),
    showFirstError,
  );

  return (
    <Screen
      title={title}
      layout="form"
      footer={<Button label="Scan" requiresConnection isLoading={save.isPending} onPress={submitForm} />}
    >
      <FormField control={control} name="name">
        {(field) => <TextField {...field} label="Name" placeholder="Oversold banks" maxLength={MAX_NAME_LENGTH} />}
      </FormField>
      <FormField control={control} name="universe">
        {({ value, onChange, error }) => <UniverseField value={value} onChange={onChange} error={error} />}
      </FormField>
      <FormField control={control} name="timeframe" dependents={form.formState.isSubmitted ? ['conditions'] : []}>
        {(field) => <SelectField {...field} label="Time frame" options={TIMEFRAME_OPTIONS} />}
      </FormField>
      <Column gap="md">
        <Text variant="heading" role="heading">
          Conditions
        </Text>
        <ConditionGroupEditor
          label="Scanner"
          value={conditions.field.value}
          onChange={conditions.field.onChange}
          timeframe={timeframe}
          errors={flattenFormError(conditions.fieldState.error)}
          emptyText="Add what must be true on the last closed candle."
        />
      </Column>
    </Screen>
  );
}
