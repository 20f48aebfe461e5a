import type { Schemas } from '../../../api';

import { Column, KeyValueRow, ProgressBar } from '../../../ui';

const WARNING_FRACTION = 0.2;

interface QuotaBarProps {
  label: string;
  usage: Schemas['QuotaUsage'];
}

/** Shows the remaining part of a quota. */
export function QuotaBar({ label, usage: { used_count: usedCount, limit } }: QuotaBarProps) {
  if (limit === null) return <KeyValueRow isFlush label={label} value="No limit" />;
  const remainingCount = Math.max(limit - usedCount, 0);
  const fraction = remainingCount / limit;
  return (
    <Column gap="xs">
      <KeyValueRow isFlush label={label} value={`${remainingCount} of ${limit} left`} />
      <ProgressBar
        label={`${label}, remaining`}
        fraction={fraction}
        color={fraction > WARNING_FRACTION ? 'accent' : 'warning'}
      />
    </Column>
  );
}
