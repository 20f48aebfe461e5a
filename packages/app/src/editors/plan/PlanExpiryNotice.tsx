import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';

import { Icon, ListRow } from '../../ui';

/** Lists what an expired plan blocks and what it keeps. */
export function PlanExpiryNotice() {
  const checkIcon = <Icon icon={faCheck} color="accent" />;
  return (
    <>
      <ListRow
        leading={<Icon icon={faLock} color="warning" />}
        title="Needs an active plan"
        subtitle="The Builder, backtests, deploying and scans"
      />
      <ListRow leading={checkIcon} title="Keeps working" subtitle="Orders, the order book, portfolio and exit alerts" />
      <ListRow leading={checkIcon} title="Stays saved" subtitle="Your strategies, scanners and results" />
    </>
  );
}
