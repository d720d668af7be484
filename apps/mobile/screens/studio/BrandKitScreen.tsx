import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BrandPreview } from "@/components/studio/brand/BrandPreview";
import { CrestColors } from "@/components/studio/brand/CrestColors";
import { OpponentList } from "@/components/studio/brand/OpponentList";
import { SponsorsField } from "@/components/studio/brand/SponsorsField";
import { ColorField } from "@/components/team/ColorField";
import { Crest } from "@/components/team/Crest";
import { Button } from "@/components/ui/Button";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { Card } from "@/components/ui/Card";
import { PictureField } from "@/components/ui/PictureField";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { useBrandForm } from "@/hooks/studio/useBrandForm";
import { useClub } from "@/hooks/studio/useClub";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useCanEdit, useTeam } from "@/hooks/useTeam";
import type { ScreenProps } from "@/navigation/types";

export function BrandKitScreen({ route }: ScreenProps<"BrandKit">): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const club = useClub(team);
  // Whoever only views a team has the club's kit alone to change.
  const forClub = !useCanEdit() || route.params?.scope === "club";
  const { field, values, brand, dirty, saving, saveThen } = useBrandForm(team, forClub ? club.kit : undefined);
  const leave = useLeaveGuard(dirty);

  const takeColors = ([primary, secondary]: [string, string]): void => {
    field("primaryColor").onChange(primary);
    field("secondaryColor").onChange(secondary);
  };

  return (
    <Screen
      title={t("studio.brand.title")}
      subtitle={forClub ? t("studio.brand.ofClub") : team.name}
      footer={<Button size="large" label={t("common.save")} disabled={saving} onPress={saveThen(() => leave())} />}
    >
      <BrandPreview brand={brand} forClub={forClub} />
      <Card>
        <PictureField
          kind="logo"
          label={t("studio.brand.chooseCrest")}
          preview={<Crest club={values} size={56} />}
          {...field("crestUri")}
        />
        {values.crestUri && (
          <CrestColors
            key={values.crestUri}
            crestUri={values.crestUri}
            current={[values.primaryColor, values.secondaryColor]}
            onUse={takeColors}
          />
        )}
        <ButtonPair>
          <ColorField label={t("squad.team.primary")} {...field("primaryColor")} />
          <ColorField label={t("squad.team.secondary")} {...field("secondaryColor")} />
        </ButtonPair>
      </Card>
      <Card>
        <TextField
          label={t("studio.brand.clubName")}
          hint={forClub ? undefined : t("studio.brand.clubNameHint")}
          {...field(forClub ? "name" : "clubName")}
        />
        <TextField label={t("studio.brand.shortName")} hint={t("studio.brand.shortNameHint")} {...field("shortName")} />
        <TextField
          label={t("studio.brand.hashtags")}
          hint={t("studio.brand.hashtagsHint")}
          autoCapitalize="none"
          autoCorrect={false}
          {...field("hashtags")}
        />
      </Card>
      <Card>
        <SponsorsField {...field("sponsorUris")} />
      </Card>
      {!forClub && <OpponentList />}
    </Screen>
  );
}
