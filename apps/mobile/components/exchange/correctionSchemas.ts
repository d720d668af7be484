import { clockTimeSchema, EVENT_TYPES, positionSchema } from "@coach/domain";
import { z } from "zod";
import { optionalDay, optionalText, requiredDay, requiredText } from "@/lib/formFields";

/** As long as any text that a file can give. */
const LONGEST = 300;
const textOrNone = optionalText(LONGEST).transform((text) => text || undefined);

export interface CorrectionProps<Item> {
  item: Item;
  onSave(item: Item): Promise<void>;
}

export const eventCorrection = z.object({
  type: z.enum(EVENT_TYPES),
  day: requiredDay,
  time: z
    .string()
    .refine((text) => text === "" || clockTimeSchema.safeParse(text).success, "common.errors.time")
    .transform((text) => text || undefined),
  /** The opponent of a match, and else the title. */
  name: textOrNone,
  homeAway: z.enum(["home", "away"]).optional(),
  place: textOrNone,
});

export const breakCorrection = z
  .object({ name: requiredText(LONGEST), start: requiredDay, end: requiredDay })
  .refine(({ start, end }) => start <= end, { path: ["end"], message: "common.errors.endBeforeStart" });

export const playerCorrection = z.object({
  firstName: requiredText(60),
  lastName: optionalText(60),
  number: z
    .string()
    .regex(/^\d{0,3}$/, "squad.errors.number")
    .transform((text) => (text ? Number(text) : undefined)),
  position: positionSchema.optional(),
  birthdate: optionalDay,
});
