import { formationsFor } from "@coach/domain/formations";
import { changeFormation } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import type { LineupEditor } from "@/hooks/studio/useLineup";

export function FormationRow({ editor, onMore }: { editor: LineupEditor; onMore(): void }): ReactElement {
  const { t } = useTranslation();
  const { name, playersASide } = editor.lineup.formation;
  const formations = formationsFor(playersASide);
  return (
    <Row gap={6}>
      <ChipGroup
        grow
        scroll
        hideLabel
        label={t("lineup.formation")}
        options={formations.map((formation) => ({ value: formation, label: formation.name }))}
        value={formations.find((formation) => formation.name === name)}
        onChange={(formation) => editor.change((current) => changeFormation(current, formation))}
      />
      <IconButton icon="options-outline" label={t("lineup.options")} onPress={onMore} />
    </Row>
  );
}
