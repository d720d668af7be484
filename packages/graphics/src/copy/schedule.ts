import { daysBetween, weekdayOf } from "@coach/domain";
import type { Facts, ScheduleEntry, ScheduleFacts } from "../facts";
import { clamp } from "../layout/box";
import { type Badge, type BaseCopy, badgeOf, baseCopy, shortNameOf } from "./clubs";
import { type DateCopy, dateCopy } from "./dates";
import { againstText } from "./match";
import { type Copy, joined, type Wording } from "./wording";

export interface EntryCopy {
  day: DateCopy;
  /** The kick-off, or word that it is off. Empty while no time is set. */
  time: string;
  /** Our team in a club's schedule, and the opponent in a team's. */
  title: Copy;
  detail?: Copy;
  /** "Home" or "Away", and its letter. Empty if unknown. */
  venue: string;
  venueLetter: string;
  home: boolean;
  badge: Badge;
}

export interface ScheduleCopy extends BaseCopy {
  entries: EntryCopy[];
  /** The first and last day, and which page this is of several. */
  dates?: Copy;
}

const ENTRIES_A_PAGE = 5;

/** How many pictures the facts need. Only a long schedule needs more than one. */
export function pageCount(facts: Facts): number {
  return facts.type === "schedule" ? Math.max(1, Math.ceil(facts.entries.length / ENTRIES_A_PAGE)) : 1;
}

export function entryCopy(words: Wording, entry: ScheduleEntry): EntryCopy {
  const { opponent, homeAway, team } = entry;
  const other = entry.title || entry.competition || words.t("tournament.headline");
  const name = opponent ? { text: opponent.name, short: shortNameOf(opponent) } : other;
  const ground = entry.place?.split(",")[0] || entry.competition;
  return {
    day: dateCopy(words, entry.day),
    time: entry.cancelled ? words.t("labels.off") : (entry.time ?? ""),
    title: team || name,
    detail: team ? (opponent ? againstText(words, opponent) : other) : ground,
    venue: homeAway ? words.t(`labels.${homeAway}`) : "",
    venueLetter: homeAway ? words.t(`labels.${homeAway}Letter`) : "",
    home: homeAway === "home",
    badge: badgeOf(opponent ?? words.brand, !opponent),
  };
}

function headlineKey({ entries }: ScheduleFacts): string {
  const [first, last] = [entries[0], entries.at(-1)];
  if (!first || !last || first === last) return "schedule.single";
  const weekend = weekdayOf(first.day) >= 5 && daysBetween(first.day, last.day) <= 7 - weekdayOf(first.day);
  return weekend ? "schedule.weekend" : "schedule.next";
}

/** Pages are filled evenly, so that the last is never left with one match. */
export function scheduleCopy(words: Wording, facts: ScheduleFacts, page: number): ScheduleCopy {
  const pages = pageCount(facts);
  const shown = clamp(page, 0, pages - 1);
  const startOf = (index: number): number => Math.ceil((facts.entries.length * index) / pages);
  const entries = facts.entries.slice(startOf(shown), startOf(shown + 1)).map((entry) => entryCopy(words, entry));
  // Alone on its picture, a name needs a word to say that it is the opponent.
  const [lone, opponent] = [entries[0], facts.entries[0]?.opponent];
  if (lone && opponent && facts.entries.length === 1 && !facts.entries[0]?.team)
    lone.title = againstText(words, opponent);
  const span = joined([...new Set([entries[0]?.day.short, entries.at(-1)?.day.short])], " – ");
  return {
    ...baseCopy(words, words.t(headlineKey(facts))),
    entries,
    dates: words.editable("date", joined([span, pages > 1 ? `${shown + 1}/${pages}` : ""])),
  };
}
