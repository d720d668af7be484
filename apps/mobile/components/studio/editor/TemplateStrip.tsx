import { type ReactElement, startTransition, useDeferredValue, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";
import { Row } from "@/components/ui/Row";
import { layout } from "@/constants/theme";
import type { Proof } from "@/hooks/studio/useProof";
import type { Scene } from "@/services/studio/scene";
import { THUMBNAIL_WIDTH, Thumbnail } from "./Thumbnail";

const GAP = 4;
/** Long enough for those in sight to be painted, and too short to scroll to the others. */
const OTHERS_AFTER_MS = 150;

/** Draws those in sight after the preview, and the others after them. Both give way to taps. */
export function TemplateStrip({ proof }: { proof: Proof }): ReactElement {
  const { t } = useTranslation();
  const { engine, scene, templates, graphic, chooseTemplate } = proof;
  const width = Math.min(useWindowDimensions().width, layout.column) - layout.gutter;
  const inSight = Math.ceil(width / (THUMBNAIL_WIDTH + GAP));
  const first = useDeferredValue<Scene | null>(scene, null);
  const [others, setOthers] = useState<Scene | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setOthers(first)), OTHERS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [first]);
  // While it catches up, a scene may still be one for other templates.
  const fitting = (late: Scene | null): Scene | undefined =>
    late && engine.purposeOf(late.facts) === graphic.template.purpose ? late : undefined;

  return (
    <ScrollView
      key={graphic.template.purpose}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -layout.gutter, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: layout.gutter }}
    >
      <Row role="radiogroup" aria-label={t("studio.template")} gap={GAP} align="flex-start">
        {templates.map((template, index) => (
          <Thumbnail
            key={template.id}
            {...{ engine, template, chooseTemplate }}
            scene={fitting(index < inSight ? first : others)}
            selected={template === graphic.template}
            leadsStyle={templates.find(({ style }) => style === template.style) === template}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
