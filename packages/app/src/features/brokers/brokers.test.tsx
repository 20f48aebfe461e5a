import type { Schemas } from '../../api';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildSession, createFakeServices, renderApp } from '../../../dev/testing';
import { getBrokerTokenKey } from '../../api';
import { parseLoginRedirect } from './redirects';

const TOKEN_KEY = getBrokerTokenKey('zerodha');
const PAGE = { url: 'https://broker.test/login', redirect_url: 'https://niyam.test/redirect' };
const LOGIN = { page: PAGE, code_parameter: 'request_token', state: 'state-1', verifier: 'verifier-1' };
const LOGIN_QUERY = 'state=state-1&request_token=code-1';
const LINK: Schemas['BrokerLink'] = {
  id: 'link-1',
  broker_user_id: 'AB1234',
  broker_user_name: 'Asha Rao',
  status: 'active',
  linked_at: '2027-01-06T09:00:00+05:30',
  token_expires_at: '2027-01-07T06:00:00+05:30',
};

function createServices(initialLink: Schemas['BrokerLink'] | null) {
  const services = createFakeServices();
  const { respond } = services.transport;
  let link = initialLink;
  respond('GET /brokers', () => [
    { broker: 'zerodha', segments: ['equity'], link },
    { broker: 'upstox', segments: ['equity'], link: null },
  ]);
  respond('POST /auth/broker/start', LOGIN);
  respond('POST /auth/broker', { session: buildSession(), broker_token: 'broker-token' });
  respond('POST /broker-links/start', LOGIN);
  respond('POST /broker-links', () => {
    link = LINK;
    return { broker_token: 'broker-token' };
  });
  respond('DELETE /broker-links/{broker}', () => {
    link = null;
  });
  respond('POST /broker-links/{broker}/holdings-authorisation', PAGE);
  return services;
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function redirectPage(query: string, label = 'Zerodha login page') {
  await fireEvent(await screen.findByLabelText(label), 'redirect', `${PAGE.redirect_url}?${query}`);
}

function renderLogin(services = createServices(null)) {
  return renderApp({ services, route: ['BrokerLogin', { broker: 'zerodha', purpose: 'link' }] });
}

function waitForStack({ navigation }: Awaited<ReturnType<typeof renderApp>>, expectedNames: string[]) {
  return waitFor(() => expect(navigation.getRootState()?.routes.map(({ name }) => name)).toEqual(expectedNames));
}

describe('parseLoginRedirect', () => {
  test('keeps the padding of a code', () => {
    expect(parseLoginRedirect(`${PAGE.redirect_url}?request_token=YQ==&state=state-1#_`, LOGIN).code).toBe('YQ==');
  });

  test.each(['state=other&request_token=a', 'request_token=a', 'state=state-1', `${LOGIN_QUERY}&request_token=b`])(
    'refuses %s',
    (query) => {
      expect(() => parseLoginRedirect(`${PAGE.redirect_url}?${query}`, LOGIN)).toThrow('did not confirm');
    },
  );
});

describe('sign-in', () => {
  test('opens Home and keeps the broker token only in the keychain', async () => {
    const app = await renderApp({ services: createServices(LINK), isSignedIn: false });

    await pressButton('Continue with Zerodha');
    await redirectPage(LOGIN_QUERY);

    await waitForStack(app, ['Home']);
    expect(app.services.secureStore.items.get(TOKEN_KEY)).toBe('broker-token');
    expect([...app.services.storage.items.values()].join()).not.toContain('broker-token');
  });

  test('offers a skippable link to a user who has none', async () => {
    const app = await renderApp({ services: createServices(null), isSignedIn: false });
    await pressButton('Continue with Zerodha');
    await redirectPage(LOGIN_QUERY);

    await pressButton('Skip for now');

    await waitForStack(app, ['Home']);
  });
});

describe('linking', () => {
  test('returns to the same instance of the screen that asked for it', async () => {
    const app = await renderApp({ services: createServices(null), route: ['LinkedBrokers'] });
    const expectedKey = app.navigation.getCurrentRoute()?.key;
    await act(() => app.navigation.navigate('BrokerLink', { broker: 'zerodha' }));

    await pressButton('Link Zerodha');
    await redirectPage(LOGIN_QUERY);

    await waitForStack(app, ['Home', 'LinkedBrokers']);
    expect(app.navigation.getCurrentRoute()?.key).toBe(expectedKey);
    expect(await screen.findByText('AB1234 · Asha Rao')).toBeOnTheScreen();
  });

  test('offers a login on a second phone although the link is active', async () => {
    await renderApp({ services: createServices(LINK), route: ['BrokerLink', { broker: 'zerodha' }] });

    expect(await screen.findByRole('button', { name: 'Log in to Zerodha' })).toBeEnabled();
  });

  test('exchanges a code once when the redirect is reported twice', async () => {
    const app = await renderLogin();
    const { onRedirect } = (await screen.findByLabelText('Zerodha login page')).props;

    await act(() => [1, 2].forEach(() => onRedirect(`${PAGE.redirect_url}?${LOGIN_QUERY}`)));

    await waitForStack(app, ['Home']);
    expect(app.services.transport.getRequests('POST /broker-links').map(({ body }) => body)).toEqual([
      { state: 'state-1', verifier: 'verifier-1', code: 'code-1' },
    ]);
  });

  test('shows a refusal, and retries with a new state', async () => {
    const { services } = await renderLogin();
    services.transport.respond('POST /broker-links', buildErrorResponse(409, 'broker_account_in_use', 'In use.'));
    await redirectPage(LOGIN_QUERY);
    await screen.findByText('In use.');

    await pressButton('Try again');

    await screen.findByLabelText('Zerodha login page');
    expect(services.transport.getRequests('POST /broker-links/start')).toHaveLength(2);
  });

  test('keeps the login page when the connection returns', async () => {
    const { services } = await renderLogin();
    await screen.findByLabelText('Zerodha login page');

    await act(() => services.network.setConnected(false));
    await act(() => services.network.setConnected(true));

    expect(services.transport.getRequests('POST /broker-links/start')).toHaveLength(1);
  });

  test('explains a page that fails to load', async () => {
    await renderLogin();

    await fireEvent(await screen.findByLabelText('Zerodha login page'), 'error');

    expect(screen.getByText(/page did not load/)).toBeOnTheScreen();
  });

  test('removes the token when the user unlinks', async () => {
    const { services } = await renderApp({ services: createServices(LINK), route: ['LinkedBrokers'] });
    await services.secureStore.setItem(TOKEN_KEY, 'broker-token');

    await pressButton('Unlink Zerodha');
    await pressButton('Unlink');

    await screen.findByRole('button', { name: 'Link Zerodha' });
    expect(services.secureStore.items.has(TOKEN_KEY)).toBe(false);
  });
});

describe('holdings authorisation', () => {
  async function renderAuthorisation() {
    const services = createServices(LINK);
    await services.secureStore.setItem(TOKEN_KEY, 'broker-token');
    return renderApp({ services, route: ['HoldingsAuthorisation', { broker: 'zerodha' }] });
  }

  test('presents the token from the keychain', async () => {
    const { services } = await renderAuthorisation();
    await screen.findByLabelText('Authorisation page');

    const [request] = services.transport.getRequests('POST /broker-links/{broker}/holdings-authorisation');
    expect(request.headers.get('X-Broker-Token')).toBe('broker-token');
  });

  test('closes after a success', async () => {
    const app = await renderAuthorisation();

    await redirectPage('status=success', 'Authorisation page');

    await waitForStack(app, ['Home']);
  });

  test('says that nothing was sold after a failure', async () => {
    await renderAuthorisation();

    await redirectPage('status=error', 'Authorisation page');

    expect(await screen.findByText(/Nothing was sold/)).toBeOnTheScreen();
  });
});
