import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Draft } from "@/hooks/studio/useDraft";
import { breakable } from "@/lib/breakable";

/** Says what the graphic is about, and offers the other matches, players or weekends. */
export function SubjectPicker({ draft: { subject, subjects, choose } }: { draft: Draft }): ReactElement | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!subject) return null;
  const title = t(`studio.choose.${subject.event ? "event" : subject.player ? "player" : "fixtures"}`);
  return (
    <>
      <Touchable
        aria-label={`${title}: ${subject.title} ${subject.detail ?? ""}`.trim()}
        onPress={() => setOpen(true)}
        style={{ flex: 1, flexDirection: "row", alignItems: "center", gap: 6, paddingLeft: 12, paddingRight: 6 }}
      >
        <Stack gap={0} style={{ flexShrink: 1 }}>
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {subject.title}
          </Text>
          {subject.detail ? (
            <Text variant="small" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {subject.detail}
            </Text>
          ) : null}
        </Stack>
        <Icon name="chevron-down" size={16} color="secondary" />
      </Touchable>
      <Sheet title={title} open={open} onClose={() => setOpen(false)}>
        <Stack gap={0}>
          {subjects.map((each) => (
            <ListRow
              key={each.id}
              title={breakable(each.title)}
              subtitle={each.detail}
              trailing={each === subject && <Icon name="checkmark" color="accent" />}
              onPress={() => {
                choose(each);
                setOpen(false);
              }}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
