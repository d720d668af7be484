import type { Brand } from "@coach/graphics";
import { type ReactElement, useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Row } from "@/components/ui/Row";
import { layout } from "@/constants/theme";
import { useClub } from "@/hooks/studio/useClub";
import { useEngine } from "@/hooks/studio/useEngine";
import { useScene } from "@/hooks/studio/useScene";
import { useSource } from "@/hooks/studio/useSource";
import { useFormat } from "@/hooks/useFormat";
import { useTeam } from "@/hooks/useTeam";
import { draw } from "@/services/studio/publish";
import { showcase } from "@/services/studio/subjects";
import { FramedGraphic } from "../FramedGraphic";

const GAP = 8;

/** One of the coach's own graphics in each style, in the kit as it is being edited. */
export function BrandPreview({ brand, forClub }: { brand: Brand; forClub: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const team = useTeam();
  const source = useSource(team);
  const club = useClub(team);
  const format = useFormat();
  const { engine } = useEngine();
  const column = Math.min(useWindowDimensions().width, layout.column) - 2 * layout.gutter;
  const content = useMemo(
    () => showcase({ source, club, format, opened: { scope: forClub ? "club" : undefined } }),
    [source, club, format, forClub],
  );
  // Three drawings must not hold up the keystroke that changed them.
  const scene = useDeferredValue(useScene(content && { ...content, brand: { ...content.brand, ...brand } }));
  const drawings = useMemo(() => {
    if (!engine || !scene) return [];
    const templates = engine.templatesFor(scene.facts);
    return templates
      .filter((template) => template === templates.find(({ style }) => style === template.style))
      .map((template) => ({ id: template.id, drawing: draw(engine, { ...scene, template, format: "post" }) }));
  }, [engine, scene]);

  if (!content) return null;
  const width = (column - 2 * GAP) / 3;
  return (
    <Row role="img" accessible aria-label={t("studio.brand.preview")} gap={GAP} style={{ height: width * 1.25 }}>
      {drawings.map(({ id, drawing }) => (
        <FramedGraphic key={id} drawing={drawing} scale={drawing.width / width} />
      ))}
    </Row>
  );
}
