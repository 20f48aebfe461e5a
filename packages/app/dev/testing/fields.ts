import { fireEvent, screen, within } from '@testing-library/react-native';

/** Waits for the button, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

/** Waits for the input, and replaces its text. */
export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Picks the option with `optionLabel` in a `SelectField`. */
export async function selectOption(fieldLabel: string, optionLabel: string): Promise<void> {
  await pressButton(fieldLabel);
  const picker = screen.getByLabelText(`${fieldLabel} options`);
  const items: { label: string; value: string }[] = picker.props.items;
  const newIndex = items.findIndex((item) => item.label === optionLabel);
  if (newIndex < 0) throw new Error(`Field "${fieldLabel}" has no option labelled "${optionLabel}".`);
  await fireEvent(picker, 'change', { nativeEvent: { newIndex, newValue: items[newIndex].value } });
  // The field may itself be in a sheet with a Done button, so press the one nearest to the picker.
  let container = picker;
  while (container.parent && !within(container).queryByText('Done')) container = container.parent;
  await fireEvent.press(within(container).getByText('Done'));
}

/** Picks `YYYY-MM-DD` in a `DateField`, or `HH:mm` in a `TimeField`. */
export async function pickDateTime(fieldLabel: string, value: string): Promise<void> {
  await pressButton(fieldLabel);
  await enterText(`${fieldLabel} picker`, value);
}
