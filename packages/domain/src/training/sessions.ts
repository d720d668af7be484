import { activeFocusPeriod, type CalendarEvent, eventsBetween, pinEvent } from "../calendar";
import { ageOf } from "../records/ageGroups";
import { type Edit, setRecord } from "../records/edits";
import type { Day, Focus } from "../records/fields";
import type { Entity, Team, TeamRecords } from "../records/registry";
import { drillSchema } from "../records/training";
import { squadOn } from "../squad";
import { addDays } from "../time/days";
import { instantOf } from "../time/zones";
import { generateSession, SESSION_MINUTES, SESSION_PLAYERS, type SessionRequest } from "./generator";
import type { Drill } from "./library";
import { type TimedDrill, totalMinutes } from "./minutes";

const RECENT_SESSIONS = 3;
const MATCH_REST_MS = 48 * 3_600_000;
/** Stands in for the squad until it is entered. */
const USUAL_GROUP = 12;

function clamp(value: number, { min, max }: { min: number; max: number }): number {
  return Math.min(max, Math.max(min, value));
}

export function isNearMatch(records: TeamRecords, team: Team, day: Day, time?: string): boolean {
  const start = (on: Day, at = "12:00"): number => instantOf(`${on}T${at}`, team.timeZone);
  return eventsBetween(records, { start: addDays(day, -2), end: addDays(day, 2) }).some(
    (event) =>
      (event.type === "match" || event.type === "tournament") &&
      event.status !== "cancelled" &&
      Math.abs(start(event.day, event.time) - start(day, time)) < MATCH_REST_MS,
  );
}

function recentDrillIds(records: TeamRecords, day: Day, eventId?: string): string[] {
  return eventsBetween(records, { start: addDays(day, -42), end: day })
    .filter(({ id, status }) => id !== eventId && status !== "cancelled")
    .flatMap(({ id }) => records.session[id] ?? [])
    .slice(-RECENT_SESSIONS)
    .flatMap(({ drills }) => drills.map(({ drillId }) => drillId));
}

/** What the generator starts with for a training, or for a day that has none. */
export function usualRequest(
  records: TeamRecords,
  team: Team,
  { id, day, time, durationMin = 90 }: Pick<CalendarEvent, "day"> & Partial<CalendarEvent>,
): SessionRequest {
  const squad = squadOn(records, day).length;
  const saved = id === undefined ? undefined : records.session[id];
  return {
    durationMin: clamp(saved ? totalMinutes(saved.drills) : durationMin, SESSION_MINUTES),
    players: clamp(squad || USUAL_GROUP, SESSION_PLAYERS),
    focus: saved?.focus ?? activeFocusPeriod(records, day)?.focus ?? "circulation",
    fitness: saved?.intervalBlock ?? false,
    age: ageOf(team.ageGroup),
    nearMatch: isNearMatch(records, team, day, time),
    recentDrillIds: recentDrillIds(records, day, id),
  };
}

function sessionFields(
  parts: TimedDrill[],
  focus: Focus,
): Pick<Entity<"session">, "drills" | "focus" | "intervalBlock"> {
  return {
    drills: parts.map(({ drill, minutes }) => ({ drillId: drill.id, minutes, role: drill.role, focus: drill.focus })),
    focus,
    intervalBlock: parts.some(({ drill }) => drill.role === "interval"),
  };
}

/** The team gets its own copy of each private drill, so that staff see it and it outlives the original. */
function teamCopies(teamId: string, parts: TimedDrill[]): Edit[] {
  return parts
    .filter(({ drill }) => drill.source !== "builtin")
    .map(({ drill }) => setRecord(teamId, "drill", drill.id, drillSchema.parse(drill)));
}

/** Keeps the rules that the event's session has for its final game. */
export function saveSession(records: TeamRecords, event: CalendarEvent, parts: TimedDrill[], focus: Focus): Edit[] {
  return [
    ...pinEvent(records, event),
    ...teamCopies(event.teamId, parts),
    setRecord(event.teamId, "session", event.id, sessionFields(parts, focus)),
  ];
}

export function trainingsBetween(records: TeamRecords, start: Day, end: Day): CalendarEvent[] {
  return eventsBetween(records, { start, end }).filter(
    ({ type, status }) => type === "training" && status !== "cancelled",
  );
}

/** Past trainings are left alone: a session made up afterwards would count as trained. */
export function trainingsToFill(records: TeamRecords, period: Entity<"focusPeriod">, today: Day): CalendarEvent[] {
  const start = period.start > today ? period.start : today;
  return trainingsBetween(records, start, period.end).filter(({ id }) => !records.session[id]);
}

/** Makes a session for each training, in order, so that each avoids the drills of those before it. */
export function fillTrainings(
  records: TeamRecords,
  team: Team,
  trainings: CalendarEvent[],
  { drills, focus, random }: { drills: Drill[]; focus: Focus; random: () => number },
): { edits: Edit[]; filled: number } {
  const planned = { ...records, session: { ...records.session } };
  const edits = trainings.flatMap((event) => {
    const parts = generateSession(drills, { ...usualRequest(planned, team, event), focus }, random);
    if (!parts) return [];
    const fields = sessionFields(parts, focus);
    planned.session[event.id] = { ...fields, finalGameRules: "", id: event.id, teamId: team.id, updatedAt: "" };
    const session = setRecord(team.id, "session", event.id, fields, { generated: true, ifAbsent: true });
    return [...pinEvent(records, event), ...teamCopies(team.id, parts), session];
  });
  return { edits, filled: edits.filter(({ type }) => type === "session").length };
}
