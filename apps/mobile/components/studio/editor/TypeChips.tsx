import type { GraphicType } from "@coach/graphics";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Stack } from "@/components/ui/Stack";
import { useCanEdit } from "@/hooks/useTeam";
import { GRAPHIC_TYPES, STAFF_TYPES } from "@/services/studio/subjects";

const ICONS: Record<GraphicType, IconName> = {
  announcement: "megaphone-outline",
  lineup: "shirt-outline",
  score: "football-outline",
  result: "trophy-outline",
  playerCard: "id-card-outline",
  birthday: "gift-outline",
  schedule: "calendar-outline",
};
/** How much of the chip before the chosen one stays in sight. */
const PEEK = 56;

/** The chips scroll, and a sheet lists them all, since only three or four fit. */
export function TypeChips({
  value,
  onChange,
}: {
  value: GraphicType;
  onChange(type: GraphicType): void;
}): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const types = GRAPHIC_TYPES.filter((type) => canEdit || !STAFF_TYPES.includes(type));
  const [listing, setListing] = useState(false);
  const [starts, setStarts] = useState<Partial<Record<GraphicType, number>>>({});
  const scroller = useRef<ScrollView>(null);
  const start = starts[value] ?? 0;
  useEffect(() => void scroller.current?.scrollTo({ x: Math.max(0, start - PEEK) }), [start]);

  return (
    <Row gap={6}>
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false}>
        <Row role="radiogroup" aria-label={t("studio.type")} gap={6}>
          {types.map((type) => (
            <View
              key={type}
              onLayout={({ nativeEvent: { layout } }) => setStarts((all) => ({ ...all, [type]: layout.x }))}
            >
              <Chip
                role="radio"
                label={t(`graphics.types.${type}`)}
                selected={type === value}
                onPress={() => onChange(type)}
              />
            </View>
          ))}
        </Row>
      </ScrollView>
      <IconButton icon="ellipsis-horizontal" label={t("studio.allTypes")} onPress={() => setListing(true)} />
      <Sheet title={t("studio.allTypes")} open={listing} onClose={() => setListing(false)}>
        <Stack gap={0}>
          {types.map((type) => (
            <ListRow
              key={type}
              icon={ICONS[type]}
              title={t(`graphics.types.${type}`)}
              subtitle={t(`studio.typeHints.${type}`)}
              onPress={() => {
                onChange(type);
                setListing(false);
              }}
            />
          ))}
        </Stack>
      </Sheet>
    </Row>
  );
}
