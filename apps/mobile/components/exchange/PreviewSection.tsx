import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ToneName } from "@/components/ui/tones";
import type { SectionName } from "./previewLines";

const TONES: Partial<Record<SectionName, ToneName>> = {
  new: "accent",
  changed: "warning",
  missing: "warning",
  unread: "danger",
};

interface PreviewSectionProps {
  name: SectionName;
  count: number;
  open: boolean;
  allTicked: boolean;
  onToggle(): void;
  onTickAll?(): void;
}

export function PreviewSection({
  name,
  count,
  open,
  allTicked,
  onToggle,
  onTickAll,
}: PreviewSectionProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`exchange.section.${name}`);
  const tickLabel = t(allTicked ? "exchange.preview.untickAll" : "exchange.preview.tickAll");
  const hasHint = name === "missing" || name === "played" || name === "deleted" || name === "unread";
  return (
    <Stack gap={0} style={{ paddingTop: 6 }}>
      <Row>
        <Touchable
          aria-label={`${title}: ${count}`}
          aria-expanded={open}
          onPress={onToggle}
          style={{ flex: 1, flexDirection: "row", alignItems: "center", gap: 8 }}
        >
          <Icon name={open ? "chevron-down" : "chevron-forward"} size={18} color="secondary" />
          <Text variant="cardTitle">{title}</Text>
          <Pill label={String(count)} tone={TONES[name]} />
        </Touchable>
        {onTickAll && open && (
          <Button
            size="small"
            variant="neutral"
            label={tickLabel}
            accessibilityLabel={`${tickLabel}: ${title}`}
            onPress={onTickAll}
          />
        )}
      </Row>
      {hasHint && open && (
        <Text variant="small" color="secondary">
          {t(`exchange.sectionHint.${name}`)}
        </Text>
      )}
    </Stack>
  );
}
