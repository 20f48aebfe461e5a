import type { DateTimePickerProps } from '../../src/services/Services';

import { useState } from 'react';

import { Button, FONT_SIZE, Sheet, SPACING } from '../../src/ui';

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, initialValue, maxValue, onConfirm, onCancel } = props;
  const [validValue, setValidValue] = useState(initialValue);
  return (
    <Sheet
      isVisible
      title={title}
      layout="form"
      onClose={onCancel}
      footer={<Button label="Done" isDisabled={!validValue} onPress={() => onConfirm(validValue)} />}
    >
      <input
        type={mode}
        aria-label={`${title} picker`}
        defaultValue={initialValue}
        max={maxValue}
        onChange={({ target }) => setValidValue(target.validity.valid ? target.value : '')}
        style={{ padding: SPACING.md, font: `${FONT_SIZE.title}px system-ui` }}
      />
    </Sheet>
  );
}
