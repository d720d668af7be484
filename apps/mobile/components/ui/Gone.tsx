import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useArrivedByLink } from "@/components/shell/Arrival";
import { Notice } from "@/components/shell/Notice";
import { goBack } from "@/navigation/actions";
import { UnknownLinkScreen } from "@/screens/home/UnknownLinkScreen";

/** Takes the place of a screen whose record has been deleted, here or by a colleague. A stale link goes Home. */
export function Gone(): ReactElement {
  const { t } = useTranslation();
  if (useArrivedByLink()) return <UnknownLinkScreen />;
  return (
    <Notice
      icon="help-circle-outline"
      title={t("common.gone.title")}
      message={t("common.gone.message")}
      action={{ label: t("common.back"), onPress: goBack }}
    />
  );
}
