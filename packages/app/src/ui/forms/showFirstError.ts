import type { FieldErrors } from 'react-hook-form';

import { showToast } from '../overlays/toast';
import { findErrorMessage } from './formErrors';

/** Reports a form that failed validation in a toast, since the invalid field may be out of view. */
export function showFirstError(errors: FieldErrors): void {
  showToast(findErrorMessage(errors) ?? 'Check the highlighted fields.', 'error');
}
