import { clockTimeSchema, EVENT_TYPES, positionSchema } from "@coach/domain";
import { checkWeeklyRule } from "@coach/domain/calendar";
import { z } from "zod";
import { optionalDay, optionalText, requiredDay, requiredText } from "@/lib/formFields";

/** As long as any text that a file can give. */
const LONGEST = 300;
const textOrNone = optionalText(LONGEST).transform((text) => text || undefined);
const timeOrNone = z
  .string()
  .refine((text) => text === "" || clockTimeSchema.safeParse(text).success, "common.errors.time")
  .transform((text) => text || undefined);

export interface CorrectionProps<Item> {
  item: Item;
  onSave(item: Item): Promise<void>;
}

export const eventCorrection = z.object({
  type: z.enum(EVENT_TYPES),
  day: requiredDay,
  time: timeOrNone,
  /** The opponent of a match, and else the title. */
  name: textOrNone,
  homeAway: z.enum(["home", "away"]).optional(),
  place: textOrNone,
});

export const seriesCorrection = z
  .object({
    title: textOrNone,
    place: textOrNone,
    time: timeOrNone,
    weekdays: z.array(z.int()),
    everyWeeks: z.literal([1, 2]),
    day: requiredDay,
    end: requiredDay,
  })
  .superRefine(checkWeeklyRule);

export const eventMend = z.object({ day: requiredDay, time: timeOrNone, everyWeeks: z.literal([0, 1, 2]).optional() });

export const breakCorrection = z
  .object({ name: requiredText(LONGEST), start: requiredDay, end: requiredDay })
  .refine(({ start, end }) => start <= end, { path: ["end"], message: "common.errors.endBeforeStart" });

export const playerCorrection = z
  .object({
    firstName: optionalText(60),
    lastName: optionalText(60),
    number: z
      .string()
      .regex(/^\d{0,3}$/, "squad.errors.number")
      .transform((text) => (text ? Number(text) : undefined)),
    position: positionSchema.optional(),
    birthdate: optionalDay,
  })
  .refine(({ firstName, lastName }) => firstName || lastName, {
    path: ["firstName"],
    message: "common.errors.required",
  });
