import type { StrategyValues } from './strategyValues';

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import { useApi } from '../../../api';
import { useDebouncedValue } from '../../../ui';
import { POSITION_SCHEMA } from './strategySchema';
import { clearHiddenSettings } from './strategyValues';
import { useStrategyForm } from './useStrategyForm';

const DEBOUNCE_MS = 200;

/** The server's quantities and square-off times for the form's values. `preview` is undefined while they are invalid. */
export function usePreview() {
  const api = useApi();
  const currentBody = useWatch({ control: useStrategyForm().control, compute: buildPreviewRequest });
  const body = useDebouncedValue(currentBody, DEBOUNCE_MS);
  const isValid = !POSITION_SCHEMA.validate(body).error;
  const query = useQuery({
    queryKey: ['strategies', 'preview', body],
    queryFn: ({ signal }) => api.post('/strategies/preview', { body, signal }),
    enabled: isValid,
    placeholderData: keepPreviousData,
  });
  return {
    preview: isValid ? query.data : undefined,
    isCurrent: body === currentBody && !query.isPlaceholderData,
    isError: query.isError,
    refetch: query.refetch,
  };
}

function buildPreviewRequest(formValues: StrategyValues) {
  const values = clearHiddenSettings(formValues);
  return {
    instruments: values.instruments,
    timeframe: values.timeframe,
    holding_mode: values.holding_mode,
    square_off_time: values.square_off_time,
    stop_loss_pct: values.stop_loss_pct,
    sizing: values.sizing,
    sizing_value: values.sizing_value,
    quantity: values.quantity,
    capital: values.capital,
  };
}
