import type { Schemas } from '../../../api';
import type { QueryState } from '../../../ui';
import type { OrderSubmission } from './useOrderSubmission';

import { hasErrorCode, isBrokerLinkError } from '../../../api';
import { useIsOnline } from '../../../state/connection';
import { Banner, getErrorMessage } from '../../../ui';
import { isOutcomeUnknown, WORKING_ORDER_CODES } from './useOrderSubmission';

interface OrderNoticeProps {
  submission: OrderSubmission;
  preview: QueryState<Schemas['OrderPreview']>;
  onEditSizing: () => void;
  onOpenOrderBook: () => void;
}

/** Shows the most urgent of: an order that may exist, a reason that blocks submission, and the last failure. */
export function OrderNotice({ submission, preview, onEditSizing, onOpenOrderBook }: OrderNoticeProps) {
  const { error, data: order } = submission;
  const isOnline = useIsOnline();
  const orderBookAction = { label: 'Orders', onPress: onOpenOrderBook };

  if (isOutcomeUnknown(error)) {
    return (
      <Banner
        message="This order may have been placed. Retry to find out: it is never placed twice."
        action={orderBookAction}
      />
    );
  }
  if (hasErrorCode(error, ...WORKING_ORDER_CODES)) {
    return <Banner message={error.message} action={orderBookAction} />;
  }
  if (!isOnline) return null;
  if (preview.error) {
    return (
      <Banner
        tone="error"
        message={getErrorMessage(preview.error)}
        action={{ label: 'Retry', onPress: preview.refetch }}
      />
    );
  }
  if (preview.data?.refusal_message) return <Banner message={preview.data.refusal_message} />;
  if (preview.data?.suggested_quantity === 0) {
    return (
      <Banner
        message="Your position sizing gives a quantity of 0 at this price."
        action={{ label: 'Change', onPress: onEditSizing }}
      />
    );
  }
  if (order?.status === 'rejected') return <Banner tone="error" message={`Order rejected. ${order.status_message}`} />;
  if (isBrokerLinkError(error) || hasErrorCode(error, 'holdings_authorisation_required')) {
    return <Banner tone="info" message="This order has not been placed yet. Check it and submit it again." />;
  }
  if (error && !hasErrorCode(error, 'validation_error'))
    return <Banner tone="error" message={getErrorMessage(error)} />;
  if (preview.data?.quote?.state !== 'stale') return null;
  return <Banner message="The price shown is delayed. Your broker fills this exit at the current price." />;
}
