import type { Diagram } from "@coach/domain";
import { changeFor, itemAt, MOST_ITEMS, needsTwoPoints, type PitchTool, type Point } from "@coach/graphics/pitch";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Segmented } from "@/components/ui/Segmented";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { showToast } from "@/services/toast";
import { PitchCanvas } from "./PitchCanvas";
import { PitchTools } from "./PitchTools";

const SIZES = ["full", "half", "grid"] as const;

interface PitchEditorProps {
  diagram: Diagram;
  onChange(diagram: Diagram): void;
}

/** The one editor of the whiteboard, the plays and the drill creator. */
export function PitchEditor({ diagram, onChange }: PitchEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tool, setTool] = useState<PitchTool>("us");
  const [anchor, setAnchor] = useState<Point>();
  const [history, setHistory] = useState<Diagram[]>([]);

  // On iOS a stroke to the right would otherwise swipe the screen away.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  const commit = (next: Diagram): void => {
    setHistory([...history, diagram]);
    onChange(next);
  };
  const undo = (): void => {
    setAnchor(undefined);
    setHistory(history.slice(0, -1));
    onChange(history.at(-1) ?? diagram);
  };
  const chooseTool = useCallback((next: PitchTool) => {
    setAnchor(undefined);
    setTool(next);
  }, []);

  const onGesture = (path: Point[]): void => {
    const tap = path.length === 1 ? path[0] : undefined;
    const firstOfTwo = tap && !anchor && needsTwoPoints(tool) && (tool !== "move" || itemAt(diagram, tap));
    setAnchor(firstOfTwo ? tap : undefined);
    if (tap && !anchor && needsTwoPoints(tool)) return;
    const change = changeFor(diagram, tool, tap && anchor ? [anchor, tap] : path);
    if (!change) return;
    const items = change.touched ? [...change.kept, change.touched] : change.kept;
    if (items.length > Math.max(MOST_ITEMS, diagram.items.length)) showToast(t("pitch.full", { count: MOST_ITEMS }));
    else commit({ ...diagram, items });
  };

  const hint = anchor ? "second" : tool === "erase" ? "erase" : needsTwoPoints(tool) ? "span" : "place";
  return (
    <Stack gap={8}>
      <Row gap={6}>
        <Stack grow>
          <Segmented
            label={t("pitch.size")}
            options={SIZES.map((value) => ({ value, label: t(`pitch.sizes.${value}`) }))}
            value={diagram.pitch}
            onChange={(pitch) => pitch !== diagram.pitch && commit({ ...diagram, pitch })}
          />
        </Stack>
        <IconButton
          icon="trash-outline"
          label={t("pitch.clear")}
          disabled={diagram.items.length === 0}
          onPress={() => commit({ ...diagram, items: [] })}
        />
        <IconButton icon="arrow-undo" label={t("common.undo")} disabled={history.length === 0} onPress={undo} />
      </Row>
      <PitchCanvas diagram={diagram} tool={tool} anchor={anchor} onGesture={onGesture} />
      <Text variant="small" color="secondary" center aria-live="polite">
        {t(`pitch.hints.${hint}`, { tool: t(`pitch.tools.${tool}`) })}
      </Text>
      <PitchTools tool={tool} onChange={chooseTool} />
    </Stack>
  );
}
