import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "@/components/ui/ChipGroup";

const LABELS = ["calendar.form.once", "calendar.form.weekly", "calendar.form.fortnightly"] as const;

interface RhythmFieldProps<Weeks> {
  /** Weeks apart, where 0 is a single event. */
  offered: Weeks[];
  value: Weeks | undefined;
  onChange(weeks: Weeks): void;
}

export function RhythmField<Weeks extends 0 | 1 | 2>({ offered, ...field }: RhythmFieldProps<Weeks>): ReactElement {
  const { t } = useTranslation();
  const options = offered.map((value) => ({ value, label: t(LABELS[value as 0 | 1 | 2]) }));
  return <ChipGroup label={t("calendar.form.repeat")} options={options} {...field} />;
}
