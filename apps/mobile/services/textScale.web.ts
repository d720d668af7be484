const DEFAULT_FONT_SIZE = 16;

/** Sizes in pixels would ignore the font size that is set in the browser. */
export const textScale: number = Math.max(
  1,
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE,
);
