import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Row } from "@/components/ui/Row";
import type { FieldProps } from "@/hooks/useAppForm";
import { pickPicture } from "@/services/pictures";
import { SponsorLogo } from "./SponsorLogo";

/** As many as a graphic's strip holds. */
const MOST_SPONSORS = 6;

export function SponsorsField({ value, onChange }: FieldProps<string[]>): ReactElement {
  const { t } = useTranslation();
  const add = async (): Promise<void> => {
    const picture = await pickPicture("logo");
    if (picture) onChange([...value, picture.mediaUri]);
  };
  return (
    <Field label={t("studio.brand.sponsors")} hint={t("studio.brand.sponsorsHint", { most: MOST_SPONSORS })}>
      <Row wrap gap={8}>
        {value.map((mediaUri, index) => (
          <SponsorLogo
            key={mediaUri}
            mediaUri={mediaUri}
            removeLabel={t("studio.brand.removeSponsor", { number: index + 1 })}
            onRemove={() => onChange(value.filter((other) => other !== mediaUri))}
          />
        ))}
      </Row>
      <Button
        variant="soft"
        icon="add"
        label={t("studio.brand.addSponsor")}
        disabled={value.length >= MOST_SPONSORS}
        onPress={add}
      />
    </Field>
  );
}
