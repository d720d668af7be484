import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CalendarSettings } from "@/components/calendar/CalendarSettings";
import { ReminderSettings } from "@/components/settings/ReminderSettings";
import { VoiceSettings } from "@/components/settings/VoiceSettings";
import { SyncSettings } from "@/components/sync/SyncSettings";
import { Card } from "@/components/ui/Card";
import { Field } from "@/components/ui/Field";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Segmented } from "@/components/ui/Segmented";
import { useBilling } from "@/hooks/settings/useBilling";
import { usePremium } from "@/hooks/usePremium";
import { useCanEdit } from "@/hooks/useTeam";
import type { ScreenProps } from "@/navigation/types";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { settingsChanged } from "@/store/slices/settings";

const THEMES = ["system", "light", "dark"] as const;

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const theme = useAppSelector((state) => state.settings.theme);
  const premium = usePremium();
  const { ask } = useBilling();
  const canEdit = useCanEdit();
  return (
    <Screen title={t("settings.title")}>
      <Card>
        <VoiceSettings />
        <Field label={t("settings.theme")}>
          <Segmented
            label={t("settings.theme")}
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={theme}
            onChange={(value) => dispatch(settingsChanged({ theme: value }))}
          />
        </Field>
      </Card>
      {canEdit && (
        <Card list>
          <ListRow
            icon="shield-outline"
            title={t("settings.header")}
            subtitle={t("settings.headerHint")}
            onPress={() => navigation.navigate("TeamForm")}
          />
        </Card>
      )}
      <SyncSettings />
      <CalendarSettings />
      <SectionTitle title={t("common.reminders")} />
      <ReminderSettings />
      <SectionTitle title={t("common.appName")} />
      <Card list>
        <ListRow
          icon="sparkles-outline"
          title={t("settings.subscription.title")}
          subtitle={t(premium ? "settings.subscription.premium" : "settings.subscription.free")}
          onPress={() => navigation.navigate("Subscription")}
        />
        <ListRow icon="refresh-outline" title={t("settings.subscription.restore")} onPress={() => ask("restore")} />
        <ListRow
          icon="information-circle-outline"
          title={t("settings.about.title")}
          subtitle={t("settings.about.hint")}
          onPress={() => navigation.navigate("About")}
        />
      </Card>
    </Screen>
  );
}
