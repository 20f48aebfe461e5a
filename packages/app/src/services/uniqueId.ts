/** Returns an id that is unique among one user's values. It is not a secret. */
export function generateUniqueId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
