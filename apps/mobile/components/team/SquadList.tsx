import type { Player } from "@coach/domain";
import { fullName } from "@coach/domain/squad";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { PlayerAvatar } from "./PlayerAvatar";
import { RatingDots } from "./RatingDots";

/** A tap opens the flip-card, and a long press makes the player card. */
export function SquadList({ players }: { players: Player[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card list>
      {players.map((player) => {
        const ids = { teamId: player.teamId, playerId: player.id };
        const facts = [
          player.photoUri && player.number !== undefined && `#${player.number}`,
          player.position && t(`common.position.${player.position}`),
        ];
        return (
          <ListRow
            key={player.id}
            title={fullName(player)}
            subtitle={facts.filter(Boolean).join(" · ")}
            leading={<PlayerAvatar player={player} />}
            trailing={<RatingDots value={player.skill} />}
            onPress={() => navigation.navigate("Player", ids)}
            onLongPress={() => navigation.navigate("Graphic", { type: "playerCard", ...ids })}
          />
        );
      })}
    </Card>
  );
}
