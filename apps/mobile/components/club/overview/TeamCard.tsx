import type { Team } from "@coach/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Crest } from "@/components/team/Crest";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { breakable } from "@/lib/breakable";
import { TeamFigures } from "./TeamFigures";

export function TeamCard({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card testID="club-card" onPress={() => navigation.navigate("ClubTeam", { teamId: team.id })} style={{ gap: 8 }}>
      <Row>
        <Crest club={team} size={44} />
        <Stack gap={0} grow>
          <Text variant={team.name.length > 24 ? "cardTitle" : "heading"}>{breakable(team.name)}</Text>
          <Text variant="small" color="secondary">
            {team.ageGroup === "adult" ? t("common.adults") : team.ageGroup}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
      <TeamFigures teamId={team.id} />
    </Card>
  );
}
