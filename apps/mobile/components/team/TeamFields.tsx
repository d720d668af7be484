import { usualPlayersASide } from "@coach/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/ui/TextField";
import type { TeamForm } from "@/hooks/team/useTeamForm";
import { AgeGroupField } from "./AgeGroupField";

/** They come first in a form, since the age group decides the drills and the rules that protect children. */
export function TeamFields({ form: { field, values } }: { form: TeamForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField label={t("squad.team.name")} autoCapitalize="words" {...field("name")} />
      <AgeGroupField
        value={values.ageGroup}
        onChange={(ageGroup) => {
          field("ageGroup").onChange(ageGroup);
          field("playersASide").onChange(usualPlayersASide(ageGroup));
        }}
      />
    </>
  );
}
