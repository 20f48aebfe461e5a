import type { FakeServices } from '../../dev/testing';

import { CommonActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { Text } from 'react-native';

import { renderComponent } from '../../dev/testing';
import { MAX_SUBSCRIBED_SYMBOL_COUNT } from './quoteSubscriptions';
import { useLiveQuote } from './useLiveQuote';

/** Shows `symbol`, and SBIN after a press. */
function Price({ symbol }: { symbol: string }) {
  const [shownSymbol, setShownSymbol] = useState(symbol);
  const quote = useLiveQuote(shownSymbol);
  return (
    <Text onPress={() => setShownSymbol('SBIN')}>
      {shownSymbol} {quote ? `${quote.last_price} ${quote.state}` : 'none'}
    </Text>
  );
}

async function sendPrice(services: FakeServices, symbol: string, price: number) {
  const quote = { symbol, last_price: price, previous_close: 90, timestamp: 1, state: 'live' } as const;
  await act(() => services.transport.sendMessage({ type: 'quotes', quotes: [quote] }));
}

function getSubscriptions({ transport }: FakeServices): string[][] {
  return transport.sentMessages.flatMap((message) => (message.type === 'subscribe_quotes' ? [message.symbols] : []));
}

async function expectSubscription(services: FakeServices, symbols: string[]) {
  await waitFor(() => expect(getSubscriptions(services).at(-1)).toEqual(symbols));
}

async function renderPrices(...symbols: string[]) {
  const renderedSymbols: string[] = [];
  const { services } = await renderComponent(
    symbols.map((symbol, index) => (
      <Profiler key={index} id={symbol} onRender={(id) => renderedSymbols.push(id)}>
        <Price symbol={symbol} />
      </Profiler>
    )),
  );
  await waitFor(() => expect(getSubscriptions(services)).not.toEqual([]));
  return { services, renderedSymbols };
}

test('a tick re-renders only the components that show its symbol', async () => {
  const { services, renderedSymbols } = await renderPrices('M&M', 'BAJAJ-AUTO');
  renderedSymbols.length = 0;

  await sendPrice(services, 'M&M', 101);

  expect(screen.getByText('M&M 101 live')).toBeOnTheScreen();
  expect(renderedSymbols).toEqual(['M&M']);
});

test('a symbol stays subscribed until its last component leaves it', async () => {
  const { services } = await renderPrices('M&M', 'M&M');
  const [first, second] = screen.getAllByText('M&M none');

  await fireEvent.press(first);
  await expectSubscription(services, ['M&M', 'SBIN']);

  await fireEvent.press(second);
  await expectSubscription(services, ['SBIN']);
});

test("a new symbol never shows the previous symbol's price", async () => {
  const { services } = await renderPrices('M&M');
  await sendPrice(services, 'M&M', 101);

  await fireEvent.press(screen.getByText('M&M 101 live'));

  expect(screen.getByText('SBIN none')).toBeOnTheScreen();
});

test('a second component gets the price that has already arrived', async () => {
  const { services } = await renderPrices('SBIN', 'M&M');
  await sendPrice(services, 'SBIN', 900);

  await fireEvent.press(screen.getByText('M&M none'));

  expect(screen.getAllByText('SBIN 900 live')).toHaveLength(2);
});

test('the last price is stale while the socket is down', async () => {
  const { services } = await renderPrices('M&M');
  await sendPrice(services, 'M&M', 101);

  services.transport.setReachable(false);
  await act(() => services.transport.closeSockets());

  expect(screen.getByText('M&M 101 stale')).toBeOnTheScreen();
});

test('symbols are subscribed again after a reconnection', async () => {
  const { services } = await renderPrices('M&M');

  await act(() => {
    services.transport.closeSockets();
    services.transport.sentMessages.length = 0;
  });

  await expectSubscription(services, ['M&M']);
});

test('beyond the limit, the newest symbols are subscribed', async () => {
  const symbols = Array.from({ length: MAX_SUBSCRIBED_SYMBOL_COUNT + 1 }, (_, index) => `STOCK${index}`);

  const { services } = await renderPrices(...symbols);

  await expectSubscription(services, symbols.slice(1));
});

test('a covered screen has no subscription', async () => {
  const Stack = createNativeStackNavigator();
  const { services, navigation } = await renderComponent(
    <Stack.Navigator>
      <Stack.Screen name="First">{() => <Price symbol="M&M" />}</Stack.Screen>
      <Stack.Screen name="Second">{() => <Price symbol="INFY" />}</Stack.Screen>
    </Stack.Navigator>,
  );
  await expectSubscription(services, ['M&M']);

  await act(() => navigation.dispatch(CommonActions.navigate('Second')));

  await expectSubscription(services, ['INFY']);
});
