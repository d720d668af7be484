import { changedFields, opponentId, opponentSchema, setRecord } from "@coach/domain";
import type { Opponent } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Crest } from "@/components/team/Crest";
import { Button } from "@/components/ui/Button";
import { PictureField } from "@/components/ui/PictureField";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { LONGEST_SHORT_NAME, shortNameField } from "@/hooks/studio/useBrandForm";
import { useAppForm } from "@/hooks/useAppForm";
import { useTeam } from "@/hooks/useTeam";
import { save } from "@/store/save";

const schema = opponentSchema.pick({ crestUri: true }).extend({ shortName: shortNameField });

/** Closing it saves too, so that nothing typed is lost. */
export function OpponentSheet({ opponent, onClose }: { opponent: Opponent; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const { name, crestUri, shortName = "" } = opponent;
  const { field, values, dirty, submit } = useAppForm(schema, { crestUri, shortName });
  const saveAndClose = submit(async (checked) => {
    const fields = { name, ...changedFields<typeof checked>(opponent, checked) };
    if (!dirty || (await save([setRecord(team.id, "opponent", opponentId(name), fields)]))) onClose();
  });
  return (
    <Sheet open title={name} onClose={() => saveAndClose().then(onClose)}>
      <PictureField
        kind="logo"
        label={t("studio.brand.chooseCrest")}
        preview={<Crest club={{ name, crestUri: values.crestUri }} size={56} />}
        {...field("crestUri")}
      />
      <TextField
        label={t("studio.brand.shortName")}
        hint={t("studio.brand.shortNameHint")}
        maxLength={LONGEST_SHORT_NAME}
        {...field("shortName")}
      />
      <Button label={t("common.save")} onPress={saveAndClose} />
    </Sheet>
  );
}
