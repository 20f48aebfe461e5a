import { createThemedStyles, FONT_SIZE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme';

/** The outlined box that typed and picked values share. */
export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.loss },
  value: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontSize: FONT_SIZE.heading,
    fontVariant: ['tabular-nums'],
  },
  // The box shows the focus.
  textInput: { minHeight: MIN_TOUCH_SIZE, color: colors.textStrong, outlineStyle: 'solid', outlineWidth: 0 },
  trailingButton: { marginRight: -SPACING.md },
}));
