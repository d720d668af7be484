import type { EventType, HomeAway } from "../records/calendar";
import type { ClockTime, Day } from "../records/fields";
import type { Entity, TeamRecords } from "../records/registry";

export type Series = Entity<"series">;
export type Break = Entity<"break">;
export type FocusPeriod = Entity<"focusPeriod">;

/** What it takes to work out a team's events. */
export type ScheduleRecords = Pick<TeamRecords, "event" | "series" | "break" | "attendance">;

/** What a coach enters for an event. Day and times are wall-clock in the team's zone. */
export interface EventFacts {
  type: EventType;
  day: Day;
  time?: ClockTime;
  durationMin: number;
  title?: string;
  place?: string;
  meetTime?: ClockTime;
  opponent?: string;
  homeAway?: HomeAway;
  competition?: string;
}

/** A single event or an occurrence of a series, with everything resolved. */
export interface CalendarEvent extends EventFacts {
  id: string;
  teamId: string;
  /** Only what is stored: whether a training counts as done also depends on its attendance. */
  status: "planned" | "done" | "cancelled";
  /** The `rootId` of its series. */
  seriesId?: string;
  cancelReason?: string;
  postponedFrom?: Day;
  importKey?: string;
  kept?: boolean;
}
