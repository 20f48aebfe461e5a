import type { Session } from '../../src/state/session';

export function buildUser(overrides: Partial<Session['user']> = {}): Session['user'] {
  return {
    id: 'user-1',
    email: 'asha@example.com',
    display_name: 'Asha',
    created_at: '2024-01-01T09:15:00+05:30',
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return { access_token: 'access-1', refresh_token: 'refresh-1', user: buildUser(), is_new_user: false, ...overrides };
}
