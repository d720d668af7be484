import type { Focus } from "@coach/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DrillRow } from "@/components/training/drills/DrillRow";
import { ListRow } from "@/components/ui/ListRow";
import { useTeam } from "@/hooks/useTeam";
import { intervalText, type SessionPart } from "@/services/training/drillWords";

/** One place of a session, which opens its drill. `focus` is the session's. */
export function SessionDrillRow({ part, focus }: { part: SessionPart; focus?: Focus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const { drill } = part;
  const role = t(`drills.role.${part.role}`);
  const minutes = t("common.minutes", { count: part.minutes });
  if (!drill) return <ListRow icon="help" title={t("sessions.unknownDrill")} subtitle={`${role} · ${minutes}`} />;
  return (
    <DrillRow
      drill={drill}
      eyebrow={role}
      details={[minutes, intervalText(t, team, part) ?? t(`common.focus.${drill.focus}`)]}
      badge={focus && drill.focus !== focus ? t("sessions.otherFocus") : undefined}
      onPress={() => navigation.navigate("Drill", { drillId: drill.id })}
    />
  );
}
