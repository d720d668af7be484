import type { Column, Field } from "@coach/exchange/model";
import { Fragment, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { Sheet } from "@/components/ui/Sheet";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";

interface ColumnsSheetProps {
  columns: Column[];
  fields: readonly Field[];
  onChange(fields: (Field | undefined)[]): void;
  onClose(): void;
}

export function ColumnsSheet({ columns, fields, onChange, onClose }: ColumnsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<number>();
  const labelOf = (field?: Field): string => (field ? t(`exchange.column.${field}`) : t("exchange.columns.unused"));
  const options = [undefined, ...fields].map((value) => ({ value, label: labelOf(value) }));

  function assign(chosen: Field | undefined): void {
    // A field has one column, so the column that had it lets go.
    onChange(columns.map(({ field }, index) => (index === open ? chosen : field === chosen ? undefined : field)));
    setOpen(undefined);
  }

  return (
    <Sheet open title={t("exchange.columns.title")} onClose={onClose}>
      <Text color="secondary">{t("exchange.columns.hint")}</Text>
      <Stack gap={0}>
        {columns.map(({ heading, example, field }, index) => {
          const title = heading || t("exchange.columns.numbered", { number: index + 1 });
          return (
            <Fragment key={index}>
              <ListRow
                title={title}
                subtitle={example.slice(0, 60)}
                trailing={<Pill label={labelOf(field)} tone={field ? "accent" : "neutral"} />}
                onPress={() => setOpen(open === index ? undefined : index)}
              />
              {open === index && (
                <ChipGroup hideLabel label={title} options={options} value={field} onChange={assign} />
              )}
            </Fragment>
          );
        })}
      </Stack>
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}
