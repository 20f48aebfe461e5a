import type { Schemas } from '../../../api';
import type { BacktestSettings } from './settings';

import { joiResolver } from '@hookform/resolvers/joi';
import { useForm } from 'react-hook-form';

import { BROKER_NAMES } from '../../../api';
import { Button, formatCount, FormField, NumberField, Screen, SectionLabel, showServerErrors, Text } from '../../../ui';
import { HistoryButton } from '../HistoryButton';
import { useStartBacktest } from '../queries';
import { RangeFields } from './RangeFields';
import { getDefaultSettings, SETTINGS_SCHEMA } from './settings';

interface SetupFormProps {
  strategyId: string;
  options: Schemas['BacktestOptions'];
  initialSettings?: BacktestSettings;
  onStarted: (backtestId: string) => void;
}

export function SetupForm({ strategyId, options, initialSettings, onStarted }: SetupFormProps) {
  const startBacktest = useStartBacktest();
  const form = useForm<BacktestSettings>({
    defaultValues: initialSettings ?? getDefaultSettings(options),
    resolver: joiResolver(SETTINGS_SCHEMA),
  });
  const submitForm = form.handleSubmit((settings) =>
    startBacktest.mutate(
      { ...settings, strategy_id: strategyId },
      { onSuccess: ({ id }) => onStarted(id), onError: (error) => showServerErrors(form, error) },
    ),
  );

  return (
    <Screen
      title="New backtest"
      subtitle={`${formatCount(options.instrument_count, 'instrument')} · ${options.strategy_name}`}
      headerRight={<HistoryButton strategyId={strategyId} />}
      layout="form"
      footer={
        <>
          {options.remaining_count !== null && (
            <Text variant="caption" align="center">
              {formatCount(options.remaining_count, 'backtest')} left today
            </Text>
          )}
          <Button label="Run backtest" requiresConnection isLoading={startBacktest.isPending} onPress={submitForm} />
        </>
      }
    >
      <RangeFields form={form} options={options} />
      <SectionLabel isFlush>Costs</SectionLabel>
      <FormField control={form.control} name="slippage_pct">
        {(field) => (
          <NumberField {...field} label="Slippage" suffix="%" hint="How much worse than the chart each order fills." />
        )}
      </FormField>
      <Text variant="caption">
        Brokerage at {BROKER_NAMES[options.broker]} rates, taxes and fees come off every trade.
      </Text>
    </Screen>
  );
}
