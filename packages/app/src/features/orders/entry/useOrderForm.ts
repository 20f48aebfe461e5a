import type { UseFormReturn } from 'react-hook-form';
import type { Schemas } from '../../../api';
import type { OrderEntryParams, OrderValues } from './orderValues';

import { joiResolver } from '@hookform/resolvers/joi';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useApi } from '../../../api';
import { buildPreviewInput, chooseBroker, createOrderSchema, getDefaultValues } from './orderValues';

const PREVIEW_INTERVAL_MS = 2000;

interface OrderFormOptions {
  params: OrderEntryParams;
  linkedBrokers: Schemas['PartnerBroker'][];
  sizing: Schemas['OrderSizingRequest'] | undefined;
}

/** Holds the draft, and keeps the server's preview in step with it and with the price. */
export function useOrderForm({ params, linkedBrokers, sizing }: OrderFormOptions) {
  const form: UseFormReturn<OrderValues> = useForm<OrderValues>({
    defaultValues: getDefaultValues(params, linkedBrokers),
    mode: 'onTouched',
    resolver: (...resolverArguments) => joiResolver(createOrderSchema(params, preview.data))(...resolverArguments),
  });
  const values = useWatch({ control: form.control, compute: (allValues: OrderValues) => allValues });
  const preview = useOrderPreview({ ...buildPreviewInput(params, values), sizing });

  const segment = preview.data?.instrument.segment;
  const selectDefaultBroker = useEffectEvent(() => {
    if (!segment || params.broker || form.getFieldState('broker').isDirty) return;
    form.setValue('broker', chooseBroker(linkedBrokers, segment));
  });
  useEffect(() => selectDefaultBroker(), [segment]);

  return { form, values, preview };
}

function useOrderPreview(body: Schemas['OrderPreviewInputRequest']) {
  const api = useApi();
  return useQuery({
    queryKey: ['orderPreview', body],
    queryFn: ({ signal }) => api.post('/orders/preview', { body, signal }),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    refetchInterval: PREVIEW_INTERVAL_MS,
    // An estimate at an old price must not be shown again.
    gcTime: 0,
  });
}
