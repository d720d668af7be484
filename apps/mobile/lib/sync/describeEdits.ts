// Puts a record, and what happened to an edit of it, into a coach's words.
import { clockTimeSchema, startSchema, type TeamRecords } from "@coach/domain";
import type { Member } from "@coach/domain/api";
import { eventById } from "@coach/domain/calendar";
import type { ReplacedEdit } from "@coach/sync";
import type { TFunction } from "i18next";
import type { Format } from "@/lib/format";
import type { TextKey } from "@/lib/i18n";

export interface Wording {
  t: TFunction;
  format: Format;
  records: TeamRecords;
}

type Subject = Pick<ReplacedEdit, "type" | "id" | "data">;

const LONGEST_VALUE = 60;
const MOST_SPELLED_OUT = 3;
const EVENT_ID_TYPES = ["note", "result", "session", "matchPlan", "opponentAnalysis", "savedAnswers", "liveMatch"];
/** Where the words for a field's choices are. */
const CHOICE_WORDS: Record<string, string> = {
  position: "common.position",
  state: "common.attendance",
  focus: "common.focus",
  homeAway: "common.homeAway",
  status: "sync.statuses",
};

/** A newer app may send types, fields and choices that have no words here. */
function lookUp({ t }: Wording, group: string, name: string): string {
  return /^\w+$/.test(name) ? t(`${group}.${name}` as TextKey, { defaultValue: "" }) : "";
}

function shorten(text: string): string {
  const letters = [...text.slice(0, LONGEST_VALUE * 2 + 2)];
  return letters.length > LONGEST_VALUE ? `${letters.slice(0, LONGEST_VALUE).join("")}…` : text;
}

function joinTexts(parts: unknown[], separator: string): string {
  return parts.flatMap((part) => (typeof part === "string" && part ? shorten(part) : [])).join(separator);
}

function nameEvent({ t, format, records }: Wording, eventId: unknown): string | undefined {
  const event = typeof eventId === "string" ? eventById(records, eventId) : undefined;
  return event && `${event.title || event.opponent || t(`common.eventType.${event.type}`)}, ${format.day(event.day)}`;
}

export function nameRecord(wording: Wording, { type, id, data }: Subject): string {
  const { t, records } = wording;
  const person = type === "player" ? data : records.player[type === "consent" ? id : String(data.playerId)];
  const personName = joinTexts([person?.firstName, person?.lastName], " ");
  const event = nameEvent(wording, type === "event" || EVENT_ID_TYPES.includes(type) ? id : data.eventId);
  if (type === "player" && personName) return personName;
  if (type === "event" && event) return event;
  const kind = lookUp(wording, "sync.types", type) || t("sync.types.other");
  return joinTexts(
    [personName || kind, type === "consent" && personName && kind, event ?? data.name ?? data.title ?? data.opponent],
    " · ",
  );
}

/** Nothing for a value that cannot be said in a few words, such as a line-up, an id or a picture. */
function nameValue(wording: Wording, field: string, value: unknown): string | undefined {
  const { t, format } = wording;
  if (/(Id|Uri)$/.test(field)) return undefined;
  if (value === undefined || value === "") return t("sync.replaced.empty");
  if (typeof value === "number") return format.number(value);
  if (typeof value === "boolean") return t(value ? "sync.replaced.yes" : "sync.replaced.no");
  if (typeof value !== "string") return undefined;
  if (clockTimeSchema.safeParse(value).success) return format.time(value);
  if (startSchema.safeParse(value).success) {
    const [day = "", time] = value.split("T");
    return joinTexts([format.day(day, "date"), time && format.time(time)], ", ");
  }
  const choice = CHOICE_WORDS[field] && lookUp(wording, CHOICE_WORDS[field], value);
  return t("sync.replaced.quoted", { value: choice || shorten(value) });
}

export function describeReplaced(wording: Wording, { deleted, fields, data, current }: ReplacedEdit): string {
  const { t } = wording;
  if (deleted) return t("sync.replaced.revived");
  if (!current) return t("sync.replaced.deleted");
  const changes = fields.map((name) => ({
    field: lookUp(wording, "sync.fields", name),
    mine: nameValue(wording, name, data[name]),
    theirs: nameValue(wording, name, current[name]),
  }));
  if (changes.length <= MOST_SPELLED_OUT && changes.every(({ field, mine, theirs }) => field && mine && theirs)) {
    return changes.map((change) => t("sync.replaced.value", change)).join("\n");
  }
  if (changes.some(({ field }) => !field)) return t("sync.replaced.details");
  return t("sync.replaced.fields", { fields: changes.map(({ field }) => field).join(", ") });
}

/** Says whose version won. Nothing for someone who has left, or for a device that two members have used. */
export function nameWinner(
  { t }: Wording,
  { by }: ReplacedEdit,
  members: Member[],
  ownId?: string,
): string | undefined {
  const [author, another] = members.filter(({ devices }) => by && devices?.includes(by));
  if (!author || another) return undefined;
  return author.userId === ownId ? t("sync.replaced.byYou") : t("sync.replaced.by", { name: author.name });
}
