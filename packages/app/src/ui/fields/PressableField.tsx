import type { ReactNode } from 'react';
import type { IconDefinition } from '../content/Icon';
import type { FieldProps } from './Field';

import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Field } from './Field';
import { useInputStyles } from './inputStyles';

interface PickedValueProps {
  text: string | null | undefined;
  placeholder?: string;
  icon?: IconDefinition | null;
}

interface PressableFieldProps extends FieldProps, PickedValueProps {
  onPress: () => void;
  /** Shows a button that empties the field. */
  onClear?: () => void;
  /** The picker that `onPress` opens. */
  children?: ReactNode;
}

/** A field that shows a value and opens a picker when pressed. */
export function PressableField({ label, error, hint, onPress, onClear, children, ...valueProps }: PressableFieldProps) {
  const inputStyles = useInputStyles();
  const { text, placeholder, icon } = valueProps;
  const isClearable = onClear !== undefined && Boolean(text);

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <View>
        <Touchable
          aria-label={label}
          aria-valuetext={text ?? placeholder}
          onPress={handlePress}
          style={[inputStyles.box, Boolean(error) && inputStyles.invalidBox]}
        >
          <PickedValue {...valueProps} icon={isClearable ? null : icon} />
        </Touchable>
        {isClearable && (
          <View style={styles.clearButton}>
            <IconButton icon={faCircleXmark} label={`Clear ${label}`} color="textMuted" onPress={onClear} />
          </View>
        )}
        {children}
      </View>
    </Field>
  );
}

export function PickedValue({ text, placeholder = 'Select', icon = faChevronDown }: PickedValueProps) {
  const inputStyles = useInputStyles();
  return (
    <>
      <Text color={text ? 'textStrong' : 'textMuted'} style={inputStyles.value}>
        {text || placeholder}
      </Text>
      {icon && <Icon icon={icon} size={13} />}
    </>
  );
}

const styles = StyleSheet.create({
  clearButton: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
