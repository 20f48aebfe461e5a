import type { Schemas } from '../../api';

import { formatMoney, KeyValueRow } from '../../ui';

type Charges = Schemas['OrderCharges'];

const CHARGE_LINES: [key: keyof Charges, label: string][] = [
  ['brokerage', 'Brokerage'],
  ['transaction_tax', 'STT / CTT'],
  ['exchange_fee', 'Exchange charges'],
  ['sebi_fee', 'SEBI fee'],
  ['stamp_duty', 'Stamp duty'],
  ['gst', 'GST'],
  ['depository_fee', 'DP charges'],
];

interface ChargeRowsProps {
  charges: Charges;
  /** Omits the padding, for use inside a padded container. */
  isFlush?: boolean;
}

/** The lines of a contract note, without their total. */
export function ChargeRows({ charges, isFlush }: ChargeRowsProps) {
  return CHARGE_LINES.map(([key, label]) => (
    <KeyValueRow key={key} label={label} value={formatMoney(charges[key])} isFlush={isFlush} />
  ));
}
