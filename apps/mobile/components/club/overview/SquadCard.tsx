import { type Player, SKILLS } from "@coach/domain";
import { fullName } from "@coach/domain/squad";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { PlayerAvatar } from "@/components/team/PlayerAvatar";
import { RatingDots } from "@/components/team/RatingDots";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useFlip } from "@/hooks/useFlip";
import { useFormat } from "@/hooks/useFormat";

const styles = StyleSheet.create({
  half: { width: "50%", padding: 5 },
  card: { flexGrow: 1, minHeight: 190, padding: 12, gap: 4, alignItems: "center", justifyContent: "center" },
  skills: { alignSelf: "stretch" },
});

/** A flip-card that is half a row wide, so that a squad can be looked over. */
export function SquadCard({ player }: { player: Player }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { showsBack, flip, turning } = useFlip();
  return (
    <Animated.View style={[styles.half, turning]}>
      <Card testID="squad-card" onPress={flip} style={styles.card}>
        {!showsBack && <PlayerAvatar player={player} size={64} />}
        <Text variant={showsBack ? "label" : "cardTitle"} center>
          {fullName(player)}
        </Text>
        {showsBack ? (
          <>
            <Text variant="label" color="accent" center>
              {player.birthdate ? format.day(player.birthdate, "date") : t("squad.noBirthdate")}
            </Text>
            <Stack gap={0} style={styles.skills}>
              {SKILLS.map((skill) => (
                <Row key={skill} spread>
                  <Text variant="small" color="secondary">
                    {t(`squad.skills.${skill}`)}
                  </Text>
                  <Text variant="badge">{player.skills[skill]}</Text>
                </Row>
              ))}
            </Stack>
          </>
        ) : (
          <>
            <Text variant="small" color="secondary" center>
              {player.position ? t(`common.position.${player.position}`) : t("squad.noPosition")}
            </Text>
            <RatingDots value={player.skill} size={10} />
          </>
        )}
      </Card>
    </Animated.View>
  );
}
