import { changeFormation, type Lineup, startersIn, usualFormation, withoutPlayers } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import type { LineupEditor } from "@/hooks/studio/useLineup";

const SIZES = [3, 4, 5, 6, 7, 8, 9, 10, 11].map((value) => ({ value, label: String(value) }));

interface LineupOptionsProps {
  editor: LineupEditor;
  previous?: Lineup;
  onClose(): void;
}

export function LineupOptions({ editor: { lineup, change }, previous, onClose }: LineupOptionsProps): ReactElement {
  const { t } = useTranslation();
  const finish: LineupEditor["change"] = (how, undoable) => {
    change(how, undoable);
    onClose();
  };
  return (
    <Sheet open title={t("lineup.options")} onClose={onClose}>
      <Text color="secondary">{t("lineup.hint")}</Text>
      <ChipGroup
        label={t("lineup.playersASide")}
        options={SIZES}
        value={lineup.formation.playersASide}
        onChange={(size) =>
          size === lineup.formation.playersASide
            ? onClose()
            : finish((current) => changeFormation(current, usualFormation(size)))
        }
      />
      <Stack gap={0}>
        {previous && (
          <ListRow
            icon="time-outline"
            title={t("lineup.takePrevious")}
            onPress={() => finish(() => previous, t("lineup.replaced"))}
          />
        )}
        {startersIn(lineup) + lineup.bench.length > 0 && (
          <ListRow
            destructive
            icon="trash-outline"
            title={t("lineup.clear")}
            onPress={() => finish((current) => withoutPlayers(current), t("lineup.cleared"))}
          />
        )}
      </Stack>
    </Sheet>
  );
}
