import { spotOf } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import type { LineupEditor } from "@/hooks/studio/useLineup";

export function PlayerActions({ editor, playerId }: { editor: LineupEditor; playerId: string }): ReactElement {
  const { t } = useTranslation();
  const isCaptain = editor.lineup.captainId === playerId;
  const passArmband = (): void =>
    editor.change((lineup) => ({ ...lineup, captainId: isCaptain ? undefined : playerId }));
  const look = { size: "small", variant: "soft" } as const;
  return (
    <Row gap={6} wrap style={{ justifyContent: "center" }}>
      {spotOf(editor.lineup, playerId) !== "bench" && (
        <>
          <Button {...look} label={t(isCaptain ? "lineup.noCaptain" : "lineup.captain")} onPress={passArmband} />
          <Button {...look} label={t("lineup.toBench")} onPress={() => editor.move(playerId, "bench")} />
        </>
      )}
      <Button {...look} label={t("lineup.takeOut")} onPress={() => editor.move(playerId, "out")} />
    </Row>
  );
}
