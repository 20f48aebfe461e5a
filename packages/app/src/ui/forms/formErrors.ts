/** Returns the first message in a react-hook-form error. */
export function findErrorMessage(error: unknown): string | undefined {
  return Object.values(flattenFormError(error)).at(0);
}

/** Returns the messages of a react-hook-form error by dotted path. It is a tree if the field holds an object or a list. */
export function flattenFormError(error: unknown, path: string[] = []): Record<string, string> {
  if (typeof error !== 'object' || error === null) return {};
  if ('message' in error && typeof error.message === 'string') return { [path.join('.')]: error.message };
  return Object.fromEntries(
    Object.entries(error)
      .filter(([key]) => key !== 'ref')
      .flatMap(([key, child]) => Object.entries(flattenFormError(child, [...path, key]))),
  );
}
