/** Messages by dotted path, relative to a group or a condition. The empty path is the object itself. */
export type ConditionErrors = Record<string, string>;

/** Returns the errors at or below `path`, with paths relative to it. */
export function selectErrors(errors: ConditionErrors | undefined, path: string): ConditionErrors {
  return Object.fromEntries(
    Object.entries(errors ?? {})
      .filter(([errorPath]) => `${errorPath}.`.startsWith(`${path}.`))
      .map(([errorPath, message]) => [errorPath.slice(path.length + 1), message]),
  );
}

/** Returns the first error of a group that belongs to none of its items. */
export function findGroupError(errors: ConditionErrors | undefined): string | undefined {
  return Object.entries(errors ?? {}).find(([path]) => !path.startsWith('conditions.'))?.[1];
}
