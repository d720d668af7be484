import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TeamFields } from "@/components/team/TeamFields";
import { TeamLookFields } from "@/components/team/TeamLookFields";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { MomentField } from "@/components/ui/MomentField";
import { Screen } from "@/components/ui/Screen";
import { Stepper } from "@/components/ui/Stepper";
import { TextField } from "@/components/ui/TextField";
import { useTeamForm } from "@/hooks/team/useTeamForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useTeam } from "@/hooks/useTeam";
import { goHome } from "@/navigation/actions";
import type { ScreenProps } from "@/navigation/types";
import { confirm } from "@/services/dialog";
import { useAppSelector } from "@/store/hooks";
import { selectTeamRole } from "@/store/slices/sync";
import { eraseTeam } from "@/store/teams";

export function TeamFormScreen({ route }: ScreenProps<"TeamForm" | "NewTeam">): ReactElement {
  const { t } = useTranslation();
  const active = useTeam();
  const team = route.name === "TeamForm" ? active : undefined;
  const shared = useAppSelector((state) => selectTeamRole(state, active.id) !== undefined);
  const form = useTeamForm(team);
  const leave = useLeaveGuard(form.dirty);

  const erase = async (): Promise<void> => {
    const question = {
      title: t("squad.team.removeTitle", { name: active.name }),
      message: t("squad.team.removeMessage"),
    };
    if (!(await confirm({ ...question, confirmLabel: t("squad.team.remove"), destructive: true }))) return;
    leave(goHome);
    await eraseTeam(active.id);
  };

  return (
    <Screen
      title={t(team ? "squad.team.edit" : "squad.team.add")}
      footer={
        <Button size="large" label={t("common.save")} busy={form.saving} onPress={form.saveThen(() => leave())} />
      }
    >
      <Card>
        <TeamFields form={form} />
        <Stepper label={t("squad.team.playersASide")} min={3} max={11} {...form.field("playersASide")} />
      </Card>
      <Card>
        <TeamLookFields form={form} />
      </Card>
      <Card>
        <MomentField mode="date" label={t("squad.team.seasonStart")} {...form.field("seasonStart")} />
        <MomentField mode="date" label={t("squad.team.seasonEnd")} {...form.field("seasonEnd")} />
        <TextField
          label={t("squad.team.timeZone")}
          hint={t("squad.team.timeZoneHint")}
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field("timeZone")}
        />
      </Card>
      {team && !shared && (
        <Button variant="danger" icon="trash-outline" label={t("squad.team.remove")} onPress={erase} />
      )}
    </Screen>
  );
}
