import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../ui';

interface HistoryButtonProps {
  strategyId: string;
}

export function HistoryButton({ strategyId }: HistoryButtonProps) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={faClockRotateLeft}
      label="Past backtests"
      onPress={() => navigation.navigate('BacktestHistory', { strategyId }, { pop: true })}
    />
  );
}
