/** How much the app itself must enlarge text. A phone does that for every text by itself. */
export const textScale: number = 1;
