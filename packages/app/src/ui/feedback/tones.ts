import type { IconDefinition } from '../content/Icon';
import type { ColorName } from '../theme';

import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';

export type Tone = 'info' | 'success' | 'warning' | 'error';

export const APPEARANCE_BY_TONE: Record<Tone, { color: ColorName; icon: IconDefinition }> = {
  info: { color: 'accent', icon: faCircleInfo },
  success: { color: 'gain', icon: faCircleCheck },
  warning: { color: 'warning', icon: faTriangleExclamation },
  error: { color: 'loss', icon: faCircleExclamation },
};
