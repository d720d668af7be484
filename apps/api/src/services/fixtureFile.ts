// Reads one season in the format of openfootball/football.json.
import { z } from "zod";
import { messageOf, OperatorError } from "../lib/errors";
import { readTextFile } from "../lib/readTextFile";

const MAX_KILOBYTES = 5 * 1024;
const MAX_PROBLEMS_SHOWN = 5;
/** An awarded score was not played either, so it says nothing about the teams. */
const NOT_PLAYED = /^(awarded|cancell?ed|postponed|abandoned)$/;

/** Stands for a finalist who is not known yet. */
const UNKNOWN_TEAM = "N.N.";

const nameSchema = z
  .string("must be a name")
  .transform((name) =>
    name
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim(),
  )
  .pipe(z.string().min(1, "must be a name").max(100, "must have at most 100 characters"));

const NO_GOALS = "must be a number of goals";
const goalsSchema = z
  .union([z.number(), z.string().trim().regex(/^\d+$/, NO_GOALS).transform(Number)], NO_GOALS)
  .pipe(z.int(NO_GOALS).min(0, NO_GOALS).max(99, NO_GOALS));

const scoreSchema = z.preprocess(
  (score) => (Array.isArray(score) ? { ft: score.length > 0 ? score : undefined } : (score ?? {})),
  z.object(
    { ft: z.tuple([goalsSchema, goalsSchema], "must be two numbers, such as [2, 1]").nullish() },
    'must be like {"ft": [2, 1]}',
  ),
);

const NO_DAY = "must be a day such as 2026-03-14";
const timeSchema = z
  .string()
  .trim()
  .regex(/^(([01]?\d|2[0-3]):[0-5]\d(:00)?)?$/, "must be a time such as 15:30")
  .transform((time) => time.replace(/^\d:/, "0$&").slice(0, 5) || null);

const matchSchema = z.object({
  date: z
    .string(NO_DAY)
    .trim()
    .pipe(z.iso.date(NO_DAY).regex(/^(19|20)/, NO_DAY)),
  time: timeSchema.nullish(),
  team1: nameSchema,
  team2: nameSchema,
  score: scoreSchema.optional(),
  status: z.string().nullish(),
});

const fileSchema = z.object(
  {
    name: nameSchema,
    matches: z.array(matchSchema, "must be a list of matches").min(1, "must hold a match"),
  },
  'must be an object with "name" and "matches"',
);

interface Match {
  day: string;
  time?: string | null;
  home: string;
  away: string;
  homeGoals?: number;
  awayGoals?: number;
}

export interface Competition {
  name: string;
  matches: Match[];
  /** Matches that were called off or awarded, are not drawn yet, or are listed twice. */
  leftOut: number;
}

function describe({ path, message, input }: z.core.$ZodIssue): string {
  const [first = "the file", index, ...rest] = path;
  const place = typeof index === "number" ? [`match ${index + 1}`, ...rest.slice(0, 1)].join(", ") : String(first);
  return `${place} ${message}, but is ${JSON.stringify(input)?.slice(0, 60) ?? "missing"}`;
}

function keyOf(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

/** Gives a team's most used spelling, so that a stray capital or full stop does not make it a second team. */
function usualSpelling(names: string[]): (name: string) => string {
  const uses = new Map<string, number>();
  for (const name of names) uses.set(name, (uses.get(name) ?? 0) + 1);
  const usual = new Map([...uses].sort((a, b) => a[1] - b[1]).map(([name]) => [keyOf(name), name]));
  return (name) => usual.get(keyOf(name)) ?? name;
}

function parseCompetition(text: string): Competition {
  const parsed = fileSchema.safeParse(JSON.parse(text), { reportInput: true });
  if (!parsed.success) throw new Error(parsed.error.issues.slice(0, MAX_PROBLEMS_SHOWN).map(describe).join("; "));
  const matches = new Map<string, Match>();
  const spelt = usualSpelling(parsed.data.matches.flatMap(({ team1, team2 }) => [team1, team2]));
  for (const { date: day, time, team1, team2, score, status } of parsed.data.matches) {
    if (NOT_PLAYED.test(keyOf(status ?? "")) || [team1, team2].includes(UNKNOWN_TEAM)) continue;
    const [home, away] = [spelt(team1), spelt(team2)];
    if (home === away) throw new Error(`${home} plays itself on ${day}`);
    const key = `${home} – ${away} on ${day}`;
    const twin = matches.get(key);
    const [homeGoals, awayGoals] = score?.ft ?? [twin?.homeGoals, twin?.awayGoals];
    if (twin?.homeGoals !== undefined && (twin.homeGoals !== homeGoals || twin.awayGoals !== awayGoals)) {
      throw new Error(`${key} is listed with two different scores`);
    }
    matches.set(key, { day, time, home, away, homeGoals, awayGoals });
  }
  return { name: parsed.data.name, matches: [...matches.values()], leftOut: parsed.data.matches.length - matches.size };
}

export async function readFixtureFile(file: string): Promise<Competition> {
  try {
    return parseCompetition(await readTextFile(file, MAX_KILOBYTES));
  } catch (error) {
    const cause = error instanceof SyntaxError ? `it is not JSON (${error.message})` : messageOf(error);
    throw new OperatorError(`${file} cannot be loaded: ${cause}. Nothing was changed.`);
  }
}
