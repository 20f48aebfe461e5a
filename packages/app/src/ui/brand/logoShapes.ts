export const LOGO_VIEW_BOX_SIZE = 64;

/** The Devanagari letter "na" of नियम: its headline is a price level, and its stem a candle that breaks through it. */
export const LOGO_SHAPES = [
  { color: 'textStrong', path: 'M7 13h50a3 3 0 0 1 0 6H7a3 3 0 0 1 0 -6z' },
  { color: 'textStrong', path: 'M17 32h20v6H24.85A7.5 7.5 0 1 1 17 32z' },
  {
    color: 'accent',
    path: 'M41 5a2.5 2.5 0 0 1 5 0v20h3a3 3 0 0 1 3 3v19a3 3 0 0 1 -3 3h-3v9a2.5 2.5 0 0 1 -5 0v-9h-3a3 3 0 0 1 -3 -3V28a3 3 0 0 1 3 -3h3z',
  },
] as const;
