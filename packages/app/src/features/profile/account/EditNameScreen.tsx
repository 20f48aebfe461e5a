import type { Schemas } from '../../../api';
import type { ScreenProps } from '../../../ui';

import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { useApi, useAuth } from '../../../api';
import { useUser } from '../../../state/session';
import { Button, FormField, Screen, showServerErrors, TextField, useDiscardGuard } from '../../../ui';

type NameValues = Schemas['DisplayNameRequest'];

export function EditNameScreen({ navigation }: ScreenProps<'EditName'>) {
  const api = useApi();
  const user = useUser();
  const { updateUser } = useAuth();
  const form = useForm<NameValues>({ defaultValues: { display_name: user?.display_name ?? '' } });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const update = useMutation({
    mutationFn: (body: NameValues) => api.put('/profile', { body }),
    onSuccess: updateUser,
    onError: (error) => showServerErrors(form, error),
  });
  const submitForm = form.handleSubmit((values) =>
    update.mutate(values, { onSuccess: () => leaveScreen(navigation.goBack) }),
  );

  return (
    <Screen
      title="Your name"
      layout="form"
      footer={<Button label="Save" requiresConnection isLoading={update.isPending} onPress={submitForm} />}
    >
      <FormField control={form.control} name="display_name">
        {(field) => (
          <TextField
            {...field}
            label="Name"
            autoComplete="name"
            autoCapitalize="words"
            autoFocus
            onSubmitEditing={() => submitForm()}
          />
        )}
      </FormField>
    </Screen>
  );
}
