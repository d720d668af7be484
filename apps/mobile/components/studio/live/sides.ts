import type { Team, TeamRecords } from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import { type Opponent, opponentNamed, type Score, type Side } from "@coach/domain/match";
import { breakable } from "@/lib/breakable";
import { i18n } from "@/lib/i18n";

export interface MatchSides {
  clubs: Record<Side, Opponent>;
  names: Record<Side, string>;
  homeFirst: [Side, Side];
}

const nameOf = ({ name, shortName }: Opponent): string => breakable(shortName || name);

export function sidesOf(team: Team, records: TeamRecords, event: CalendarEvent): MatchSides {
  const them = opponentNamed(records, event.opponent || i18n.t("graphics.fields.opponent"));
  return {
    clubs: { us: team, them },
    names: { us: nameOf(team), them: nameOf(them) },
    homeFirst: event.homeAway === "away" ? ["them", "us"] : ["us", "them"],
  };
}

/** "2–1", with the home side first. */
export function scoreText({ homeFirst }: MatchSides, score: Score): string {
  return homeFirst.map((side) => score[side]).join(i18n.t("graphics.scoreSeparator"));
}
