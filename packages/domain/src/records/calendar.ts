import { z } from "zod";
import { clockTimeSchema, daySchema, focusSchema, idSchema, startSchema } from "./fields";

export const EVENT_TYPES = ["training", "match", "tournament", "other"] as const;
export type EventType = (typeof EVENT_TYPES)[number];
export type HomeAway = "home" | "away";

/** What an occurrence takes from its series. */
const occurrenceFactsSchema = z.object({
  type: z.enum(EVENT_TYPES),
  day: daySchema,
  time: clockTimeSchema.optional(),
  durationMin: z.int().min(1),
  title: z.string().optional(),
  place: z.string().optional(),
  meetTime: clockTimeSchema.optional(),
});
export type OccurrenceFacts = z.infer<typeof occurrenceFactsSchema>;

/**
 * A single event has `type` and `start`. A stored occurrence of a series has the occurrence's id and holds only what
 * differs from its series, so every field is optional here. Screens read events resolved, through the calendar rules.
 */
export const eventSchema = z.object({
  type: z.enum(EVENT_TYPES).optional(),
  start: startSchema.optional(),
  durationMin: z.int().min(1).optional(),
  title: z.string().optional(),
  place: z.string().optional(),
  /** In an occurrence, "" stands for none where its series has one. The same goes for `time`, `title` and `place`. */
  meetTime: clockTimeSchema.or(z.literal("")).optional(),
  opponent: z.string().optional(),
  homeAway: z.enum(["home", "away"]).optional(),
  competition: z.string().optional(),
  status: z.enum(["planned", "done", "cancelled"]).optional(),
  cancelReason: z.string().optional(),
  /** The `serial` of the last cancellation that this version of the event knows of. */
  cancelSerial: z.int().optional(),
  importKey: z.string().optional(),
  /** An occurrence that shows even inside a break. */
  kept: z.boolean().optional(),
  /** An occurrence's own day or time. Unlike `start`, each leaves the other to follow the series. */
  day: daySchema.optional(),
  time: clockTimeSchema.or(z.literal("")).optional(),
  /** A deleted occurrence. Its record stays, or the series would bring it back. */
  skipped: z.boolean().optional(),
  /** Stands in for the series once that no longer has this occurrence, so that its attendance keeps an event. */
  lastKnown: occurrenceFactsSchema.optional(),
  /** The day first planned. While no new day is set, the status is `cancelled`. */
  postponedFrom: daySchema.optional(),
});

/** Stands under a cancelled event's id, where no edit of the event made on another device can overwrite it. */
export const cancellationSchema = z.object({ serial: z.int().min(1), cancelReason: z.string().optional() });

/** A weekly rule. "This and following" adds a record with the same `rootId`, which takes over from its `start`. */
export const seriesSchema = z.object({
  rootId: idSchema,
  type: z.enum(EVENT_TYPES),
  /** Weekday 1 is Monday. A slot keeps its number when its weekday changes, and so its occurrences keep their ids. */
  slots: z.array(z.object({ slot: z.int().min(0), weekday: z.int().min(1).max(7) })).min(1),
  everyWeeks: z.union([z.literal(1), z.literal(2)]),
  /** A day in a week that has events, for a fortnightly rule. Without it, `start`. */
  anchor: daySchema.optional(),
  start: daySchema,
  end: daySchema,
  time: clockTimeSchema.optional(),
  durationMin: z.int().min(1),
  title: z.string().optional(),
  place: z.string().optional(),
  meetTime: clockTimeSchema.optional(),
  importKey: z.string().optional(),
});

export const breakSchema = z.object({ name: z.string(), start: daySchema, end: daySchema });

export const focusPeriodSchema = z.object({
  start: daySchema,
  end: daySchema,
  focus: focusSchema,
  goal: z.string().optional(),
});

export const ATTENDANCE_STATES = ["present", "absent", "excused"] as const;
export type AttendanceState = (typeof ATTENDANCE_STATES)[number];
/** Its id is `eventId:playerId`. */
export const attendanceSchema = z.object({ eventId: idSchema, playerId: idSchema, state: z.enum(ATTENDANCE_STATES) });

/** Staff notes on an event, under the event's id. Viewers never receive them. */
export const noteSchema = z.object({ text: z.string() });

export const calendarSchemas = {
  event: eventSchema,
  cancellation: cancellationSchema,
  series: seriesSchema,
  break: breakSchema,
  focusPeriod: focusPeriodSchema,
  attendance: attendanceSchema,
  note: noteSchema,
};
