import type { FieldProps } from '../../ui';
import type { SymbolListProps } from './InstrumentsSheet';

import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, Chip, Field, Row, useConfirm } from '../../ui';
import { InstrumentsSheet } from './InstrumentsSheet';

const COLLAPSED_CHIP_COUNT = 8;

interface InstrumentsFieldProps extends SymbolListProps, Partial<FieldProps> {
  isInitiallyOpen?: boolean;
}

/** A form field for a list of symbols, added one by one or by sector or index. */
export function InstrumentsField({
  label = 'Instruments',
  error,
  hint,
  isInitiallyOpen = false,
  ...listProps
}: InstrumentsFieldProps) {
  const { value, onChange, maxCount } = listProps;
  const confirm = useConfirm();
  const [isSheetOpen, setIsSheetOpen] = useState(isInitiallyOpen);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSymbols = isExpanded ? value : value.slice(0, COLLAPSED_CHIP_COUNT);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  async function removeAllSymbols() {
    const title = `Remove all ${value.length} instruments?`;
    if (await confirm({ title, confirmLabel: 'Remove', isDestructive: true })) onChange([]);
  }

  return (
    <Field label={label} error={error} hint={hint ?? `${value.length} of ${maxCount}`}>
      <Row isWrapping rowGap="none">
        {visibleSymbols.map((symbol) => (
          <Chip key={symbol} label={symbol} onRemove={() => onChange(value.filter((other) => other !== symbol))} />
        ))}
      </Row>
      {value.length > COLLAPSED_CHIP_COUNT && (
        <Row justify="space-between">
          <Button
            variant="text"
            label={isExpanded ? 'Show fewer' : `Show all ${value.length}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          <Button variant="text" label="Remove all" onPress={removeAllSymbols} />
        </Row>
      )}
      <Button variant="secondary" icon={faPlus} label="Add instruments" onPress={openSheet} />
      {isSheetOpen && <InstrumentsSheet {...listProps} onClose={() => setIsSheetOpen(false)} />}
    </Field>
  );
}
