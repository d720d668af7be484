export const WIDTH = 1080;

/** Text stays between `top` and `bottom`. A story's ends are covered by the controls of the app that shows it. */
export const FORMATS = {
  post: { width: WIDTH, height: 1350, top: 0, bottom: 1350 },
  square: { width: WIDTH, height: 1080, top: 0, bottom: 1080 },
  story: { width: WIDTH, height: 1920, top: 270, bottom: 1536 },
} as const;

export type Format = keyof typeof FORMATS;
