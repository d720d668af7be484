import type { ImportedItem, PlanRow } from "@coach/exchange/model";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useImportTexts } from "@/hooks/exchange/useImportTexts";

interface PreviewRowProps {
  row: PlanRow;
  ticked: boolean;
  onTick(ticked: boolean): void;
  onCorrect(): void;
}

function tagOf(item: ImportedItem, t: TFunction): string | undefined {
  if (item.kind === "player") return undefined;
  if (item.kind === "break") return t("exchange.preview.break");
  if (item.kind === "series")
    return t("exchange.export.events", { count: item.occurrences.filter(({ event }) => event).length });
  if (item.homeAway) return t(`common.homeAway.${item.homeAway}`);
  const type = t(`common.eventType.${item.type}`);
  return (item.opponent ?? item.title ?? type) === type ? undefined : type;
}

export function PreviewRow({ row, ticked, onTick, onCorrect }: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const texts = useImportTexts();
  const { item, state, changes } = row;
  const [title, summary, tag] = [texts.titleOf(item), texts.summaryOf(item), tagOf(item, t)];
  const isEvent = item.kind === "event" || item.kind === "series";
  const content = (
    <Stack gap={2} grow>
      <Row gap={6} wrap>
        <Text variant="cardTitle">{title}</Text>
        {tag && <Pill label={tag} tone={isEvent && item.homeAway === "home" ? "accent" : "neutral"} />}
        {isEvent && item.cancelled && <Pill label={t("exchange.value.cancelled")} tone="danger" />}
      </Row>
      {summary ? <Text variant="small">{summary}</Text> : null}
      {isEvent && item.place ? (
        <Text variant="small" color="secondary" numberOfLines={1}>
          {item.place}
        </Text>
      ) : null}
      {[...changes.map(texts.changeOf), ...texts.warningsOf(item)].map((change) => (
        <Text key={change} variant="label" color="warning">
          {change}
        </Text>
      ))}
    </Stack>
  );
  if (state === "unchanged" && texts.warningsOf(item).length === 0)
    return <Card style={{ paddingVertical: 10, flexDirection: "row" }}>{content}</Card>;
  return (
    <Card
      style={{
        flexDirection: "row",
        alignItems: "center",
        gap: 0,
        paddingVertical: 10,
        paddingLeft: 12,
        paddingRight: 6,
      }}
    >
      <Touchable
        role="checkbox"
        aria-checked={ticked}
        aria-disabled={state === "unchanged"}
        onPress={() => onTick(!ticked)}
        style={{ flex: 1, flexDirection: "row", alignItems: "center", gap: 10 }}
      >
        <Icon
          name={ticked ? "checkmark-circle" : "ellipse-outline"}
          size={26}
          color={ticked ? "accent" : "secondary"}
        />
        {content}
      </Touchable>
      <IconButton
        icon="create-outline"
        fill="none"
        color="secondary"
        label={t("exchange.preview.correct", { name: title })}
        onPress={onCorrect}
      />
    </Card>
  );
}
