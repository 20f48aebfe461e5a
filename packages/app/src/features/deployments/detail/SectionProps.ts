import type { ReactElement } from 'react';
import type { Schemas } from '../../../api';
import type { QueryState } from '../../../ui';

/** The props of each tab of the deployment's screen. */
export interface SectionProps {
  query: QueryState;
  detail: Schemas['DeploymentDetail'];
  /** Scrolls with the section's content. */
  header: ReactElement;
}
