import { act, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import {
  buildErrorResponse,
  buildSession,
  createFakeServices,
  enterText,
  pressButton,
  renderApp,
} from '../../../dev/testing';
import { SESSION_KEY } from '../../api/auth';
import { RESEND_DELAY_SECONDS } from '../../editors/email/ResendButton';

const EMAIL = 'asha@example.com';

function createServices() {
  const services = createFakeServices();
  services.transport.respond('POST /auth/email/request');
  services.transport.respond('POST /auth/email/verify', buildSession());
  return services;
}

function renderEmailScreen() {
  return renderApp({ services: createServices(), isSignedIn: false, route: ['EmailSignIn'] });
}

function renderCodeScreen() {
  return renderApp({ services: createServices(), isSignedIn: false, route: ['CodeEntry', { email: EMAIL }] });
}

afterEach(() => jest.useRealTimers());

test('Sign-in leads to the email form', async () => {
  await renderApp({ isSignedIn: false });

  await pressButton('Continue with email');

  expect(await screen.findByLabelText('Email address')).toBeVisible();
});

test('the code is requested for the address without its case and surrounding spaces', async () => {
  const { services } = await renderEmailScreen();

  await enterText('Email address', '  Asha@Example.com ');
  await pressButton('Send code');

  await screen.findByText('Check your email');
  expect(services.transport.getRequests('POST /auth/email/request')).toMatchObject([{ body: { email: EMAIL } }]);
});

test('submitting the address closes the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderEmailScreen();

  await enterText('Email address', EMAIL);
  await pressButton('Send code');

  await screen.findByText('Check your email');
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a malformed address is refused without a request', async () => {
  const { services } = await renderEmailScreen();

  await enterText('Email address', 'asha@example');
  await pressButton('Send code');

  expect(await screen.findByText('Enter a valid email address.')).toBeVisible();
  expect(services.transport.getRequests('POST /auth/email/request')).toEqual([]);
});

test('a refused request shows the reason and keeps the address', async () => {
  const { services } = await renderEmailScreen();
  services.transport.respond('POST /auth/email/request', buildErrorResponse(429, 'throttled', 'Too many requests.'));

  await enterText('Email address', EMAIL);
  await pressButton('Send code');

  expect(await screen.findByText('Too many requests.')).toBeVisible();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

test('the sixth digit signs in and opens Home', async () => {
  const { navigation } = await renderCodeScreen();

  await enterText('6-digit code', '123456');

  await waitFor(() => expect(navigation.getRootState()?.routes[0].name).toBe('Home'));
});

test('the session is saved in the keystore', async () => {
  const { services } = await renderCodeScreen();

  await enterText('6-digit code', '123456');

  await waitFor(() => expect(services.secureStore.items.get(SESSION_KEY)).toContain('refresh-1'));
});

test('a code pasted with other text is reduced to its digits', async () => {
  const { services } = await renderCodeScreen();

  await enterText('6-digit code', 'code is 123 456');

  await waitFor(() =>
    expect(services.transport.getRequests('POST /auth/email/verify')).toMatchObject([{ body: { code: '123456' } }]),
  );
});

test('an incorrect code is cleared for the next attempt', async () => {
  const { services } = await renderCodeScreen();
  services.transport.respond('POST /auth/email/verify', buildErrorResponse(400, 'code_incorrect', 'Not right.'));

  await enterText('6-digit code', '123456');

  expect(await screen.findByText('Not right.')).toBeVisible();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a code that could not be sent stays for a retry', async () => {
  const { services } = await renderCodeScreen();
  services.transport.setReachable(false);
  await enterText('6-digit code', '123456');
  await screen.findByText(/cannot be reached/);

  services.transport.setReachable(true);
  await pressButton('Retry');

  await waitFor(() => expect(services.secureStore.items.has(SESSION_KEY)).toBe(true));
});

test('a new code can be requested only after the countdown', async () => {
  jest.useFakeTimers();
  await renderCodeScreen();
  expect(screen.getByRole('button', { name: /Send a new code/ })).toBeDisabled();

  await act(() => jest.advanceTimersByTime(RESEND_DELAY_SECONDS * 1000));

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
