import type { ReactNode } from 'react';

import { View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { createThemedStyles, HAIRLINE_WIDTH, SPACING } from '../theme';

interface ActionRowProps {
  children: ReactNode;
  /** A button at the end of the row. It is outside the row's own touch target, so a screen reader reaches both. */
  action?: ReactNode;
  onPress?: () => void;
}

export function ActionRow({ children, action, onPress }: ActionRowProps) {
  const styles = useStyles();
  const contentStyle = [styles.content, Boolean(action) && styles.contentBeforeAction];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle}>
          {children}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {children}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: HAIRLINE_WIDTH, borderBottomColor: colors.divider },
  content: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  contentBeforeAction: { paddingRight: SPACING.xs },
  action: { justifyContent: 'center', paddingRight: SPACING.xs },
}));
