import { LANGUAGES, TONES } from "@coach/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/ui/Field";
import { Segmented } from "@/components/ui/Segmented";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { settingsChanged } from "@/store/slices/settings";

/** Language and tone. */
export function VoiceSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { language, tone } = useAppSelector((state) => state.settings);
  return (
    <>
      <Field label={t("settings.language")}>
        <Segmented
          label={t("settings.language")}
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          value={language}
          onChange={(value) => dispatch(settingsChanged({ language: value }))}
        />
      </Field>
      <Field label={t("settings.tone")}>
        <Segmented
          label={t("settings.tone")}
          options={TONES.map((value) => ({ value, label: t(`settings.tones.${value}`) }))}
          value={tone}
          onChange={(value) => dispatch(settingsChanged({ tone: value }))}
        />
      </Field>
    </>
  );
}
