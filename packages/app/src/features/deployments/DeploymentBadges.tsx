import type { Deployment } from './queries';

import { TYPE_APPEARANCES } from '../../editors/deployments/labels';
import { Badge, Row } from '../../ui';

const STATE_APPEARANCES = {
  active: { label: 'Active', color: 'textStrong' },
  paused: { label: 'Paused', color: 'warning' },
  stopped: { label: 'Stopped', color: 'text' },
  expired: { label: 'Expired', color: 'text' },
} as const;

interface DeploymentBadgesProps {
  deployment: Deployment;
}

export function DeploymentBadges({ deployment: { type, state } }: DeploymentBadgesProps) {
  return (
    <Row gap="xs">
      <Badge {...TYPE_APPEARANCES[type]} />
      <Badge {...STATE_APPEARANCES[state]} />
    </Row>
  );
}
