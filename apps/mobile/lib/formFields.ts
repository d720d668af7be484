import { daySchema } from "@coach/domain";
import { z } from "zod";

// What forms type, with each error as a translation key.

export function optionalText(longest: number): z.ZodString {
  return z.string().trim().max(longest, "common.errors.tooLong");
}

export function requiredText(longest: number): z.ZodString {
  return optionalText(longest).min(1, "common.errors.required");
}

/** A year typed with two digits is no year of ours. */
const isDay = (text: string): boolean => daySchema.safeParse(text).success && text >= "1900";

export const requiredDay = z.string().refine(isDay, "common.errors.date");

export const optionalDay = z
  .string()
  .refine((text) => text === "" || isDay(text), "common.errors.date")
  .transform((text) => text || undefined);
