import type { Broker, Schemas } from '../../../api';

import Joi from 'joi';

import { formatNumber } from '../../../ui';

export type OrderDraft = Schemas['OrderDraftRequest'];
export type OrderTerms = Omit<OrderDraft, 'idempotency_key'>;

export interface OrderEntryParams
  extends Pick<OrderDraft, 'symbol' | 'side'>, Partial<Pick<OrderDraft, 'quantity' | 'product' | 'broker' | 'source'>> {
  /** Fixes the side, product and broker. The server reduces the quantity to the position at the broker. */
  isExit?: boolean;
  /** The alert that this order executes. Fixes the side and product, and returns to the alert after the order. */
  signalId?: string;
  /** The deployment's position that an exit is limited to. */
  positionId?: string;
}

export interface OrderValues extends Pick<OrderDraft, 'side' | 'quantity' | 'order_type' | 'product' | 'broker'> {
  limit_price: number | null;
  has_currency_exposure: boolean;
}

const MAX_QUANTITY = 10_000_000;
const MAX_PRICE = 10_000_000;

const QUANTITY_SCHEMA = Joi.number().integer().min(1).max(MAX_QUANTITY).required();
const PRICE_SCHEMA = Joi.number().positive().precision(4).max(MAX_PRICE).required().strict();

export function createOrderSchema(params: OrderEntryParams, preview: Schemas['OrderPreview'] | undefined) {
  const maxQuantity = (params.isExit && params.quantity) || MAX_QUANTITY;
  const tickSize = preview?.instrument.tick_size;
  const limitPriceSchema = (tickSize ? PRICE_SCHEMA.multiple(tickSize) : PRICE_SCHEMA).messages({
    'number.multiple': `Enter a price in steps of ₹${tickSize}.`,
    '*': 'Enter a valid price.',
  });
  return Joi.object<OrderValues>({
    quantity: QUANTITY_SCHEMA.max(maxQuantity).messages({
      'number.max': `Enter at most ${formatNumber(maxQuantity)}.`,
      '*': 'Enter a whole number, 1 or more.',
    }),
    limit_price: Joi.when('order_type', { is: 'limit', then: limitPriceSchema }),
    has_currency_exposure: preview?.needs_currency_declaration
      ? Joi.valid(true).messages({ '*': 'Confirm this to trade currency futures.' })
      : Joi.boolean(),
  }).unknown();
}

export function getDefaultValues(params: OrderEntryParams, linkedBrokers: Schemas['PartnerBroker'][]): OrderValues {
  return {
    side: params.side,
    quantity: params.quantity ?? 1,
    order_type: 'market',
    limit_price: null,
    product: params.product ?? 'intraday',
    broker: params.broker ?? chooseBroker(linkedBrokers),
    has_currency_exposure: false,
  };
}

/** Prefers a broker that accepts `segment`, and among those one whose link is active. */
export function chooseBroker(
  linkedBrokers: Schemas['PartnerBroker'][],
  segment?: Schemas['Instrument']['segment'],
): Broker {
  const candidates = linkedBrokers.filter(({ segments }) => !segment || segments.includes(segment));
  return (candidates.find(({ link }) => link?.status === 'active') ?? candidates[0] ?? linkedBrokers[0]).broker;
}

/** Omits a quantity or price that is not valid yet, so that the rest of the preview still loads. */
export function buildPreviewInput(params: OrderEntryParams, values: OrderValues): Schemas['OrderPreviewInputRequest'] {
  const hasLimitPrice = values.order_type === 'limit' && !PRICE_SCHEMA.validate(values.limit_price).error;
  return {
    symbol: params.symbol,
    is_exit: params.isExit,
    broker: values.broker,
    side: values.side,
    product: values.product,
    quantity: QUANTITY_SCHEMA.validate(values.quantity).error ? undefined : values.quantity,
    limit_price: hasLimitPrice ? values.limit_price : null,
  };
}

/** `symbol` is the contract that the user saw, which differs from `params.symbol` for a dynamic contract. */
export function buildOrderTerms(params: OrderEntryParams, values: OrderValues, symbol: string): OrderTerms {
  return {
    ...values,
    symbol,
    limit_price: values.order_type === 'limit' ? values.limit_price : null,
    source: params.source,
    is_exit: params.isExit,
  };
}
