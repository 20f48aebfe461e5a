import type { Schemas } from '../../../api';

import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';

import { Button, Text } from '../../../ui';
import { formatCountdown } from '../formatting';
import { useCurrentTimestamp } from './useCurrentTimestamp';

interface ExecuteActionProps {
  detail: Schemas['SignalDetail'];
}

export function ExecuteAction({ detail: { signal, position } }: ExecuteActionProps) {
  const navigation = useNavigation();

  function openOrderEntry() {
    const { id: signalId, symbol, side, product } = signal;
    navigation.navigate('OrderEntry', {
      signalId,
      symbol,
      side,
      product,
      quantity: position?.open_quantity ?? signal.quantity,
      broker: position?.broker ?? undefined,
      isExit: signal.kind === 'exit',
      positionId: position?.id,
    });
  }

  return (
    <>
      {signal.expires_at && <Countdown expiresAt={signal.expires_at} />}
      <Button variant={signal.side} label="Execute" requiresConnection onPress={openOrderEntry} />
    </>
  );
}

/** The phone's clock can be wrong, so only the server's status ends the execution window. */
function Countdown({ expiresAt }: { expiresAt: string }) {
  const remainingSeconds = dayjs(expiresAt).unix() - useCurrentTimestamp();
  if (remainingSeconds < 0) return null;
  return <Text variant="caption" align="center">{`This alert expires in ${formatCountdown(remainingSeconds)}`}</Text>;
}
