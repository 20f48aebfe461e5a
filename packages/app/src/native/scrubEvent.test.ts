import { scrubEvent } from './scrubEvent';

function scrubExceptionMessage(value: string) {
  return scrubEvent({ type: undefined, exception: { values: [{ value }] } }).exception?.values?.[0].value;
}

test.each([
  ['No account for asha+nse@example.co.in', 'No account for [Filtered]'],
  ['Code 042917 was refused', 'Code [Filtered] was refused'],
  ['Bearer eyJhbGciOiJIUzI1NiJ9.eyJpZCI6MX0.c2lnbmF0dXJl', 'Bearer [Filtered]'],
  [
    'Cannot load https://broker.test/redirect?code=aB3xYz&state=1',
    'Cannot load https://broker.test/redirect[Filtered]',
  ],
  ['useStrategyBuilderDefaults is not a function', 'useStrategyBuilderDefaults is not a function'],
])('"%s" is reported as "%s"', (message, expected) => {
  expect(scrubExceptionMessage(message)).toBe(expected);
});

test('the user, the request, extra data and breadcrumbs are dropped', () => {
  const event = scrubEvent({
    type: undefined,
    release: '1.0.0',
    user: { email: 'asha@example.com' },
    request: { headers: { Authorization: 'Bearer secret' } },
    extra: { session: 'secret' },
    breadcrumbs: [{ message: 'secret' }],
  });

  expect(event).toEqual({ release: '1.0.0' });
});
