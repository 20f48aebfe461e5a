import { StyleSheet } from 'react-native';

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { button: 4, input: 7, sheet: 10 } as const;

export const FONT_SIZE = { label: 11, caption: 13, body: 14, heading: 15, title: 17, price: 24 } as const;

export const HAIRLINE_WIDTH = StyleSheet.hairlineWidth;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 150;
