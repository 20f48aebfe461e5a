/** The prefix of every query about the inbox. */
export const NOTIFICATIONS_KEY = ['notifications'] as const;
