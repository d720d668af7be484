import type { Tone, Translated } from "@coach/domain";

/** Read as `tip[tone][language]`. Both tones give the same advice. */
export type Tip = Record<Tone, Translated>;
