import type { IconDefinition } from '../content/Icon';

import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { View } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { createThemedStyles, getTint, RADIUS, SPACING } from '../theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconDefinition;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  onPress?: () => void;
  /** Shows a cross, and makes the whole chip its touch target. Takes the place of `onPress`. */
  onRemove?: () => void;
}

export function Chip({ label, icon, role = 'button', isSelected, onPress, onRemove }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  const handlePress = onRemove ?? onPress;
  const content = (
    <View style={[styles.chip, isSelected && styles.selectedChip]}>
      {icon && <Icon icon={icon} color={color} size={12} />}
      <Text variant="strong" color={color} numberOfLines={1}>
        {label}
      </Text>
      {onRemove && <Icon icon={faXmark} size={11} />}
    </View>
  );
  if (!handlePress) return content;

  return (
    <Touchable
      role={role}
      aria-label={onRemove ? `Remove ${label}` : label}
      {...(role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
      feedback="fade"
      onPress={handlePress}
      style={styles.target}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 32,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
}));
