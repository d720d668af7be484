import {
  type Brand,
  type Facts,
  isNotice,
  type MatchFacts,
  type NoticeFacts,
  type Occasion,
  type ResultFacts,
} from "../facts";
import { hashtagsOf } from "./clubs";
import { dateCopy } from "./dates";
import { lineupCopy } from "./lineup";
import { fixtureText, noticeCopy } from "./match";
import { entryCopy } from "./schedule";
import { resultCopy, type ScoreCopy, scoreCopy } from "./score";
import { type Copy, createWording, joined, plainText, type Translate, textOf, type Wording } from "./wording";

type Line = Copy | undefined;

function scoreLine({ sides: [home, away], score }: ScoreCopy): string {
  return joined([home.name, score, away.name], " ");
}

function detailsLine(words: Wording, { day, time, place, competition }: Occasion): string {
  return joined([dateCopy(words, day).long, time, place, competition]);
}

function announcementLines(words: Wording, facts: MatchFacts | NoticeFacts): Line[] {
  const details = detailsLine(words, facts.match);
  if (isNotice(facts)) {
    const values = { subject: textOf(noticeCopy(words, facts).subject), club: words.brand.name };
    const title = facts.occasion === "tournament" ? facts.match.title : undefined;
    return [words.t(`captions.${facts.occasion}`, values), title, details, facts.note];
  }
  return [
    words.t("captions.announcement", { fixture: fixtureText(words, facts.match, facts.match.opponent) }),
    details,
  ];
}

function resultLines(words: Wording, facts: ResultFacts): Line[] {
  if (!facts.score)
    return [words.t("captions.noScore", { fixture: fixtureText(words, facts.match, facts.match.opponent) })];
  const copy = resultCopy(words, facts);
  const names = copy.sides.find((side) => side.ours)?.scorers.join(", ");
  return [copy.tagline, joined([scoreLine(copy), copy.note]), names && words.t("captions.scorers", { names })];
}

function linesOf(words: Wording, facts: Facts): Line[] {
  const club = words.brand.name;
  switch (facts.type) {
    case "announcement":
      return announcementLines(words, facts);
    case "lineup": {
      const { players, bench, label } = lineupCopy(words, facts);
      const opening = words.t("captions.lineup", { fixture: fixtureText(words, facts.match, facts.match.opponent) });
      return [
        opening,
        joined(
          players.map((player) => player.name),
          ", ",
        ),
        bench && `${label("bench")}: ${textOf(bench)}`,
      ];
    }
    case "score": {
      const copy = scoreCopy(words, facts);
      return [joined([copy.headline, copy.note]), scoreLine(copy)];
    }
    case "result":
      return resultLines(words, facts);
    case "schedule": {
      const entries = facts.entries.map((entry) => entryCopy(words, entry));
      const list = entries.map(({ day, time, title, detail, venue }) =>
        joined([day.short, time, title, detail, venue]),
      );
      return [words.t("captions.schedule", { club }), ...list];
    }
    default:
      return [words.t(`captions.${facts.type}`, { name: facts.player.name, club })];
  }
}

/** The text to post with a graphic, ending in the team's hashtags. */
export function captionFor(facts: Facts, brand: Brand, t: Translate): string {
  const body = joined(linesOf(createWording(brand, t), facts), "\n");
  return plainText(joined([body, hashtagsOf(brand).join(" ")], "\n\n"));
}
