// Words and filter values share one text-search column, so that one index answers any mix of them. Words are cut here
// and not by PostgreSQL, whose parser depends on the database's locale. No term holds a quote or a backslash.
import type { DrillContent, DrillQuery } from "@coach/domain/api";

const WORD_LENGTH = 24;
const SEARCH_WORDS = 8;

function wordsOf(text: string): string[] {
  const words =
    text
      .normalize("NFC")
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return [...new Set(words.map((word) => [...word].slice(0, WORD_LENGTH).join("")))];
}

function span(name: string, least: number, most: number): string[] {
  return Array.from({ length: most - least + 1 }, (_, step) => `${name}${least + step}`);
}

/** As a `tsvector`. */
export function termsOf(drill: DrillContent): string {
  return [
    `#${drill.focus}`,
    ...span("#age", drill.minAge, drill.maxAge),
    ...span("#players", drill.minPlayers, drill.maxPlayers),
    ...wordsOf(`${drill.title} ${drill.description}`),
  ]
    .map((term) => `'${term}'`)
    .join(" ");
}

/** As a `tsquery`, which is empty without a filter. A word of the search matches the start of a word. */
export function wantedTerms({ focus, age, players, search = "" }: DrillQuery): string {
  const filters = [focus && `'#${focus}'`, age && `'#age${age}'`, players && `'#players${players}'`];
  const words = wordsOf(search).slice(0, SEARCH_WORDS);
  return [...filters.filter(Boolean), ...words.map((word) => `'${word}':*`)].join(" & ");
}
