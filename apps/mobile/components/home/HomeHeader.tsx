import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { SyncStatusButton } from "@/components/sync/SyncStatusButton";
import { Crest } from "@/components/team/Crest";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useTeam } from "@/hooks/useTeam";
import { breakable } from "@/lib/breakable";
import { PitchBackdrop } from "./PitchBackdrop";
import { TeamSwitcher } from "./TeamSwitcher";

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const today = useToday();
  const [switching, setSwitching] = useState(false);
  // On a short phone the picture gives way to the next event, and a long date would run into its goal.
  const cut = useWindowDimensions().height < 700 ? 28 : 0;
  return (
    <View style={{ paddingTop: 12, paddingBottom: 8, gap: 104 - cut }}>
      <PitchBackdrop id="home" top={-cut} />
      <Row gap={8}>
        <Text variant="label" style={{ flex: 1 }}>
          {cut ? format.day(today) : format.day(today, "long")}
        </Text>
        <SyncStatusButton />
        <IconButton
          icon="settings-outline"
          fill="card"
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      </Row>
      <Touchable onPress={() => setSwitching(true)}>
        <Row>
          <Crest club={team} size={66} />
          <Stack gap={0} grow>
            <Text variant={team.name.length > 18 ? "stat" : "title"}>{breakable(team.name)}</Text>
            {team.slogan ? <Text>{team.slogan}</Text> : null}
          </Stack>
          <View role="img" aria-label={t("home.switchTeam")}>
            <Icon name="chevron-down" color="secondary" />
          </View>
        </Row>
      </Touchable>
      <TeamSwitcher open={switching} onClose={() => setSwitching(false)} />
    </View>
  );
}
