/** An error whose messages are written for the user. The UI shows a generic message for any other error. */
export class UserFacingError extends Error {
  /** The message for each invalid form field, by dotted path. */
  readonly fieldErrors: Record<string, string>;

  constructor(message: string, fieldErrors: Record<string, string> = {}) {
    super(message);
    this.fieldErrors = fieldErrors;
  }
}
