import type { IndicatorPickerProps } from './IndicatorPicker';
import type { OperandFieldsProps } from './OperandFields';
import type { Operand } from './operands';

import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Column, Row, SPACING, Text } from '../../ui';
import { findIndicator } from './catalogue';
import { IndicatorPicker } from './IndicatorPicker';
import { OperandFields } from './OperandFields';

interface OperandEditorProps
  extends
    Pick<OperandFieldsProps, 'catalogue' | 'onChange' | 'timeframe' | 'purpose'>,
    Pick<IndicatorPickerProps, 'isSelectable' | 'suggestions'> {
  value: Operand | null;
}

/** The indicator picker until an indicator is chosen, and then its form. It scrolls itself. */
export function OperandEditor({ value, isSelectable, suggestions, ...fieldProps }: OperandEditorProps) {
  const { catalogue, onChange } = fieldProps;
  const [openPicker, setOpenPicker] = useState<'indicator' | 'source' | null>(null);
  const indicator = findIndicator(catalogue, value?.key);
  const closePicker = () => setOpenPicker(null);

  function selectOperand(operand: Operand) {
    closePicker();
    onChange(operand);
  }

  if (!value || !indicator || openPicker === 'indicator') {
    return (
      <IndicatorPicker
        catalogue={catalogue}
        isSelectable={isSelectable}
        suggestions={suggestions}
        onSelect={selectOperand}
        onCancel={indicator && closePicker}
      />
    );
  }
  if (openPicker === 'source') {
    return (
      <IndicatorPicker
        catalogue={catalogue}
        onSelect={(source) => selectOperand({ ...value, source })}
        onCancel={closePicker}
      />
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Column gap="lg" isPadded>
        <View>
          <Row justify="space-between" style={styles.titleRow}>
            <Text variant="heading">{indicator.name}</Text>
            <Button
              label="Change"
              accessibilityLabel="Change indicator"
              variant="text"
              onPress={() => setOpenPicker('indicator')}
            />
          </Row>
          <Text variant="caption">{indicator.description}</Text>
        </View>
        <OperandFields
          {...fieldProps}
          indicator={indicator}
          value={value}
          onPickSource={() => setOpenPicker('source')}
        />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Offsets the button's own padding, so that its label lines up with the fields.
  titleRow: { marginTop: -SPACING.md, marginRight: -SPACING.md },
});
