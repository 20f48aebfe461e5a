import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { UserFacingError } from '../../services/UserFacingError';
import { showErrorToast } from '../overlays/toast';

/** Reports a failed submission: each field error beside its field, and a toast, since the field may be out of view. */
export function showServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError'>,
  error: unknown,
): void {
  const fieldErrors = error instanceof UserFacingError ? error.fieldErrors : {};
  Object.entries(fieldErrors).forEach(([path, message], index) => {
    form.setError(path as FieldPath<Values>, { type: 'server', message }, { shouldFocus: index === 0 });
  });
  showErrorToast(error);
}
