import type { UseFormReturn } from 'react-hook-form';
import type { Schemas } from '../../../api';
import type { OrderEntryParams, OrderValues } from './orderValues';

import { BROKER_NAMES } from '../../../api';
import { SIDE_APPEARANCES, SIDE_OPTIONS } from '../../../editors/rules/labels';
import { formatProduct } from '../../../editors/trading/labels';
import {
  Badge,
  Banner,
  EqualColumns,
  formatNumber,
  FormField,
  NumberField,
  PressableField,
  Row,
  SegmentedControl,
  SegmentedField,
  SwitchRow,
  Text,
} from '../../../ui';
import { ORDER_TYPE_LABELS } from '../book/orderText';

const PRODUCTS = ['intraday', 'overnight'] as const;
const ORDER_TYPE_OPTIONS = (['market', 'limit'] as const).map((value) => ({ value, label: ORDER_TYPE_LABELS[value] }));

interface OrderFieldsProps {
  form: UseFormReturn<OrderValues>;
  values: OrderValues;
  preview: Schemas['OrderPreview'] | undefined;
  linkedBrokers: Schemas['PartnerBroker'][];
  params: OrderEntryParams;
}

export function OrderFields({ form, values, preview, linkedBrokers, params }: OrderFieldsProps) {
  const { isExit } = params;
  const hasFixedTerms = isExit || params.signalId !== undefined;
  const purpose = isExit ? `exit from a ${values.side === 'buy' ? 'short' : 'long'}` : 'order';
  const { control } = form;
  const instrument = preview?.instrument;
  const isFuture = instrument !== undefined && instrument.segment !== 'equity';
  const productOptions = PRODUCTS.map((value) => ({ value, label: formatProduct(value, instrument?.segment) }));
  const brokerOptions = linkedBrokers.map(({ broker }) => ({ value: broker, label: BROKER_NAMES[broker] }));

  function selectOrderType(orderType: OrderValues['order_type']) {
    if (values.limit_price === null) form.setValue('limit_price', preview?.quote?.last_price ?? null);
    form.setValue('order_type', orderType);
  }

  return (
    <>
      {hasFixedTerms ? (
        <Row isWrapping>
          <Badge {...SIDE_APPEARANCES[values.side]} />
          <Text>{`${formatProduct(values.product, instrument?.segment)} ${purpose} at ${BROKER_NAMES[values.broker]}`}</Text>
        </Row>
      ) : (
        <FormField control={control} name="side">
          {({ value, onChange }) => (
            <SegmentedControl label="Side" options={SIDE_OPTIONS} value={value} onChange={onChange} />
          )}
        </FormField>
      )}
      {preview?.needs_currency_declaration && <CurrencyDeclaration form={form} />}
      <EqualColumns>
        <FormField control={control} name="quantity">
          {(field) => (
            <NumberField
              {...field}
              label={isFuture ? 'Lots' : 'Quantity'}
              suffix={isFuture ? `× ${formatNumber(instrument.contract_multiplier)}` : undefined}
              isInteger
            />
          )}
        </FormField>
        {values.order_type === 'limit' ? (
          <FormField control={control} name="limit_price">
            {(field) => <NumberField {...field} label="Limit price" prefix="₹" />}
          </FormField>
        ) : (
          <PressableField label="Price" text="At market" icon={null} onPress={() => selectOrderType('limit')} />
        )}
      </EqualColumns>
      <EqualColumns>
        {!hasFixedTerms && (
          <FormField control={control} name="product">
            {({ value, onChange }) => (
              <SegmentedField label="Product" options={productOptions} value={value} onChange={onChange} />
            )}
          </FormField>
        )}
        <SegmentedField
          label="Order type"
          options={ORDER_TYPE_OPTIONS}
          value={values.order_type}
          onChange={selectOrderType}
        />
      </EqualColumns>
      {!isExit && brokerOptions.length > 1 && (
        <FormField control={control} name="broker">
          {({ value, onChange }) => (
            <SegmentedField label="Broker" options={brokerOptions} value={value} onChange={onChange} />
          )}
        </FormField>
      )}
      {preview?.cancels_stop_loss && (
        <Banner message="Your stop-loss order at the broker is cancelled first. It is not restored if this exit does not fill." />
      )}
    </>
  );
}

function CurrencyDeclaration({ form }: Pick<OrderFieldsProps, 'form'>) {
  return (
    <FormField control={form.control} name="has_currency_exposure">
      {(field) => (
        <SwitchRow
          {...field}
          label="I have a currency exposure"
          hint="The RBI allows currency futures only to hedge a real exposure to that currency."
        />
      )}
    </FormField>
  );
}
