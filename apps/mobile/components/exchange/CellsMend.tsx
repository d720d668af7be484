import type { Column, Mend } from "@coach/exchange/model";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";

interface CellsMendProps {
  columns: Column[];
  cells: string[];
  onSave(mend: Mend): void;
}

/** A table's row as the file has it, in the columns that are used. */
export function CellsMend({ columns, cells, onSave }: CellsMendProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(() => columns.map((_, index) => cells[index] ?? ""));
  return (
    <>
      {columns.map(
        ({ field, example }, index) =>
          field && (
            <TextField
              key={field}
              label={t(`exchange.column.${field}`)}
              placeholder={example}
              autoCorrect={false}
              value={typed[index] ?? ""}
              onChange={(text) => setTyped(typed.map((old, at) => (at === index ? text : old)))}
            />
          ),
      )}
      <Button label={t("common.done")} onPress={() => onSave({ cells: typed })} />
    </>
  );
}
