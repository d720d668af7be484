import type { Club, Match, MatchFacts, NoticeFacts, Occasion, ResultFacts } from "../facts";
import { type BaseCopy, baseCopy, type ClubCopy, clubCopy, shortNameOf } from "./clubs";
import { type DateCopy, dateCopy } from "./dates";
import { type Copy, joined, type Wording } from "./wording";

export interface OccasionCopy extends BaseCopy {
  day: DateCopy;
  date?: Copy;
  time?: Copy;
  /** The date and the time in one. */
  when?: Copy;
  place?: Copy;
  /** "Home game" or "Away game". */
  venue?: Copy;
  competition?: Copy;
  /** The competition, or else the next best line to stand over a headline. */
  kicker?: Copy;
}

export interface MatchCopy extends OccasionCopy {
  /** The home side first. */
  sides: [ClubCopy, ClubCopy];
  /** "vs" and the opponent. */
  against?: Copy;
}

export interface NoticeCopy extends OccasionCopy {
  /** The match, training or tournament that it is about. */
  subject?: Copy;
  note?: Copy;
}

export function isCup({ competition = "" }: Occasion): boolean {
  return /cup\b|pokal|trophy|shield|vase\b/i.test(competition);
}

/** We come first unless we are away. */
export function homeFirst<Value>({ homeAway }: Occasion, us: Value, them: Value): [Value, Value] {
  return homeAway === "away" ? [them, us] : [us, them];
}

export function againstText({ t }: Wording, opponent: Club): { text: string; short?: string } {
  const short = shortNameOf(opponent);
  return { text: t("against", { opponent: opponent.name }), short: short && t("against", { opponent: short }) };
}

export function fixtureText({ brand }: Wording, match: Occasion, opponent: Club): string {
  return homeFirst(match, brand.name, opponent.name).join(" – ");
}

function occasionCopy(words: Wording, match: Occasion, base: BaseCopy): OccasionCopy {
  const day = dateCopy(words, match.day);
  const competition = words.editable("competition", match.competition);
  return {
    ...base,
    day,
    date: words.editable("date", day.short),
    time: words.editable("time", match.time),
    when: words.editable("when", joined([day.short, match.time])),
    place: words.editable("place", match.place, match.place?.split(",")[0]),
    venue: words.editable("venue", match.homeAway && words.t(`venue.${match.homeAway}`)),
    competition,
    kicker: competition ?? base.hashtags ?? base.club.name,
  };
}

export function matchCopy(words: Wording, match: Match, headline: string, tagline?: string): MatchCopy {
  const [home, away] = homeFirst<Club>(match, words.brand, match.opponent);
  const against = againstText(words, match.opponent);
  return {
    ...occasionCopy(words, match, baseCopy(words, headline, tagline)),
    sides: [clubCopy(words, "home", home), clubCopy(words, "away", away)],
    against: words.editable("opponent", against.text, against.short),
  };
}

export function announcementCopy(words: Wording, { match }: MatchFacts): MatchCopy {
  const headline = words.t(isCup(match) ? "announcement.cup" : "announcement.headline");
  return matchCopy(words, match, headline, words.t("announcement.tagline"));
}

export function noScoreCopy(words: Wording, { match }: ResultFacts): MatchCopy {
  return matchCopy(words, match, words.t("noScore.headline"), words.t("noScore.tagline"));
}

function subjectOf(words: Wording, { occasion, match, training }: NoticeFacts): string {
  if (occasion === "tournament") return match.title || match.competition || words.brand.name;
  if (match.opponent) return fixtureText(words, match, match.opponent);
  return joined([words.brand.name, match.title || words.t(training ? "cancellation.training" : "cancellation.match")]);
}

export function noticeCopy(words: Wording, facts: NoticeFacts): NoticeCopy {
  const base = baseCopy(words, words.t(`${facts.occasion}.headline`), words.t(`${facts.occasion}.tagline`));
  return {
    ...occasionCopy(words, facts.match, base),
    subject: words.editable("title", subjectOf(words, facts)),
    note: words.editable("note", facts.note) ?? base.tagline,
  };
}
