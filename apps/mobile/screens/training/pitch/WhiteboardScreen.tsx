import type { Diagram } from "@coach/domain";
import { canSavePlay, PLAY_LIMIT, savePlay } from "@coach/domain/training";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { PitchEditor } from "@/components/training/pitch/PitchEditor";
import { type PlayLabel, PlaySheet } from "@/components/training/pitch/PlaySheet";
import { Button } from "@/components/ui/Button";
import { Gone } from "@/components/ui/Gone";
import { Screen } from "@/components/ui/Screen";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useCanEdit, useRecords, useTeam } from "@/hooks/useTeam";
import type { ScreenProps } from "@/navigation/types";
import { newId } from "@/services/ids";
import { showToast } from "@/services/toast";
import { save } from "@/store/save";

const BLANK: Diagram = { pitch: "full", items: [] };

/** A blank board, or with `playId` a saved play. */
export function WhiteboardScreen({ route, navigation }: ScreenProps<"Whiteboard">): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const records = useRecords();
  const canEdit = useCanEdit();
  // Held from the start: if a colleague deletes the play meanwhile, the drawing stays and can be saved again.
  const [play] = useState(() => records.tacticPlay[route.params?.playId ?? ""]);
  const [id] = useState(() => play?.id ?? newId());
  const [drawing, setDrawing] = useState(play?.drawing ?? BLANK);
  const [naming, setNaming] = useState(false);
  const leave = useLeaveGuard(play ? drawing !== play.drawing : drawing.items.length > 0);

  const showLimit = (): void =>
    showToast(t("pitch.plays.limit", { limit: PLAY_LIMIT }), {
      tone: "danger",
      action: { label: t("pitch.plays.manage"), onPress: () => navigation.navigate("TacticBoard") },
    });

  const onSave = async (label: PlayLabel): Promise<void> => {
    const edits = savePlay(records, team.id, id, { ...label, drawing });
    setNaming(false);
    if (edits === "limitReached") return showLimit();
    if (!(await save(edits))) return;
    showToast(t("pitch.plays.saved"));
    leave(() => navigation.popTo("TacticBoard"));
  };

  if (route.params?.playId && !play) return <Gone />;
  return (
    <Screen
      title={play?.name ?? t("pitch.whiteboard")}
      footer={
        canEdit && (
          <Button
            size="large"
            label={t("pitch.plays.save")}
            disabled={drawing.items.length === 0}
            onPress={() => (canSavePlay(records, id) ? setNaming(true) : showLimit())}
          />
        )
      }
    >
      <PitchEditor diagram={drawing} onChange={setDrawing} />
      <PlaySheet open={naming} play={play} onSave={onSave} onClose={() => setNaming(false)} />
    </Screen>
  );
}
