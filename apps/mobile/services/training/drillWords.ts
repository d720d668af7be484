import { ageOf, type RecordData, type Team } from "@coach/domain";
import { type Drill, intervalSets } from "@coach/domain/training";
import type { TFunction } from "i18next";

/** A place in a saved session. Its drill is missing if a newer app, or a sync still under way, put it there. */
export type SessionPart = Omit<RecordData<"session">["drills"][number], "drillId"> & { drill?: Drill };

export function ageText(t: TFunction, age: number): string {
  return age >= ageOf("adult") ? t("common.adults") : `U${age}`;
}

export function playersText(
  t: TFunction,
  { minPlayers, maxPlayers }: Pick<Drill, "minPlayers" | "maxPlayers">,
): string {
  return t("drills.players", { range: minPlayers === maxPlayers ? minPlayers : `${minPlayers}–${maxPlayers}` });
}

/** Warm-up · First touch */
export function kindText(t: TFunction, { role, focus }: Pick<Drill, "role" | "focus">): string {
  return `${t(`drills.role.${role}`)} · ${t(`common.focus.${focus}`)}`;
}

/** 15 min · 8–14 players */
export function factsText(t: TFunction, drill: Pick<Drill, "durationMin" | "minPlayers" | "maxPlayers">): string {
  return `${t("common.minutes", { count: drill.durationMin })} · ${playersText(t, drill)}`;
}

export function intervalText(t: TFunction, team: Team, { role, minutes }: SessionPart): string | undefined {
  const sets = role === "interval" ? intervalSets(ageOf(team.ageGroup), minutes) : undefined;
  return sets && t("sessions.intervalSets", { ...sets });
}
