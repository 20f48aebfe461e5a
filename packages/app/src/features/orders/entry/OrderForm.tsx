import type { Schemas } from '../../../api';
import type { OrderEntryParams } from './orderValues';
import type { OrderSender } from './useOrderSubmission';

import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { hasErrorCode } from '../../../api';
import { SIDE_APPEARANCES } from '../../../editors/rules/labels';
import { formatQuantity } from '../../../editors/trading/labels';
import { Button, Column, Divider, Screen, showServerErrors, useDiscardGuard } from '../../../ui';
import { OrderEstimate } from './OrderEstimate';
import { OrderFields } from './OrderFields';
import { OrderNotice } from './OrderNotice';
import { buildOrderTerms, buildPreviewInput } from './orderValues';
import { PriceTicker } from './PriceTicker';
import { SizingRow } from './SizingRow';
import { SizingSheet } from './SizingSheet';
import { UnprotectedPositions } from './UnprotectedPositions';
import { useOrderForm } from './useOrderForm';
import { hasExitFailed, isOutcomeUnknown, useOrderSubmission } from './useOrderSubmission';
import { toSizingRequest, useSizingPreference } from './useSizingPreference';

const UNRESOLVED_ORDER_CONFIRMATION = {
  title: 'This order may have been placed',
  message: 'Leaving does not cancel it. Check Orders before you place it again.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
  isDestructive: false,
};

interface OrderFormProps {
  params: OrderEntryParams;
  linkedBrokers: Schemas['PartnerBroker'][];
  sendOrder: OrderSender;
}

export function OrderForm({ params, linkedBrokers, sendOrder }: OrderFormProps) {
  const navigation = useNavigation();
  const { sizing, saveSizing } = useSizingPreference();
  const [isEditingSizing, setIsEditingSizing] = useState(false);
  // A prefilled quantity comes from a position or from a strategy's own sizing.
  const usesSizing = !params.isExit && params.quantity === undefined;
  const { form, values, preview } = useOrderForm({
    params,
    linkedBrokers,
    sizing: usesSizing ? toSizingRequest(sizing) : undefined,
  });
  const submission = useOrderSubmission(sendOrder);
  const isRetry = isOutcomeUnknown(submission.error);
  const { dirtyFields } = form.formState;
  const isUnresolved = submission.isPending || isRetry;
  const leave = useDiscardGuard(
    isUnresolved || Boolean(dirtyFields.quantity || dirtyFields.limit_price),
    isUnresolved ? UNRESOLVED_ORDER_CONFIRMATION : undefined,
  );

  const instrument = preview.data?.instrument;
  const symbol = instrument?.symbol ?? params.symbol;
  const { quantity } = buildPreviewInput(params, values);
  const actionLabel = SIDE_APPEARANCES[values.side].label;
  const submitLabel =
    instrument && quantity ? `${actionLabel} ${formatQuantity(quantity, instrument.segment)}` : actionLabel;
  const canPlaceOrder = preview.isSuccess && !preview.data.refusal_message && preview.data.suggested_quantity !== 0;

  const submitForm = form.handleSubmit((validValues) =>
    submission.mutate(buildOrderTerms(params, validValues, symbol), {
      onSuccess({ id, status }) {
        const action = params.signalId ? StackActions.pop() : StackActions.replace('OrderDetail', { orderId: id });
        if (status !== 'rejected') leave(() => navigation.dispatch(action));
      },
      onError(error) {
        if (hasErrorCode(error, 'validation_error')) showServerErrors(form, error);
      },
    }),
  );
  const editSizing = () => setIsEditingSizing(true);
  const openOrderBook = () => leave(() => navigation.dispatch(StackActions.popTo('Home', { screen: 'Orders' })));

  return (
    <Screen
      title={params.isExit ? `Exit ${symbol}` : symbol}
      subtitle={instrument && `${instrument.exchange} · ${instrument.name}`}
      headerRight={preview.data && <PriceTicker preview={preview.data} />}
      footer={
        <>
          <OrderNotice
            submission={submission}
            preview={preview}
            onEditSizing={editSizing}
            onOpenOrderBook={openOrderBook}
          />
          {params.isExit && hasExitFailed(submission) && (
            <UnprotectedPositions params={params} broker={values.broker} />
          )}
          {preview.data && <OrderEstimate preview={preview.data} broker={values.broker} />}
          <Button
            variant={values.side}
            label={isRetry ? 'Retry order' : submitLabel}
            isDisabled={!canPlaceOrder && !isRetry}
            isLoading={submission.isPending}
            requiresConnection
            onPress={submitForm}
          />
        </>
      }
    >
      <Column isPadded gap="md">
        <OrderFields form={form} values={values} preview={preview.data} linkedBrokers={linkedBrokers} params={params} />
      </Column>
      {usesSizing && preview.data && (
        <>
          <Divider />
          <SizingRow
            preview={preview.data}
            sizing={sizing}
            onEdit={editSizing}
            onApply={(suggestedQuantity) => form.setValue('quantity', suggestedQuantity, { shouldValidate: true })}
          />
        </>
      )}
      {isEditingSizing && <SizingSheet sizing={sizing} onSave={saveSizing} onClose={() => setIsEditingSizing(false)} />}
    </Screen>
  );
}
