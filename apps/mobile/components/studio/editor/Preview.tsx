import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { layout } from "@/constants/theme";
import type { Draft } from "@/hooks/studio/useDraft";
import { usePhotoGesture } from "@/hooks/studio/usePhotoGesture";
import type { Proof } from "@/hooks/studio/useProof";
import { GraphicView } from "../GraphicView";

/** The page's gutter and the card's edge, on both sides. */
const SIDES = 2 * (layout.gutter + 10);

interface PreviewProps {
  proof: Proof;
  draft: Draft;
  height: number;
  /** Dragging moves the photo, and not the page. */
  cropping: boolean;
}

export function Preview({ proof: { drawing }, draft, height, cropping }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const widest = Math.min(useWindowDimensions().width, layout.column) - SIDES;
  const scale = Math.max(drawing.width / widest, drawing.height / height);
  const gesture = usePhotoGesture(cropping, {
    crop: draft.crop,
    travel: drawing.photoTravel,
    scale,
    onChange: (crop) => draft.change({ crop }),
  });
  const words = [...new Set(drawing.texts.map(({ text }) => text))].join(", ");
  return (
    <View style={{ height, alignItems: "center", justifyContent: "center" }}>
      <GestureDetector gesture={gesture} touchAction={cropping ? "none" : "auto"}>
        <View
          role="img"
          accessible
          aria-label={t("studio.preview", { words })}
          collapsable={false}
          style={{ width: drawing.width / scale, height: drawing.height / scale, borderRadius: 8, overflow: "hidden" }}
        >
          <View style={{ flex: 1, pointerEvents: "none" }}>
            <GraphicView svg={drawing.svg} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
