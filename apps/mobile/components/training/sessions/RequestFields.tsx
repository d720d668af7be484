import { SESSION_MINUTES, SESSION_PLAYERS } from "@coach/domain/training";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FocusField } from "@/components/training/drills/FocusField";
import { Stack } from "@/components/ui/Stack";
import { Stepper } from "@/components/ui/Stepper";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { SessionDraft } from "@/hooks/training/useSessionDraft";

export function RequestFields({ settings, ask }: Pick<SessionDraft, "settings" | "ask">): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap={16}>
      <Stepper
        label={t("sessions.generator.duration")}
        {...SESSION_MINUTES}
        step={5}
        describe={(count) => t("common.minutes", { count })}
        value={settings.durationMin}
        onChange={(durationMin) => ask({ durationMin })}
      />
      <Stepper
        label={t("drills.playerCount")}
        {...SESSION_PLAYERS}
        value={settings.players}
        onChange={(players) => ask({ players })}
      />
      <FocusField value={settings.focus} onChange={(focus) => ask({ focus })} />
      <SwitchRow
        label={t("sessions.generator.fitness")}
        hint={t("sessions.generator.fitnessHint")}
        value={settings.fitness}
        onChange={(fitness) => ask({ fitness })}
      />
    </Stack>
  );
}
