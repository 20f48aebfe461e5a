import { screen } from '@testing-library/react-native';

import { pressButton, renderComponent } from '../../dev/testing';
import { Text } from '../ui';
import { CrashBoundary } from './CrashBoundary';

const RENDER_ERROR = new Error('Rendering failed.');
const navigation = { canGoBack: () => true, goBack: jest.fn() };
let shouldThrow: boolean;

function FaultyScreen() {
  if (shouldThrow) throw RENDER_ERROR;
  return <Text>Recovered</Text>;
}

function renderFaultyScreen() {
  shouldThrow = true;
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  return renderComponent(
    <CrashBoundary navigation={navigation}>
      <FaultyScreen />
    </CrashBoundary>,
  );
}

test('a rendering error is reported', async () => {
  const { services } = await renderFaultyScreen();

  expect(services.reportedErrors).toEqual([RENDER_ERROR]);
});

test('Try again renders the screen anew', async () => {
  await renderFaultyScreen();
  shouldThrow = false;

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeVisible();
});

test('Go back leaves the screen', async () => {
  await renderFaultyScreen();

  await pressButton('Go back');

  expect(navigation.goBack).toHaveBeenCalled();
});
