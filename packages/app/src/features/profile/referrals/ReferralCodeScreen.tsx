import type { ScreenProps } from '../../../ui';

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../../../api';
import { Button, getErrorMessage, Screen, showToast, Text, TextField } from '../../../ui';
import { REFERRALS_QUERY_KEY } from '../queries';

export function ReferralCodeScreen({ route, navigation }: ScreenProps<'ReferralCode'>) {
  const api = useApi();
  const queryClient = useQueryClient();
  const [code, setCode] = useState(route.params?.code ?? '');
  const entry = useMutation({
    mutationFn: () => api.post('/referrals', { body: { code } }),
    onSuccess(summary) {
      queryClient.setQueryData(REFERRALS_QUERY_KEY, summary);
      showToast('Code applied.', 'success');
    },
  });

  function applyCode() {
    if (!entry.isPending) entry.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  function handleChange(newCode: string) {
    setCode(newCode);
    if (entry.isError) entry.reset();
  }

  return (
    <Screen
      title="Invited by a friend?"
      layout="form"
      footer={<Button label="Apply code" requiresConnection isLoading={entry.isPending} onPress={applyCode} />}
    >
      <Text>Thank them with their code. Their plan is extended once you have linked a broker.</Text>
      <TextField
        label="Referral code"
        value={code}
        onChange={handleChange}
        error={entry.isError ? getErrorMessage(entry.error) : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!route.params}
        onSubmitEditing={applyCode}
      />
    </Screen>
  );
}
