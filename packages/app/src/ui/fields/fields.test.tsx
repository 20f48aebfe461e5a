import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { enterText, pickDateTime, pressButton, renderComponent, selectOption } from '../../../dev/testing';
import { Button } from '../controls/Button';
import { DateField, TimeField } from './DateTimeFields';
import { NumberField } from './NumberField';
import { SelectField } from './SelectField';
import { SliderField } from './SliderField';

const INTERVAL_OPTIONS = [5, 15].map((value) => ({ value, label: `${value} min` }));
const onChange = jest.fn();

function PriceForm() {
  const [price, setPrice] = useState<number | null>(1);
  return (
    <>
      <NumberField label="Price" value={price} onChange={setPrice} />
      <Button label="Use last price" onPress={() => setPrice(512.35)} />
    </>
  );
}

beforeEach(() => onChange.mockClear());

test.each([
  ['1,00,000', 100000],
  ['1,250', 1250],
  ['1,5', 1.5],
  ['0,025', 0.025],
  ['.5', 0.5],
  ['-20', -20],
  ['', null],
])('NumberField reads "%s" as %s', async (text, expected) => {
  await renderComponent(<NumberField label="Price" value={1} onChange={onChange} />);

  await enterText('Price', text);

  expect(onChange).toHaveBeenCalledWith(expected);
});

test.each(['0.', '0.50', '-'])('NumberField keeps the incomplete text "%s"', async (text) => {
  await renderComponent(<PriceForm />);

  await enterText('Price', text);

  expect(screen.getByLabelText('Price')).toHaveDisplayValue(text);
});

test.each(['1e5', '1.2.3', 'abc'])('NumberField ignores "%s"', async (text) => {
  await renderComponent(<PriceForm />);

  await enterText('Price', text);

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1');
});

test('NumberField shows a value that the form sets over typed text', async () => {
  await renderComponent(<PriceForm />);
  await enterText('Price', '7.');

  await pressButton('Use last price');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('512.35');
});

test('NumberField groups the digits of an integer', async () => {
  await renderComponent(<NumberField label="Capital" isInteger value={100_000} onChange={onChange} />);

  expect(screen.getByLabelText('Capital')).toHaveDisplayValue('1,00,000');
});

test('NumberField reads a grouped integer after its last digit is deleted', async () => {
  await renderComponent(<NumberField label="Quantity" isInteger value={1500} onChange={onChange} />);

  await enterText('Quantity', '1,50');

  expect(onChange).toHaveBeenCalledWith(150);
});

test('SelectField reports a numeric option as a number', async () => {
  await renderComponent(<SelectField label="Interval" options={INTERVAL_OPTIONS} value={5} onChange={onChange} />);

  await selectOption('Interval', '15 min');

  expect(onChange.mock.calls).toEqual([[15]]);
});

test('SliderField rounds away single-precision error', async () => {
  await renderComponent(<SliderField label="Risk" min={0.1} max={5} step={0.1} value={1} onChange={onChange} />);

  await fireEvent(screen.getByLabelText('Risk'), 'valueChange', Math.fround(0.7));

  expect(onChange).toHaveBeenCalledWith(0.7);
});

test('DateField reports the picked date', async () => {
  await renderComponent(<DateField label="From" value="2024-01-01" onChange={onChange} />);

  await pickDateTime('From', '2024-02-29');

  expect(onChange).toHaveBeenCalledWith('2024-02-29');
});

test('TimeField hides the seconds that the API sends', async () => {
  await renderComponent(<TimeField label="Square off" value="15:15:00" onChange={onChange} />);

  expect(screen.getByText('15:15')).toBeVisible();
});
