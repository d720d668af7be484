import { emptyTeamRecords, readEntity, setRecord } from "../../src";
import { ALL_TIME, createSeries, eventsBetween, upholdCancellations } from "../../src/calendar";

let clock = 1e12;

/** A phone's records under the sync rules: the latest stamp wins, and a generated write only adds 1 to the last. */
export class Device {
  rows = new Map();
  records = emptyTeamRecords();
  ids = 0;

  constructor(public name = "a") {}

  newId = () => `${this.name}${++this.ids}`;

  write(edits) {
    for (const edit of edits) {
      const key = `${edit.type}/${edit.id}`;
      const old = this.rows.get(key);
      if (edit.ifAbsent && old && !old.deletedAt) continue;
      clock += 1000;
      const stamp = edit.generated ? (old?.stamp ?? 0) + 1 : clock;
      const data = JSON.parse(JSON.stringify({ ...(edit.ifAbsent ? {} : old?.data), ...edit.set }));
      const { teamId, type, id } = edit;
      this.rows.set(key, { teamId, type, id, data, stamp, device: this.name, deletedAt: edit.remove && "yes" });
    }
    return this.read();
  }

  pull(other) {
    for (const [key, row] of other.rows) {
      const own = this.rows.get(key);
      if (!own || row.stamp > own.stamp || (row.stamp === own.stamp && row.device > own.device))
        this.rows.set(key, row);
    }
    return this.write(upholdCancellations(this.read().records));
  }

  read() {
    this.records = emptyTeamRecords();
    for (const row of this.rows.values()) {
      if (row.deletedAt) continue;
      const entity = readEntity({ ...row, updatedAt: new Date(row.stamp).toISOString() });
      if (!entity) throw new Error(`Unreadable ${row.type}: ${JSON.stringify(row.data)}`);
      this.records[row.type][row.id] = entity;
    }
    return this;
  }

  set(type, id, fields) {
    return this.write([setRecord("team", type, id, fields)]);
  }

  attend(event, state = "present") {
    return this.set("attendance", `${event.id}:p`, { eventId: event.id, playerId: "p", state });
  }

  events(start = ALL_TIME.start, end = ALL_TIME.end) {
    return eventsBetween(this.records, { start, end });
  }

  on(day) {
    return this.events(day, day)[0];
  }

  /** `03-02 19:00` for each event, for short expectations. */
  starts(start?, end?) {
    return this.events(start, end).map(({ day, time }) => `${day.slice(5)} ${time}`);
  }
}

export const TRAINING = { type: "training", time: "19:00", durationMin: 90, place: "Pitch 1" };

/** Tuesdays and Thursdays of March 2027, unless told otherwise. */
export function withSeries({ day = "2027-03-01", ...rule } = {}) {
  const fullRule = { weekdays: [2, 4], everyWeeks: 1, until: "2027-03-18", ...rule };
  return new Device().write(createSeries("team", "root", { ...TRAINING, day }, fullRule));
}
