import type { Player } from "@coach/domain";
import { ageOn, fullName } from "@coach/domain/squad";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Animated from "react-native-reanimated";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useClock";
import { useFlip } from "@/hooks/useFlip";
import { useFormat } from "@/hooks/useFormat";
import { PlayerAvatar } from "./PlayerAvatar";
import { RatingDots } from "./RatingDots";
import { SkillRadar } from "./SkillRadar";

/** Front: photo, position and rating. Back: birthdate and skills. */
export function FlipCard({ player }: { player: Player }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday(player.teamId);
  const { showsBack, flip, turning } = useFlip();
  return (
    <Animated.View style={turning}>
      <Card
        onPress={flip}
        testID="flip-card"
        style={{ minHeight: 360, alignItems: "center", justifyContent: "center", gap: 12 }}
      >
        {showsBack ? (
          <>
            <Eyebrow icon="gift" label={t("squad.birthdate")} />
            <Text variant="heading" center>
              {player.birthdate
                ? `${format.day(player.birthdate, "date")} · ${t("squad.age", { count: ageOn(player.birthdate, today) })}`
                : t("squad.noBirthdate")}
            </Text>
            <SkillRadar skills={player.skills} />
          </>
        ) : (
          <>
            <PlayerAvatar player={player} size={168} />
            <Text variant="title" center>
              {fullName(player)}
            </Text>
            <Row gap={6}>
              <Pill
                tone="accent"
                label={player.position ? t(`common.position.${player.position}`) : t("squad.noPosition")}
              />
              {player.number !== undefined && <Pill label={`#${player.number}`} />}
            </Row>
            <RatingDots value={player.skill} size={16} />
          </>
        )}
      </Card>
    </Animated.View>
  );
}
