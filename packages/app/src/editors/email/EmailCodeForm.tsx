import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode } from '../../api';
import { Button, getErrorMessage, Screen, showErrorToast, showToast, Text } from '../../ui';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { useRequestEmailCode } from './useRequestEmailCode';

interface EmailCodeFormProps {
  email: string;
  verifyCode: (code: string) => Promise<unknown>;
}

/** A screen that takes the one-time code sent to `email`, and submits it as soon as it is complete. */
export function EmailCodeForm({ email, verifyCode }: EmailCodeFormProps) {
  const requestCode = useRequestEmailCode();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);

  const verification = useMutation({
    mutationFn: verifyCode,
    onError(error) {
      // After any other error the code may still be valid, so it stays for a retry.
      if (hasErrorCode(error, 'code_incorrect', 'code_expired')) setCode('');
    },
  });

  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess() {
      setCode('');
      setResendCount((count) => count + 1);
      verification.reset();
      showToast('We sent you a new code.', 'success');
    },
    onError: showErrorToast,
  });

  function handleCodeChange(newCode: string) {
    if (verification.isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) verification.mutate(newCode);
    else verification.reset();
  }

  const isComplete = code.length === CODE_LENGTH;
  return (
    <Screen
      title="Check your email"
      layout="form"
      footer={
        <Button
          label={verification.isError && isComplete ? 'Retry' : 'Verify'}
          isDisabled={!isComplete}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <Text>
        We sent a code to <Text variant="strong">{email}</Text>. It works for 10 minutes.
      </Text>
      <CodeInput
        value={code}
        onChange={handleCodeChange}
        error={verification.isError ? getErrorMessage(verification.error) : undefined}
      />
      <ResendButton key={resendCount} isLoading={resend.isPending} onPress={resend.mutate} />
    </Screen>
  );
}
