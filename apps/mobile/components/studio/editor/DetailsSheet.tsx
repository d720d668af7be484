import { publishesScores } from "@coach/domain/match";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextField } from "@/components/ui/TextField";
import type { Draft } from "@/hooks/studio/useDraft";
import type { Proof } from "@/hooks/studio/useProof";
import { copyCaption, draw } from "@/services/studio/publish";
import { FramedGraphic } from "../FramedGraphic";

const PREVIEW_HEIGHT = 170;
/** Instagram takes no more. */
const LONGEST_CAPTION = 2200;

interface DetailsSheetProps {
  draft: Draft;
  proof: Proof;
  onClose(): void;
}

/** The words on the picture and under it. Each keystroke is kept, so closing it loses nothing. */
export function DetailsSheet({ draft, proof, onClose }: DetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { engine, scene, caption } = proof;
  const { template, format, page } = proof.graphic;
  // Unedited, since a text that was emptied is no longer drawn, and must keep its field. The headline comes first.
  const fields = useMemo(
    () =>
      draw(engine, { ...scene, template, format, page }).editable.sort(
        (a, b) => Number(b.key === "headline") - Number(a.key === "headline"),
      ),
    [engine, scene, template, format, page],
  );
  const hasScore = draft.type === "result" && Boolean(draft.source.records.result[draft.subject?.id ?? ""]);
  return (
    <Sheet open title={t("studio.details.title")} onClose={onClose}>
      <FramedGraphic drawing={proof.drawing} scale={proof.drawing.height / PREVIEW_HEIGHT} />
      {hasScore && (
        <SwitchRow
          label={t("studio.details.showScore")}
          hint={publishesScores(draft.source.team) ? undefined : t("studio.missing.youngTeam.message")}
          value={draft.withScore}
          // An edited caption would still tell the score.
          onChange={(withScore) => draft.change({ withScore, caption: undefined })}
        />
      )}
      {fields.map(({ key, text }) => (
        <TextField
          key={key}
          label={t(`graphics.fields.${key}`)}
          placeholder={t("studio.details.hidden")}
          maxLength={engine.MAX_TEXT_LENGTH}
          value={draft.edits?.[key] ?? text.replaceAll("\u200b", "")}
          onChange={(typed) => draft.change({ edits: { ...draft.edits, [key]: typed } })}
        />
      ))}
      <TextField
        multiline
        label={t("studio.details.caption")}
        hint={t("studio.details.captionHint")}
        maxLength={LONGEST_CAPTION}
        style={{ minHeight: 150 }}
        value={caption}
        onChange={(typed) => draft.change({ caption: typed })}
      />
      <ButtonPair>
        <Button
          size="small"
          variant="neutral"
          label={t("studio.details.reset")}
          disabled={!draft.edits && draft.caption === undefined}
          onPress={() => draft.change({ edits: undefined, caption: undefined })}
        />
        <Button size="small" variant="soft" label={t("studio.details.copy")} onPress={() => copyCaption(caption)} />
      </ButtonPair>
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}
