import { z } from "zod";
import { idSchema, mediaUriSchema } from "./fields";
import { teamSchema } from "./team";

const goals = z.int().min(0).max(999);
/** Milliseconds since the epoch. */
const instant = z.number();
const side = z.enum(["us", "them"]);

/** Its id is the event's. Goals count from our side. */
export const resultSchema = z.object({
  scoreFor: goals,
  scoreAgainst: goals,
  halfTimeFor: goals.optional(),
  halfTimeAgainst: goals.optional(),
  penaltiesFor: goals.optional(),
  penaltiesAgainst: goals.optional(),
});

export const goalSchema = z.object({
  eventId: idSchema,
  /** The side that the goal counts for. */
  side,
  minute: z.int().min(0).optional(),
  scorerId: idSchema.optional(),
  scorerName: z.string().optional(),
  ownGoal: z.boolean().optional(),
  enteredAt: instant.optional(),
  /** Tells one phone's entries from another's. */
  enteredBy: idSchema.optional(),
  /** Goals that look like this one, and that the coach has said are not. */
  differsFrom: z.array(idSchema).optional(),
});

/** When each whistle of a match was blown. Its id is the event's, and full time is the Result. */
export const liveMatchSchema = z.object({
  halfMinutes: z.int().min(1).max(60).optional(),
  kickOff: instant.optional(),
  halfTime: instant.optional(),
  secondHalf: instant.optional(),
  /** The minutes by which the coach has put a half's clock forward. */
  kickOffShift: z.int().optional(),
  secondHalfShift: z.int().optional(),
  penalties: instant.optional(),
  penaltiesFor: goals.optional(),
  penaltiesAgainst: goals.optional(),
  /** The shoot-out in order. Its score is the two totals above, which may have been entered without kicks. */
  kicks: z.array(z.object({ side, scored: z.boolean() })).optional(),
});

/** Events name their opponent as text; this record, under `opponentId(name)`, adds what is entered once. */
export const opponentSchema = z.object({
  name: z.string().min(1),
  shortName: z.string().optional(),
  crestUri: mediaUriSchema.optional(),
});

const answerSchema = z.object({
  kind: z.enum(["tactics", "speech"]),
  text: z.string(),
  createdAt: z.string(),
  /** "rules" or "model". */
  source: z.string().optional(),
});

/** Its id is the event's. */
export const matchPlanSchema = z.object({
  formation: z.string().optional(),
  /** One entry for each place of the formation, goalkeeper first; null while a place is open. */
  lineup: z.array(idSchema.nullable()).default([]),
  bench: z.array(idSchema).default([]),
  captainId: idSchema.optional(),
  /** These two stand until the match has an `opponentAnalysis` or `savedAnswers`. */
  opponentNotes: z.string().default(""),
  aiAnswers: z.array(answerSchema).default([]),
});

// Each stands alone under the event's id, so that one coach's line-up never erases what another wrote meanwhile.
export const opponentAnalysisSchema = z.object({ text: z.string() });
export const savedAnswersSchema = z.object({ answers: z.array(answerSchema) });

export const scoutingNoteSchema = z.object({
  opponent: z.string(),
  text: z.string(),
  pinned: z.boolean().default(false),
});

/** The brand of graphics for a whole club. It is personal, since a representative may only view the club's teams. */
export const clubKitSchema = teamSchema.pick({
  name: true,
  shortName: true,
  crestUri: true,
  primaryColor: true,
  secondaryColor: true,
  hashtags: true,
  sponsorUris: true,
});

export const matchSchemas = {
  result: resultSchema,
  goal: goalSchema,
  liveMatch: liveMatchSchema,
  clubKit: clubKitSchema,
  opponent: opponentSchema,
  matchPlan: matchPlanSchema,
  opponentAnalysis: opponentAnalysisSchema,
  savedAnswers: savedAnswersSchema,
  scoutingNote: scoutingNoteSchema,
};
