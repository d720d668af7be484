import { publishesScores } from "@coach/domain/match";
import { unscoredMatches } from "@coach/domain/seasons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { useToday } from "@/hooks/useClock";
import { useRecords, useTeam } from "@/hooks/useTeam";
import { openEvent } from "@/navigation/actions";

/** The archive is final, so this is the last chance to enter them. The youngest teams may well keep no scores. */
export function UnscoredMatches(): ReactElement | null {
  const { t } = useTranslation();
  const team = useTeam();
  const matches = unscoredMatches(useRecords(), useToday());
  const [first] = matches;
  if (!first || !publishesScores(team)) return null;
  return (
    <Banner
      tone="warning"
      icon="football-outline"
      text={t("seasons.unscored", { count: matches.length })}
      action={{ label: t("seasons.openUnscored"), onPress: () => openEvent(first) }}
    />
  );
}
