import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldPair } from "@/components/calendar/forms/FieldPair";
import { PictureField } from "@/components/ui/PictureField";
import { TextField } from "@/components/ui/TextField";
import type { TeamForm } from "@/hooks/team/useTeamForm";
import { ColorField } from "./ColorField";
import { Crest } from "./Crest";

export function TeamLookFields({ form: { field, values } }: { form: TeamForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField label={t("squad.team.slogan")} {...field("slogan")} />
      <PictureField
        label={t("squad.team.crest")}
        kind="logo"
        preview={<Crest club={values} size={52} />}
        {...field("crestUri")}
      />
      <FieldPair>
        <ColorField label={t("squad.team.primary")} {...field("primaryColor")} />
        <ColorField label={t("squad.team.secondary")} {...field("secondaryColor")} />
      </FieldPair>
    </>
  );
}
