import { z } from "zod";
import { colorSchema, daySchema, mediaUriSchema, positionSchema } from "./fields";

// biome-ignore format: one ladder
export const AGE_GROUPS = ["U6", "U7", "U8", "U9", "U10", "U11", "U12", "U13", "U14", "U15", "U16", "U17", "U18", "U19", "adult"] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

/** Its id is the `teamId`. */
export const teamSchema = z.object({
  name: z.string().min(1),
  slogan: z.string().default(""),
  crestUri: mediaUriSchema.optional(),
  shortName: z.string().optional(),
  clubName: z.string().optional(),
  primaryColor: colorSchema,
  secondaryColor: colorSchema,
  hashtags: z.array(z.string()).default([]),
  sponsorUris: z.array(mediaUriSchema).default([]),
  ageGroup: z.enum(AGE_GROUPS),
  playersASide: z.int().min(3).max(11),
  timeZone: z.string().min(1),
  seasonStart: daySchema,
  seasonEnd: daySchema,
  demo: z.boolean().optional(),
});

export const SKILLS = ["pace", "technique", "passing", "fitness", "mentality"] as const;
const rating = z.int().min(1).max(5).default(3);

export const playerSchema = z.object({
  firstName: z.string(),
  lastName: z.string().default(""),
  number: z.int().min(0).max(999).optional(),
  position: positionSchema.optional(),
  birthdate: daySchema.optional(),
  skill: rating,
  skills: z
    .object({ pace: rating, technique: rating, passing: rating, fitness: rating, mentality: rating })
    .prefault({}),
  photoUri: mediaUriSchema.optional(),
  leftOn: daySchema.optional(),
});

/** Its id is the player's. No record means no consent. */
export const consentSchema = z.object({ given: z.boolean() });

export const TRANSFER_STATUSES = ["watch", "contacted", "signed", "dropped"] as const;
export const transferSchema = z.object({
  name: z.string().min(1),
  position: positionSchema,
  status: z.enum(TRANSFER_STATUSES),
});

/** Its id is the season's label. It holds names, not ids, so that deleting a player leaves it unchanged. */
export const seasonArchiveSchema = z.object({
  season: z.string(),
  closedOn: daySchema,
  closedAt: z.string(),
  stats: z.object({
    wins: z.int(),
    draws: z.int(),
    losses: z.int(),
    goalsFor: z.int(),
    goalsAgainst: z.int(),
    trainings: z.int(),
    attendanceRate: z.number().optional(),
    topScorers: z.array(z.object({ name: z.string(), goals: z.int() })),
    attendance: z.array(z.object({ name: z.string(), rate: z.number() })),
  }),
});

export const teamSchemas = {
  team: teamSchema,
  player: playerSchema,
  consent: consentSchema,
  transfer: transferSchema,
  seasonArchive: seasonArchiveSchema,
};
