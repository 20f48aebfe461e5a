import { findErrorMessage } from './formErrors';

test('an error nested in a list is found for the field that holds the list', () => {
  const error = { conditions: [undefined, { left: { type: 'server', message: 'Unknown indicator.' } }] };

  expect(findErrorMessage(error)).toBe('Unknown indicator.');
});
