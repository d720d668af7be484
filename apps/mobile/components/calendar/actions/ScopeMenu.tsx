import type { SeriesScope } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";

interface ScopeMenuProps {
  deletes: boolean;
  /** No scope means this event alone. */
  onChoose(scope?: SeriesScope): void;
}

/** How much of a series an edit or a deletion takes in. */
export function ScopeMenu({ deletes, onChoose }: ScopeMenuProps): ReactElement {
  const { t } = useTranslation();
  const variant = deletes ? "danger" : "soft";
  return (
    <>
      <Button variant={variant} label={t("calendar.scope.one")} onPress={() => onChoose()} />
      <Button variant={variant} label={t("calendar.scope.following")} onPress={() => onChoose("following")} />
      <Button variant={variant} label={t("calendar.scope.all")} onPress={() => onChoose("all")} />
      <Text variant="small" color="secondary" center>
        {t(deletes ? "calendar.scope.attendedStay" : "calendar.form.pastStays")}
      </Text>
    </>
  );
}
