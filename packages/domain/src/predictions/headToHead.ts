import type { HeadToHead } from "../api/predictions";
import { countOutcomes, type Outcome, outcomeOf, type PlayedMatch } from "./playedMatch";

const NOTABLE = { winningRun: 3, unbeatenRun: 5, goals: 5 };

const goalsIn = ({ score }: PlayedMatch): number => score[0] + score[1];

function runOf(outcomes: Outcome[], continues: (outcome: Outcome) => boolean): number {
  const end = outcomes.findIndex((outcome) => !continues(outcome));
  return end < 0 ? outcomes.length : end;
}

/** The record of two teams up to the day before their fixture, and the most striking thing in it. */
export function headToHead(results: PlayedMatch[], fixture: Omit<PlayedMatch, "score">): HeadToHead | undefined {
  const teams = [fixture.home, fixture.away];
  const meetings = results
    .filter(({ day, home, away }) => day < fixture.day && teams.includes(home) && teams.includes(away))
    .sort((a, b) => b.day.localeCompare(a.day));
  const [latest] = meetings;
  if (!latest) return undefined;

  const outcomes = meetings.map(({ home, score }) => outcomeOf(home === fixture.home ? score : [score[1], score[0]]));
  const summary = { since: (meetings.at(-1) ?? latest).day, record: countOutcomes(outcomes) };

  const lastWinner = outcomes.find((outcome) => outcome !== "draw");
  if (lastWinner) {
    const team = fixture[lastWinner];
    const wins = runOf(outcomes, (outcome) => outcome === lastWinner);
    if (wins >= NOTABLE.winningRun) return { ...summary, fact: { kind: "winningRun", team, count: wins } };
    const unbeaten = runOf(outcomes, (outcome) => outcome === lastWinner || outcome === "draw");
    if (unbeaten >= NOTABLE.unbeatenRun) return { ...summary, fact: { kind: "unbeatenRun", team, count: unbeaten } };
  }
  const wildest = meetings.reduce((best, each) => (goalsIn(each) > goalsIn(best) ? each : best));
  const kind = meetings.length > 1 && goalsIn(wildest) >= NOTABLE.goals ? "mostGoals" : "lastMeeting";
  const { day, home, away, score } = kind === "mostGoals" ? wildest : latest;
  return { ...summary, fact: { kind, day, home, away, score } };
}
