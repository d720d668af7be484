import { usualPlayersASide } from "@coach/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PictureField } from "@/components/ui/PictureField";
import { Row } from "@/components/ui/Row";
import { TextField } from "@/components/ui/TextField";
import type { TeamForm } from "@/hooks/team/useTeamForm";
import { useLargeText } from "@/hooks/useLargeText";
import { AgeGroupField } from "./AgeGroupField";
import { ColorField } from "./ColorField";
import { Crest } from "./Crest";

/** What onboarding asks of a team, and the team form begins with. */
export function TeamFields({ form: { field, values } }: { form: TeamForm }): ReactElement {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const colorFields = (
    <>
      <ColorField grow={!largeText} label={t("squad.team.primary")} {...field("primaryColor")} />
      <ColorField grow={!largeText} label={t("squad.team.secondary")} {...field("secondaryColor")} />
    </>
  );
  return (
    <>
      <TextField label={t("squad.team.name")} autoCapitalize="words" {...field("name")} />
      <TextField label={t("squad.team.slogan")} {...field("slogan")} />
      <PictureField
        label={t("squad.team.crest")}
        kind="logo"
        preview={<Crest club={values} size={52} />}
        {...field("crestUri")}
      />
      {largeText ? colorFields : <Row align="flex-start">{colorFields}</Row>}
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
