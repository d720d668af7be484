import { type DoubledGoal, keepBothGoals } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { Card } from "@/components/ui/Card";
import { save } from "@/store/save";
import { dropGoal } from "./dropGoal";
import type { MatchSides } from "./sides";

export function DoubledGoalCard({ doubled, sides }: { doubled: DoubledGoal; sides: MatchSides }): ReactElement {
  const { t } = useTranslation();
  const { side } = doubled.extra;
  return (
    <Card style={{ padding: 10 }}>
      <Banner tone="warning" icon="copy-outline" text={t("lineup.live.doubled", { name: sides.names[side] })} />
      <ButtonPair>
        <Button
          size="small"
          variant="neutral"
          label={t("lineup.live.keepBoth")}
          onPress={() => save(keepBothGoals(doubled))}
        />
        <Button
          size="small"
          variant="soft"
          label={t("lineup.live.countOnce")}
          onPress={() => dropGoal(doubled.extra)}
        />
      </ButtonPair>
    </Card>
  );
}
