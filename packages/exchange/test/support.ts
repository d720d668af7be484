import { emptyTeamRecords, readEntity } from "@coach/domain";
import { eventsBetween } from "@coach/domain/calendar";
import { openText, planSchedule, planSquad, readSchedule, readSquad } from "../src/import";

export const OPTIONS = { timeZone: "Europe/Berlin", today: "2026-09-01", seasonStart: "2026-07-01" };

export const read = (text, options = {}) => readSchedule(openText(text), { ...OPTIONS, ...options });
export const readPlayers = (text, options = {}) => readSquad(openText(text), { ...OPTIONS, ...options });
export const eventsOf = (text, options = {}) =>
  read(text, options).items.flatMap((item) => item.occurrences?.flatMap(({ event }) => event ?? []) ?? item);
export const startsOf = (text, options = {}) =>
  eventsOf(text, options).map(({ day, time }) => (time ? `${day} ${time}` : day));

/** Each event is its lines, joined by "|". */
export const calendar = (events, head = []) =>
  [
    "BEGIN:VCALENDAR",
    ...head,
    ...events.flatMap((event) => ["BEGIN:VEVENT", ...event.split("|"), "END:VEVENT"]),
    "END:VCALENDAR",
  ].join("\r\n");

/** A team's data as the store would hold it. Every write is checked against the record schemas. */
export class Club {
  team = { id: "team", name: "SV Talheim", seasonStart: "2026-07-01", timeZone: "Europe/Berlin" };
  records = emptyTeamRecords();
  deletedIds = new Set();
  today = OPTIONS.today;

  write(edits) {
    for (const { teamId, type, id, set, remove, ifAbsent } of edits) {
      const table = this.records[type];
      if (remove) {
        delete table[id];
        this.deletedIds.add(id);
      } else if (!(ifAbsent && table[id])) {
        table[id] = readEntity({ teamId, type, id, updatedAt: "", data: { ...table[id], ...set } });
        if (!table[id]) throw new Error(`Not a valid ${type}: ${JSON.stringify(set)}`);
        this.deletedIds.delete(id);
      }
    }
  }

  plan(text, options = {}) {
    return planSchedule(read(text, { today: this.today, ...options }).items, this);
  }

  apply(plan) {
    this.write(plan.rows.filter(({ note }) => note !== "deleted").flatMap(({ edits }) => edits));
    return plan;
  }

  import(text, options = {}) {
    return this.apply(this.plan(text, options));
  }

  importSquad(text) {
    return this.apply(planSquad(readPlayers(text).items, this));
  }

  get events() {
    return eventsBetween(this.records, { start: "2020-01-01", end: "2035-01-01" });
  }
}
