import type { ImportedItem } from "@coach/exchange/model";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Stack } from "@/components/ui/Stack";
import type { ImportPlan } from "@/hooks/exchange/useImportPlan";
import { useImportTexts } from "@/hooks/exchange/useImportTexts";
import { PreviewRow } from "./PreviewRow";
import { PreviewSection } from "./PreviewSection";
import { isUnread, type PreviewLine, previewLines, type SectionName } from "./previewLines";

interface PreviewListProps {
  plan: ImportPlan;
  header: ReactElement;
  onCorrect(item: ImportedItem): void;
  onMend(line: number): void;
}

export function PreviewList({ plan, header, onCorrect, onMend }: PreviewListProps): ReactElement {
  const { t } = useTranslation();
  const texts = useImportTexts();
  const [opened, setOpened] = useState<Partial<Record<SectionName, boolean>>>({});
  const isOpen = (name: SectionName): boolean =>
    opened[name] ?? (plan.rows.length === 0 || (name !== "unchanged" && name !== "skipped"));
  const isUpToDate = plan.rows.length > 0 && plan.rows.every(({ state }) => state === "unchanged");

  function renderLine(line: PreviewLine): ReactElement {
    if (line.kind === "section") {
      const { name, count, rows } = line;
      const allTicked = rows.every(plan.isTicked);
      return (
        <PreviewSection
          {...{ name, count, allTicked }}
          open={isOpen(name)}
          onToggle={() => setOpened({ ...opened, [name]: !isOpen(name) })}
          onTickAll={rows.length > 1 ? () => plan.tick(rows, !allTicked) : undefined}
        />
      );
    }
    if (line.kind === "row") {
      const { row } = line;
      return (
        <PreviewRow
          row={row}
          ticked={plan.isTicked(row)}
          onTick={(ticked) => plan.tick([row], ticked)}
          onCorrect={() => onCorrect(row.item)}
        />
      );
    }
    if (line.kind === "missing") {
      const item = { ...line.event, kind: "event", ref: line.key } as const;
      return (
        <Card list>
          <ListRow title={texts.titleOf(item)} subtitle={texts.summaryOf(item)} />
        </Card>
      );
    }
    const { line: number, text, reason, value } = line.row;
    const where = t("exchange.preview.line", { line: number });
    return (
      <Card list>
        <ListRow
          title={t(`exchange.skipped.${reason}`, { value })}
          subtitle={text ? `${where}: ${text}` : where}
          onPress={isUnread(line.row) ? () => onMend(number) : undefined}
        />
      </Card>
    );
  }

  return (
    <FlashList
      data={previewLines(plan, plan.skipped, isOpen)}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => <Stack style={{ paddingBottom: 6 }}>{renderLine(item)}</Stack>}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={
        <Stack style={{ paddingBottom: 4 }}>
          {header}
          {isUpToDate && <Banner tone="accent" icon="checkmark-circle-outline" text={t("exchange.preview.upToDate")} />}
        </Stack>
      }
    />
  );
}
