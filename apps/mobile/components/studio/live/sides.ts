import type { Team, TeamRecords } from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import { type Opponent, opponentNamed, type Side } from "@coach/domain/match";
import { i18n } from "@/lib/i18n";

export interface MatchSides {
  clubs: Record<Side, Opponent>;
  names: Record<Side, string>;
  homeFirst: [Side, Side];
}

export function sidesOf(team: Team, records: TeamRecords, event: CalendarEvent): MatchSides {
  const them = opponentNamed(records, event.opponent || i18n.t("graphics.fields.opponent"));
  return {
    clubs: { us: team, them },
    names: { us: team.shortName || team.name, them: them.shortName || them.name },
    homeFirst: event.homeAway === "away" ? ["them", "us"] : ["us", "them"],
  };
}
