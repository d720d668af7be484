import type { Drawing } from "@coach/graphics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import type { Draft } from "@/hooks/studio/useDraft";
import { withinBounds } from "@/services/studio/photos";

const STEP = 0.25;
const NUDGES = [
  { name: "left", icon: "arrow-back", field: "offsetX", by: -STEP },
  { name: "right", icon: "arrow-forward", field: "offsetX", by: STEP },
  { name: "up", icon: "arrow-up", field: "offsetY", by: -STEP },
  { name: "down", icon: "arrow-down", field: "offsetY", by: STEP },
  { name: "zoomOut", icon: "remove", field: "zoom", by: -STEP },
  { name: "zoomIn", icon: "add", field: "zoom", by: STEP },
] as const;

interface PhotoToolsProps {
  draft: Draft;
  travel: Drawing["photoTravel"];
  /** There is room to explain the gestures. */
  hint: boolean;
  onDone(): void;
}

/** Does by taps what dragging and pinching the preview do. */
export function PhotoTools({ draft, travel, hint, onDone }: PhotoToolsProps): ReactElement {
  const { t } = useTranslation();
  const { crop, change, addPhoto } = draft;
  // A photo that just covers its frame in one direction moves that way only once it is zoomed.
  const free = { offsetX: (travel?.x ?? 0) >= 1, offsetY: (travel?.y ?? 0) >= 1, zoom: true };
  return (
    <Stack>
      {hint && (
        <Text variant="small" color="secondary" center>
          {t("studio.photo.hint")}
        </Text>
      )}
      <Row spread gap={0}>
        {NUDGES.map(({ name, icon, field, by }) => {
          const nudged = withinBounds({ ...crop, [field]: crop[field] + by });
          return (
            <IconButton
              key={name}
              icon={icon}
              label={t(`studio.photo.${name}`)}
              disabled={!free[field] || nudged[field] === crop[field]}
              onPress={() => change({ crop: nudged })}
            />
          );
        })}
      </Row>
      <Row>
        <IconButton icon="trash-outline" label={t("common.removePicture")} onPress={() => change({ photoUri: null })} />
        <Button grow variant="neutral" label={t("studio.photo.replace")} onPress={addPhoto} />
        <Button grow variant="soft" label={t("common.done")} onPress={onDone} />
      </Row>
    </Stack>
  );
}
