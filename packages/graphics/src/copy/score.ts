import type { GoalFact, Match, ResultFacts, Score, ScoreFacts } from "../facts";
import { clamp } from "../layout/box";
import type { ClubCopy } from "./clubs";
import { homeFirst, isCup, type MatchCopy, matchCopy } from "./match";
import { type Copy, joined, type Wording } from "./wording";

export interface SideCopy extends ClubCopy {
  score: string;
  /** One entry for each scorer, with all their minutes. */
  scorers: string[];
}

interface GoalCopy {
  home: boolean;
  ours: boolean;
  minute?: number;
  scorer: string;
}

export interface ScoreCopy extends MatchCopy {
  sides: [SideCopy, SideCopy];
  /** "3–1", home side first. */
  score: string;
  separator: string;
  goals: GoalCopy[];
  /** The latest scorer, the shoot-out, the half-time score or the minute. */
  note?: Copy;
  /** We have just scored. */
  ourGoal?: boolean;
  /** How far the match has run, from 0 to 1. */
  progress: number;
}

export interface ResultCopy extends ScoreCopy {
  /** A word or two on the outcome, where `tagline` is a sentence. */
  verdict?: Copy;
}

function scoreText({ t }: Wording, match: Match, { us, them }: Score): string {
  return homeFirst(match, us, them).join(t("scoreSeparator"));
}

function scorerOf({ t }: Wording, { scorer, ownGoal }: GoalFact): string {
  if (!ownGoal) return scorer?.trim() ?? "";
  return scorer ? `${scorer} (${t("labels.ownGoal")})` : t("labels.ownGoal");
}

export function minuteText(minute: number | undefined): string {
  return minute === undefined ? "" : `${minute}’`;
}

function scorersOf(goals: GoalCopy[]): string[] {
  return [...new Set(goals.map((goal) => goal.scorer))]
    .map((name) => {
      const own = goals.filter((goal) => goal.scorer === name);
      const minutes = own.map((goal) => minuteText(goal.minute));
      const counted = name && own.length > 1 && (own.length > 3 || minutes.includes(""));
      return counted ? `${name} ×${own.length}` : joined([name, ...minutes], " ");
    })
    .filter(Boolean);
}

function withScore(words: Wording, facts: ScoreFacts | ResultFacts, score: Score, copy: MatchCopy): ScoreCopy {
  const scores = homeFirst(facts.match, score.us, score.them);
  const goals = (facts.goals ?? []).map((goal) => ({
    home: (goal.side === "us") === copy.sides[0].ours,
    ours: goal.side === "us",
    minute: goal.minute,
    scorer: scorerOf(words, goal),
  }));
  const side = (index: 0 | 1): SideCopy => ({
    ...copy.sides[index],
    score: String(scores[index]),
    scorers: scorersOf(goals.filter((goal) => goal.home === (index === 0))),
  });
  const separator = words.t("scoreSeparator");
  return { ...copy, sides: [side(0), side(1)], score: scores.join(separator), separator, goals, progress: 1 };
}

function shootOutText(words: Wording, { match, penalties }: ScoreFacts | ResultFacts): string | undefined {
  return penalties && words.t("penalties", { score: scoreText(words, match, penalties) });
}

export function scoreCopy(words: Wording, facts: ScoreFacts): ScoreCopy {
  const news = facts.moment === "goal" ? facts.goals?.at(-1) : undefined;
  const minute = news?.minute ?? facts.minute;
  const headline = words.t(`moments.${news?.side === "them" ? "conceded" : facts.moment}`);
  const scorer = news && scorerOf(words, news);
  const minuteAlone = minute === undefined ? "" : words.t("minute", { minute });
  const note = shootOutText(words, facts) ?? (scorer ? joined([scorer, minuteText(minute)], " ") : minuteAlone);
  const running = minute === undefined ? 0.25 : clamp(minute / 90, 0.02, 1);
  return {
    ...withScore(words, facts, facts.score, matchCopy(words, facts.match, headline)),
    note: words.editable("note", note),
    ourGoal: news?.side === "us",
    progress: { kickOff: 0.02, live: running, goal: running, halfTime: 0.5, fullTime: 1, penalties: 1 }[facts.moment],
  };
}

/** The keys of the verdict and the story. Points are only spoken of where the competition is plainly a league. */
function outcomeOf({ match, penalties }: ResultFacts, { us, them }: Score): [string, string] {
  const shootOut = us === them && penalties ? penalties.us - penalties.them : 0;
  const league = !isCup(match) && /league|liga|klasse|division|staffel/i.test(match.competition ?? "");
  if (shootOut) return shootOut > 0 ? ["shootOutWin", "shootOutWin"] : ["loss", "shootOutLoss"];
  if (us === them) return ["draw", league ? "point" : "draw"];
  if (us < them) return ["loss", "loss"];
  if (isCup(match)) return ["cupWin", "cupWin"];
  return match.homeAway ? [`${match.homeAway}Win`, league ? `${match.homeAway}Points` : "win"] : ["win", "win"];
}

export function resultCopy(words: Wording, facts: ResultFacts): ResultCopy {
  const { match, halfTime, score = { us: 0, them: 0 } } = facts;
  const [verdict, story] = outcomeOf(facts, score);
  const note =
    shootOutText(words, facts) ?? (halfTime && words.t("halfTime", { score: scoreText(words, match, halfTime) }));
  return {
    ...withScore(
      words,
      facts,
      score,
      matchCopy(words, match, words.t("moments.fullTime"), words.t(`stories.${story}`)),
    ),
    note: words.editable("note", note),
    verdict: words.editable("title", words.t(`verdicts.${verdict}`)),
  };
}
