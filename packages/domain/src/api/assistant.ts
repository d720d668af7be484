import { z } from "zod";
import { LANGUAGES, TONES } from "../records/fields";

export const ADVICE_KINDS = ["tactics", "speech"] as const;

const typed = (limit: number): z.ZodDefault<z.ZodString> => z.string().trim().max(limit).default("");

export const adviceRequestSchema = z.object({
  kind: z.enum(ADVICE_KINDS),
  opponent: typed(120),
  formation: typed(20),
  strengths: typed(500),
  weaknesses: typed(500),
  language: z.enum(LANGUAGES).default("en"),
  tone: z.enum(TONES).default("normal"),
});
export type AdviceRequest = z.output<typeof adviceRequestSchema>;

export const adviceSchema = z.object({ text: z.string().min(1), source: z.string() });
