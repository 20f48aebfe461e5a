import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { Button, FormField, Screen, showServerErrors, TextField, useDiscardGuard } from '..';
import { enterText, pressButton, renderComponent } from '../../../dev/testing';
import { UserFacingError } from '../../services/UserFacingError';

const Stack = createNativeStackNavigator();
const SERVER_ERROR = new UserFacingError('Not saved.', { name: 'This name is taken.' });

function FormScreen() {
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { name: '' } });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  return (
    <Screen title="Form">
      <FormField control={form.control} name="name">
        {(field) => <TextField {...field} label="Name" />}
      </FormField>
      <Button label="Save" onPress={() => leaveScreen(navigation.goBack)} />
      <Button label="Fail to save" onPress={() => showServerErrors(form, SERVER_ERROR)} />
    </Screen>
  );
}

function renderForm() {
  return renderComponent(
    <Stack.Navigator>
      <Stack.Screen name="Home">{() => null}</Stack.Screen>
      <Stack.Screen name="EmailSignIn" component={FormScreen} />
    </Stack.Navigator>,
    { route: ['EmailSignIn'] },
  );
}

const expectFormToClose = () => waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());

test('an unedited form closes without a question', async () => {
  await renderForm();

  await pressButton('Back');

  await expectFormToClose();
});

test('Keep editing keeps the typed text', async () => {
  await renderForm();
  await enterText('Name', 'EMA crossover');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('EMA crossover');
});

test('Discard closes an edited form', async () => {
  await renderForm();
  await enterText('Name', 'EMA crossover');

  await pressButton('Back');
  await pressButton('Discard');

  await expectFormToClose();
});

test('a saved form closes without a question', async () => {
  await renderForm();
  await enterText('Name', 'EMA crossover');

  await pressButton('Save');

  await expectFormToClose();
});

test("a failed save shows a field's error beside it", async () => {
  await renderForm();

  await pressButton('Fail to save');

  expect(await screen.findByText('This name is taken.')).toBeVisible();
});

test('a failed save shows its message in a toast', async () => {
  await renderForm();

  await pressButton('Fail to save');

  expect(await screen.findByText('Not saved.')).toBeOnTheScreen();
});
