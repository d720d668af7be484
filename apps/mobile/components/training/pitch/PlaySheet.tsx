import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { useAppForm } from "@/hooks/useAppForm";
import { requiredText } from "@/lib/formFields";

export const PLAY_KINDS = ["attack", "press"] as const;
const schema = z.object({ name: requiredText(60), kind: z.enum(PLAY_KINDS) });
export type PlayLabel = z.infer<typeof schema>;

interface PlaySheetProps {
  open: boolean;
  play?: PlayLabel;
  onSave(label: PlayLabel): Promise<void>;
  onClose(): void;
}

/** Asks for a play's name and kind. */
export function PlaySheet({ open, play, onSave, onClose }: PlaySheetProps): ReactElement {
  const { t } = useTranslation();
  const { field, submit, saving } = useAppForm(schema, { name: play?.name ?? "", kind: play?.kind ?? "attack" });
  return (
    <Sheet title={t("pitch.plays.save")} open={open} onClose={onClose}>
      <TextField label={t("pitch.plays.name")} onSubmitEditing={submit(onSave)} {...field("name")} />
      <ChipGroup
        label={t("pitch.plays.kind")}
        options={PLAY_KINDS.map((value) => ({ value, label: t(`pitch.plays.kinds.${value}`) }))}
        {...field("kind")}
      />
      <Button size="large" label={t("common.save")} disabled={saving} onPress={submit(onSave)} />
    </Sheet>
  );
}
