import type { ReactNode } from 'react';
import type { IconDefinition } from './Icon';

import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { createThemedStyles, HAIRLINE_WIDTH, SPACING } from '../theme';
import { Icon } from './Icon';
import { TextSlot } from './Text';

interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconDefinition;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** Makes a pressable row a checkbox for screen readers. */
  isChecked?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function ListRow({ isDisabled, isChecked, accessibilityLabel, onPress, ...contentProps }: ListRowProps) {
  const styles = useStyles();
  const content = <ListRowContent {...contentProps} />;
  if (!onPress) {
    return (
      <View aria-label={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

function ListRowContent({ title, subtitle, icon, leading, trailing, children, hasChevron }: ListRowProps) {
  const styles = useStyles();
  return (
    <>
      {icon ? <Icon icon={icon} /> : leading}
      <View style={styles.main}>
        <TextSlot variant="strong" numberOfLines={2}>
          {title}
        </TextSlot>
        <TextSlot variant="caption" numberOfLines={2}>
          {subtitle}
        </TextSlot>
        {children}
      </View>
      {trailing != null && (
        <View style={styles.trailing}>
          <TextSlot align="right">{trailing}</TextSlot>
        </View>
      )}
      {hasChevron && <Icon icon={faChevronRight} size={12} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: HAIRLINE_WIDTH,
    borderBottomColor: colors.divider,
  },
  main: { flex: 1, gap: 2 },
  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '55%' },
}));
