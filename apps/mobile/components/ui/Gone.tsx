import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/shell/Notice";
import { goBack } from "@/navigation/actions";

/** Takes the place of a screen whose record has been deleted, here or by a colleague. */
export function Gone(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="help-circle-outline"
      title={t("common.gone.title")}
      message={t("common.gone.message")}
      action={{ label: t("common.back"), onPress: goBack }}
    />
  );
}
