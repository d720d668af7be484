import type { EventType } from "../records/calendar";
import type { Day } from "../records/fields";
import type { CalendarEvent, EventFacts } from "./types";

const FIRST_OF_ITS_KIND: Record<EventType, Pick<EventFacts, "time" | "durationMin">> = {
  training: { time: "18:00", durationMin: 90 },
  match: { time: "15:00", durationMin: 105 },
  tournament: { time: "10:00", durationMin: 300 },
  other: { time: "19:00", durationMin: 60 },
};

/** Ignores case and accents, so that "grunwald" finds "Grünwald". */
function fold(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/ß/g, "ss")
    .trim();
}

/** The last one up to a day, or else the first after it. `events` are in order. */
function nearest(events: CalendarEvent[], day: Day): CalendarEvent | undefined {
  return events.filter((event) => event.day <= day).at(-1) ?? events[0];
}

/** Where we play at home, or where we last played away against this opponent. */
export function usualGround(
  events: CalendarEvent[],
  { day, homeAway, opponent = "" }: Pick<EventFacts, "day" | "homeAway" | "opponent">,
): string | undefined {
  const matches = events.filter((event) => event.type === "match" && event.place && event.homeAway === homeAway);
  const there = matches.filter((match) => homeAway === "home" || fold(match.opponent ?? "") === fold(opponent));
  return nearest(there, day)?.place;
}

/** A new event, prefilled from the last of its kind. */
export function prefill(events: CalendarEvent[], type: EventType, day: Day): EventFacts {
  const last = nearest(
    events.filter((event) => event.type === type && event.time),
    day,
  );
  const { time, durationMin } = last ?? FIRST_OF_ITS_KIND[type];
  const facts = { type, day, time, durationMin, meetTime: last?.meetTime };
  if (type === "training") return { ...facts, title: last?.title, place: last?.place };
  if (type !== "match") return facts;
  const place = usualGround(events, { day, homeAway: "home" });
  return { ...facts, homeAway: "home", competition: last?.competition, place };
}

/** Known names that contain what was typed, the most used first. */
export function suggest(known: (string | undefined)[], typed: string, limit: number): string[] {
  const uses = new Map<string, number>();
  for (const name of known) if (name) uses.set(name, (uses.get(name) ?? 0) + 1);
  const wanted = fold(typed);
  return [...uses]
    .filter(([name]) => name !== typed.trim() && fold(name).includes(wanted))
    .sort((a, b) => b[1] - a[1])
    .slice(0, limit)
    .map(([name]) => name);
}

/** Events whose opponent, place, title or competition hold every word of the query. */
export function searchEvents(events: CalendarEvent[], query: string): CalendarEvent[] {
  const words = fold(query).split(/\s+/);
  return events.filter(({ opponent, place, title, competition }) => {
    const text = fold([opponent, place, title, competition].join(" "));
    return words.every((word) => text.includes(word));
  });
}

/** A match or tournament that is not called off. */
export function isFixture({ type, status }: CalendarEvent): boolean {
  return (type === "match" || type === "tournament") && status !== "cancelled";
}
