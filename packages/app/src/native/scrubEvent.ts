import type { ErrorEvent } from '@sentry/react-native';

const SECRET_PATTERNS = {
  queryString: /\?[^\s"']*=[^\s"']*/g,
  emailAddress: /[^\s@"<]+@[\w-]+(\.[\w-]+)+/g,
  // A long run of token characters with a digit, which an identifier in a message rarely has.
  token: /(?=[\w.-]*\d)[\w.-]{20,}/g,
  oneTimeCode: /\b\d{6}\b/g,
};

/** Drops the parts of a crash report that hold app data, and removes tokens, codes and addresses from its messages. */
export function scrubEvent({ user, request, extra, breadcrumbs, ...event }: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({ ...exception, value: scrubText(exception.value) }));
  return { ...event, message: scrubText(event.message), exception: values && { values } };
}

function scrubText(text: string | undefined): string | undefined {
  return Object.values(SECRET_PATTERNS).reduce((result, pattern) => result?.replace(pattern, '[Filtered]'), text);
}
