import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { createThemedStyles, Field, RADIUS, SPACING, Text } from '../../ui';

export const CODE_LENGTH = 6;
const LABEL = `${CODE_LENGTH}-digit code`;

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

export function CodeInput({ value, onChange, error }: CodeInputProps) {
  const styles = useStyles();
  return (
    <Field label={LABEL} error={error}>
      <CodeField
        aria-label={LABEL}
        value={value}
        // A pasted code can come with spaces or words around it.
        maxLength={undefined}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        cellCount={CODE_LENGTH}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        rootStyle={styles.cells}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[styles.cell, Boolean(error) && styles.invalidCell, isFocused && styles.focusedCell]}
          >
            <Text variant="price">{symbol}</Text>
          </View>
        )}
      />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { gap: SPACING.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  invalidCell: { borderColor: colors.loss },
  focusedCell: { borderWidth: 2, borderColor: colors.accent },
}));
