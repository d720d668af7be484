export const STRIP_HEIGHT = 16;
export const ROW_HEIGHT = 60;
