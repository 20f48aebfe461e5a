import type { Schemas } from '../../api';

import { joiResolver } from '@hookform/resolvers/joi';
import { useMutation } from '@tanstack/react-query';
import Joi from 'joi';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button, FormField, getErrorMessage, Screen, TextField, TextSlot } from '../../ui';
import { CODE_LENGTH } from './CodeInput';
import { useRequestEmailCode } from './useRequestEmailCode';

const MAX_EMAIL_LENGTH = 254;

type EmailValues = Schemas['EmailAddressRequest'];

// Only the shape is checked here; the server has the full rules.
const EMAIL_SCHEMA = Joi.object<EmailValues>({
  email: Joi.string()
    .trim()
    .pattern(/^[^\s@]+@[^\s@]+\.[^\s@]+$/)
    .messages({ 'string.empty': 'Enter your email address.', 'string.pattern.base': 'Enter a valid email address.' }),
});

interface EmailAddressFormProps {
  title: string;
  /** Says why the address is needed. */
  introduction?: string;
  onCodeSent: (email: string) => void;
}

/** A screen that takes an email address and has a one-time code sent to it. */
export function EmailAddressForm({ title, introduction, onCodeSent }: EmailAddressFormProps) {
  const requestCode = useRequestEmailCode();
  const form = useForm<EmailValues>({ defaultValues: { email: '' }, resolver: joiResolver(EMAIL_SCHEMA) });
  const request = useMutation({
    mutationFn: requestCode,
    onError: (error) => form.setError('email', { message: getErrorMessage(error) }),
  });
  const submitForm = form.handleSubmit((values) => {
    // KeyboardAvoidingView on the code screen would not measure a keyboard that is already open.
    Keyboard.dismiss();
    const email = values.email.toLowerCase();
    if (!request.isPending) request.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <Screen
      title={title}
      layout="form"
      footer={<Button label="Send code" isLoading={request.isPending} onPress={submitForm} />}
    >
      <TextSlot>{introduction}</TextSlot>
      <FormField control={form.control} name="email">
        {(field) => (
          <TextField
            {...field}
            label="Email address"
            placeholder="you@example.com"
            hint={`We will email you a ${CODE_LENGTH}-digit code. There is no password to remember.`}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="send"
            maxLength={MAX_EMAIL_LENGTH}
            onSubmitEditing={() => submitForm()}
          />
        )}
      </FormField>
    </Screen>
  );
}
