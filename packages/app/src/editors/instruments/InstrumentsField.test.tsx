import type { RecordedRequest } from '../../../dev/testing';

import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { buildInstrument, createFakeServices, renderComponent } from '../../../dev/testing';
import { InstrumentsField } from './InstrumentsField';

const LIMIT_MESSAGE = 'A strategy can have at most 50 instruments.';
const AUTO_STOCKS = ['BAJAJ-AUTO', 'M&M'].map((symbol) => buildInstrument({ symbol }));

function StatefulField({ initialCount }: { initialCount: number }) {
  const [value, setValue] = useState(Array.from({ length: initialCount }, (_, index) => `STOCK${index}`));
  return (
    <InstrumentsField isInitiallyOpen value={value} onChange={setValue} maxCount={50} limitMessage={LIMIT_MESSAGE} />
  );
}

function renderField(initialCount = 0, services = createFakeServices()) {
  services.transport.respond('GET /instruments', ({ query }: RecordedRequest) =>
    AUTO_STOCKS.filter(({ symbol }) => symbol.includes(String(query.search))),
  );
  services.transport.respond('GET /instrument-groups', [{ kind: 'sector', name: 'Automobile', member_count: 2 }]);
  services.transport.respond('GET /instrument-groups/members', AUTO_STOCKS);
  return renderComponent(<StatefulField initialCount={initialCount} />, { services });
}

async function toggleInstrument(name: RegExp) {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

async function addWholeSector() {
  await fireEvent.press(screen.getByRole('tab', { name: 'Sectors and indices' }));
  await fireEvent.press(await screen.findByText('Automobile'));
  await fireEvent.press(await screen.findByText('Add all 2'));
}

test('refuses a 51st instrument with the limit message', async () => {
  await renderField(50);

  await toggleInstrument(/^M&M/);

  expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('50 of 50 selected')).toBeOnTheScreen();
});

test('removes a selected instrument on a second press', async () => {
  await renderField();

  await toggleInstrument(/^M&M/);
  expect(screen.getByRole('checkbox', { name: /^M&M/ })).toBeChecked();
  await toggleInstrument(/^M&M/);

  expect(screen.getByText('0 of 50 selected')).toBeOnTheScreen();
});

test('adds a whole sector that fits', async () => {
  await renderField(48);

  await addWholeSector();

  expect(screen.getByText('50 of 50 selected')).toBeOnTheScreen();
});

test('adds nothing of a sector that does not fit, and says why', async () => {
  await renderField(49);

  await addWholeSector();

  expect(screen.getByText(/room for 1 of these 2/)).toBeOnTheScreen();
  expect(screen.getByText('49 of 50 selected')).toBeOnTheScreen();
});

test('lists a searched instrument as recent after a restart without a connection', async () => {
  const { services, unmount } = await renderField();
  await fireEvent.changeText(screen.getByRole('searchbox'), 'M&M');
  await toggleInstrument(/^M&M/);
  await unmount();

  services.transport.setReachable(false);
  await renderField(0, services);

  expect(await screen.findByRole('checkbox', { name: /^M&M/ })).toBeOnTheScreen();
});
