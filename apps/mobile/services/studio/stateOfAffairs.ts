import { lacksConsent, matchState } from "@coach/domain/match";
import type { GraphicType } from "@coach/graphics";
import type { Source } from "./facts";
import type { Subject } from "./subjects";

/** The names of a line-up as the public may read them, or the dates of a schedule. */
function listedIn(subject: Subject): unknown {
  const content = subject.content(false);
  if (typeof content === "string") return undefined;
  const { facts } = content;
  if (facts.type === "lineup") return [facts.lines, facts.bench];
  return facts.type === "schedule" && facts.entries.map(({ day, time, cancelled }) => [day, time, cancelled]);
}

/** It changes whenever words that were typed for a graphic may have become wrong, and for nothing else. */
export function stateOfAffairs(source: Source, type: GraphicType, subject: Subject): string {
  const { event, player } = subject;
  const standing = event && (type === "score" || type === "result") && matchState(source.records, event);
  return JSON.stringify([
    event && [event.day, event.time, event.status === "cancelled"],
    standing && [standing.whistle, standing.score],
    player && lacksConsent(source, player),
    (type === "lineup" || type === "schedule") && listedIn(subject),
  ]);
}
