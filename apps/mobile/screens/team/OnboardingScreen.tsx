import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PitchBackdrop } from "@/components/home/PitchBackdrop";
import { VoiceSettings } from "@/components/settings/VoiceSettings";
import { TeamFields } from "@/components/team/TeamFields";
import { TeamLookFields } from "@/components/team/TeamLookFields";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Page } from "@/components/ui/Page";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useTeamForm } from "@/hooks/team/useTeamForm";
import { addDemoTeam } from "@/store/teams";

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useTeamForm();
  return (
    <Page footer={<Button size="large" label={t("onboarding.start")} busy={form.saving} onPress={form.saveThen()} />}>
      <Stack style={{ paddingTop: 160, marginTop: -36, paddingBottom: 6 }}>
        <PitchBackdrop id="welcome" />
        <Text role="heading" aria-level={1} variant="title">
          {t("onboarding.title")}
        </Text>
        <Text color="secondary">{t("onboarding.lead")}</Text>
      </Stack>
      <Card>
        <TeamFields form={form} />
      </Card>
      <Card>
        <VoiceSettings />
      </Card>
      <Card>
        <TeamLookFields form={form} />
      </Card>
      <SectionTitle title={t("onboarding.or")} />
      <Card list>
        <ListRow
          icon="enter-outline"
          title={t("onboarding.join")}
          subtitle={t("onboarding.joinHint")}
          onPress={() => navigation.navigate("Join")}
        />
        <ListRow
          icon="eye-outline"
          title={t("onboarding.demo")}
          subtitle={t("onboarding.demoHint")}
          onPress={addDemoTeam}
        />
        <ListRow
          icon="business-outline"
          title={t("onboarding.club")}
          subtitle={t("onboarding.clubHint")}
          onPress={() => navigation.navigate("ClubOverview")}
        />
        <ListRow
          icon="person-outline"
          title={t("onboarding.signIn")}
          subtitle={t("onboarding.signInHint")}
          onPress={() => navigation.navigate("Account")}
        />
        <ListRow icon="archive-outline" title={t("onboarding.restore")} onPress={() => navigation.navigate("Backup")} />
      </Card>
    </Page>
  );
}
