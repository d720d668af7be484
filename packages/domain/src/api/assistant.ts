import { z } from "zod";
import { LANGUAGES, TONES } from "../records/fields";
import { teamSchema } from "../records/team";

export const ADVICE_KINDS = ["tactics", "speech"] as const;

/** The most characters of each text. */
export const ADVICE_LIMITS = { opponent: 120, formation: 40, strengths: 500, weaknesses: 500, ownFormation: 40 };

const typed = (field: keyof typeof ADVICE_LIMITS): z.ZodDefault<z.ZodString> =>
  z.string().trim().max(ADVICE_LIMITS[field], `must have at most ${ADVICE_LIMITS[field]} characters`).default("");

export const adviceRequestSchema = z.object({
  kind: z.enum(ADVICE_KINDS),
  opponent: typed("opponent"),
  formation: typed("formation"),
  strengths: typed("strengths"),
  weaknesses: typed("weaknesses"),
  ownFormation: typed("ownFormation"),
  playersASide: teamSchema.shape.playersASide.optional(),
  ageGroup: teamSchema.shape.ageGroup.optional(),
  language: z.enum(LANGUAGES).default("en"),
  tone: z.enum(TONES).default("normal"),
});
export type AdviceRequest = z.output<typeof adviceRequestSchema>;

/** `source` is "rules" or "model". */
export const adviceSchema = z.object({ text: z.string().min(1), source: z.string() });
export type Advice = z.infer<typeof adviceSchema>;
