import { type Edit, type RecordData, setRecord } from "@coach/domain";
import {
  type CalendarEvent,
  cancelEvent,
  meetTimeAfterMove,
  prefill,
  reinstateEvent,
  updateEvent,
} from "@coach/domain/calendar";
import type { Change, ImportedEvent, PlanRow } from "../../model";
import { fold } from "../cells/text";
import { mayBeSameClub, teamName } from "../names/teamNames";
import { AS_NEW, changesIn, knownRow, newRow, newValues, type PlanContext, seasonOf } from "./context";

export const USUAL_MINUTES = 90;
const WHEN = ["day", "time"] as const;
const DETAILS = ["durationMin", "meetTime", "place", "title", "opponent", "homeAway", "competition"] as const;

function scoreOf({ scoreFor, scoreAgainst }: Partial<RecordData<"result">> = {}): string | undefined {
  return scoreFor === undefined ? undefined : `${scoreFor}:${scoreAgainst}`;
}

export function playedTest({ records, today }: PlanContext): (event: CalendarEvent) => boolean {
  const scored = new Set(Object.values(records.goal).map(({ eventId }) => eventId));
  const present = Object.values(records.attendance).filter(({ state }) => state === "present");
  const attended = new Set(present.map(({ eventId }) => eventId));
  // A match's marks are only availability, so they do not show that it took place.
  return ({ id, type, day, status }) =>
    status === "done" || (type === "match" ? id in records.result || scored.has(id) : day <= today && attended.has(id));
}

export function identityOf(event: ImportedEvent, context: PlanContext): unknown[] {
  const { type, day, opponent, homeAway, title = "" } = event;
  return type === "match" && opponent
    ? [seasonOf(day, context), teamName(opponent).key, homeAway]
    : [day, type, fold(title)];
}

export function newEventRow(event: ImportedEvent, id: string, context: PlanContext): PlanRow {
  const { kind: _kind, ref: _ref, day, time, cancelled, scoreFor, scoreAgainst, key, ...facts } = event;
  const status = cancelled ? "cancelled" : scoreFor === undefined ? "planned" : "done";
  const start = time ? `${day}T${time}` : day;
  const fields = {
    ...facts,
    start,
    durationMin:
      facts.durationMin ??
      (time && event.type === "tournament" ? prefill([], event.type, day).durationMin : USUAL_MINUTES),
    status,
    importKey: key ?? id,
  } as const;
  const edits = [setRecord(context.team.id, "event", id, fields, AS_NEW)];
  if (status === "done")
    edits.push(setRecord(context.team.id, "result", id, { scoreFor, scoreAgainst }, { generated: true }));
  return newRow(event, id, edits, context);
}

function statusChange(event: ImportedEvent, known: CalendarEvent, context: PlanContext): [Change[], Edit[]] {
  const { records } = context;
  const wasCancelled = known.status === "cancelled";
  if (event.cancelled && !wasCancelled) {
    return [[{ field: "status", before: "planned", after: "cancelled" }], cancelEvent(records, known, "")];
  }
  // What the coach called off stays off, unless the file has a new day or a score for it.
  const isBackOn = wasCancelled && !event.cancelled && (event.day !== known.day || event.scoreFor !== undefined);
  return isBackOn
    ? [[{ field: "status", before: "cancelled", after: "planned" }], reinstateEvent(records, known)]
    : [[], []];
}

export function knownEventRow(
  event: ImportedEvent,
  known: CalendarEvent,
  played: boolean,
  context: PlanContext,
): PlanRow {
  const { records, team } = context;
  // The coach's spelling stays, since the opponent's crest and notes hang on it.
  const keepsName =
    event.opponent && known.opponent && mayBeSameClub(teamName(event.opponent), teamName(known.opponent));
  const moves = changesIn(WHEN, known, event);
  const facts = played
    ? []
    : [...moves, ...changesIn(DETAILS, known, keepsName ? { ...event, opponent: undefined } : event)];
  if (!played && known.meetTime && !event.meetTime && known.time && event.time && known.time !== event.time) {
    facts.push({ field: "meetTime", before: known.meetTime, after: meetTimeAfterMove(known, event.time) });
  }
  const [status, statusEdits] = played ? [[], []] : statusChange(event, known, context);
  const score = changesIn(["score"], { score: scoreOf(records.result[known.id]) }, { score: scoreOf(event) });
  const edits = [...updateEvent(records, known, newValues(facts)), ...statusEdits];
  if (score.length > 0) {
    const { scoreFor, scoreAgainst } = event;
    edits.push(
      setRecord(team.id, "result", known.id, { scoreFor, scoreAgainst }),
      setRecord(team.id, "event", known.id, { status: "done" }),
    );
  }
  if (!known.seriesId)
    edits.push(setRecord(team.id, "event", known.id, { importKey: event.key ?? known.importKey ?? known.id }));
  return {
    ...knownRow(event, [...facts, ...status, ...score], edits),
    note: played && moves.length > 0 ? "played" : undefined,
  };
}
