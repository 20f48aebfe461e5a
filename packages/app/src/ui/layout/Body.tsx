import type { ReactNode } from 'react';

import { ScrollView, View } from 'react-native';

import { createThemedStyles, HAIRLINE_WIDTH, SPACING } from '../theme';
import { useRefreshControl } from './useRefreshControl';

export interface BodyProps {
  /** `scroll` is edge to edge, `form` adds padding and gaps, and `fixed` is for content that scrolls itself. */
  layout?: 'scroll' | 'form' | 'fixed';
  /** The primary actions, pinned below the content. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

/** The content and the action bar of a screen or a sheet. */
export function Body({ layout = 'scroll', footer, onRefresh, children }: BodyProps) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <>
      {layout === 'fixed' ? (
        <View style={styles.fixed}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles[layout]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fixed: { flexGrow: 1, flexShrink: 1 },
  scroll: { flexGrow: 1, paddingBottom: SPACING.lg },
  form: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: HAIRLINE_WIDTH,
    borderTopColor: colors.divider,
  },
}));
