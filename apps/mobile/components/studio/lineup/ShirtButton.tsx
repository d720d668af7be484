import type { Player } from "@coach/domain";
import { touchlineNames } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useRecords, useTeam } from "@/hooks/useTeam";
import { Shirt, shirtMark } from "./Shirt";
import { ShirtBadges } from "./ShirtBadges";
import { Token, type TokenProps } from "./Token";

export interface ShirtButtonProps extends Pick<TokenProps, "selected" | "onGrass" | "onPress"> {
  player: Player;
  /** Where they stand, for screen readers. */
  place?: string;
  captain?: boolean;
  unavailable?: boolean;
}

export function ShirtButton({ player, place, captain, unavailable, ...token }: ShirtButtonProps): ReactElement {
  const { t } = useTranslation();
  const [caption, otherName] = touchlineNames(useTeam(), useRecords(), player);
  const label = [
    `${shirtMark(player)} ${caption}`,
    otherName,
    place,
    captain && t("lineup.captain"),
    unavailable && t("lineup.unavailable"),
  ];
  return (
    <View>
      <Token {...token} label={label.filter(Boolean).join(", ")} caption={caption}>
        <Shirt player={player} />
      </Token>
      <ShirtBadges captain={captain} unavailable={unavailable} />
    </View>
  );
}
