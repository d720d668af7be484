import { z } from "zod";

/** A plain date, `2027-02-28`. Days compare as strings. */
export type Day = string;
/** A wall-clock time in the team's zone, `19:00`. */
export type ClockTime = string;

export const daySchema = z.iso.date();
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
/** Wall-clock time in the team's zone, `2027-02-28T11:30`, or the day alone while no time is set. */
export const startSchema = z.union([z.iso.datetime({ local: true, precision: -1 }).length(16), daySchema]);
export const colorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/);
/** A picture's address on the server, `/media/<uuid>`. The device chooses it, so it is final before any upload. */
export const mediaUriSchema = z.string().regex(/^\/media\/[\w-]{8,64}$/);
export const idSchema = z.string().min(1);

export const FOCUS_AREAS = ["circulation", "firstTouch", "oneVsOne", "goals"] as const;
export const focusSchema = z.enum(FOCUS_AREAS);
export type Focus = z.infer<typeof focusSchema>;

export const POSITIONS = ["GK", "DEF", "MID", "FWD"] as const;
export const positionSchema = z.enum(POSITIONS);
export type Position = z.infer<typeof positionSchema>;

export const LANGUAGES = ["en", "de"] as const;
export type Language = (typeof LANGUAGES)[number];
export const TONES = ["normal", "punk"] as const;
export type Tone = (typeof TONES)[number];
export type Translated<Text = string> = Record<Language, Text>;
