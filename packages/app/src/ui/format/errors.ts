import { UserFacingError } from '../../services/UserFacingError';

export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : 'Something went wrong. Try again.';
}
