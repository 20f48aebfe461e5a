import { StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../dev/testing';
import { Sheet } from './Sheet';

const Stack = createNativeStackNavigator();

async function pushScreenOverSheet() {
  const { navigation } = await renderComponent(
    <Stack.Navigator>
      <Stack.Screen name="Form">{() => <Sheet isVisible title="Charges" onClose={jest.fn()} />}</Stack.Screen>
      <Stack.Screen name="Alert">{() => null}</Stack.Screen>
    </Stack.Navigator>,
  );
  await act(() => navigation.dispatch(StackActions.push('Alert')));
  return navigation;
}

test('a sheet does not cover a screen that is pushed over its own', async () => {
  await pushScreenOverSheet();

  expect(screen.queryByText('Charges', { includeHiddenElements: true })).toBeNull();
});

test('a sheet reappears when its screen regains the focus', async () => {
  const navigation = await pushScreenOverSheet();

  await act(() => navigation.goBack());

  expect(screen.getByText('Charges')).toBeOnTheScreen();
});
