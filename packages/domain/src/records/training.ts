import { z } from "zod";
import { diagramSchema } from "./diagram";
import { focusSchema, idSchema, type Translated } from "./fields";

export const DRILL_ROLES = ["warmUp", "main", "interval", "finalGame"] as const;
export type DrillRole = (typeof DRILL_ROLES)[number];

export const drillSchema = z.object({
  title: z.string().min(1),
  focus: focusSchema,
  role: z.enum(DRILL_ROLES).default("main"),
  minPlayers: z.int().min(1),
  maxPlayers: z.int().min(1),
  /** On the scale of `ageOf`: 9 is U9, and 20 is adults. */
  minAge: z.int().default(6),
  maxAge: z.int().default(20),
  durationMin: z.int().min(1),
  shortestMin: z.int().min(1).optional(),
  longestMin: z.int().min(1).optional(),
  description: z.string().default(""),
  diagram: diagramSchema,
  source: z.enum(["builtin", "mine", "community"]),
  communityId: idSchema.optional(),
});

/** A drill of the library that ships with the app. It is content, and never a stored record. */
export interface BuiltinDrill
  extends Required<Omit<z.infer<typeof drillSchema>, "title" | "description" | "source" | "communityId">> {
  id: string;
  exerciseId: string;
  /** 0 is the exercise itself; its progressions count up from 1. */
  step: number;
  /** Trains vertical combination play. */
  vertical: boolean;
  title: Translated;
  /** Paragraphs that a blank line separates: set-up, rules, the progression if it is one, and coaching points. */
  description: Translated;
}

/** Its id is the event's. */
export const sessionSchema = z.object({
  /** In order. Role and focus stand here so that the calendar counts minutes without loading the drill library. */
  drills: z.array(
    z.object({ drillId: idSchema, minutes: z.int().min(1), role: z.enum(DRILL_ROLES), focus: focusSchema }),
  ),
  /** What the session was made for. A drill of another focus is labelled. */
  focus: focusSchema.optional(),
  finalGameRules: z.string().default(""),
  intervalBlock: z.boolean().default(false),
});

export const tacticPlaySchema = z.object({
  name: z.string().min(1),
  kind: z.enum(["attack", "press"]),
  drawing: diagramSchema,
});

export const trainingSchemas = {
  drill: drillSchema,
  session: sessionSchema,
  tacticPlay: tacticPlaySchema,
};
