import type { Schemas } from '../../src/api';

export function buildNotification(overrides: Partial<Schemas['Notification']> = {}): Schemas['Notification'] {
  return {
    id: 'notification-1',
    created_at: '2024-06-13T10:00:00+05:30',
    kind: 'entry',
    title: 'Buy RELIANCE at ₹500.00',
    body: 'RSI recovery',
    link: 'niyam://alerts/signal-1',
    is_paper: false,
    is_read: false,
    ...overrides,
  };
}
